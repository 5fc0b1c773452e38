import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PUSH_CATEGORIES } from '@lichthof/domain/notifications/settings';
import { SkeletonBar } from '@/components/status/Skeleton';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { useMemberSettings, useSavePushToggle } from '@/queries/notifications/settings';
import { CATEGORY_STYLES } from './notificationStyles';

export function PushToggles(): ReactNode {
  const { t } = useTranslation();
  const settings = useMemberSettings();
  const { mutate: saveToggle } = useSavePushToggle();
  return (
    <ListGroup>
      {PUSH_CATEGORIES.map((category) => {
        const label = t(`notifications.categories.${category}`);
        const control = settings ? (
          <Switch
            label={label}
            value={!settings.disabledPushCategories.includes(category)}
            onChange={(isEnabled) => saveToggle({ category, isEnabled })}
          />
        ) : (
          <SkeletonBar width={48} height={28} />
        );
        return <ListRow key={category} {...CATEGORY_STYLES[category]} label={label} trailing={control} />;
      })}
    </ListGroup>
  );
}
