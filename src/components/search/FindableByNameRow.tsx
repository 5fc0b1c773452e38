import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SkeletonBar } from '@/components/status/Skeleton';
import { ListRow } from '@/components/ui/ListRow';
import { Switch } from '@/components/ui/Switch';
import { useMemberSettings } from '@/queries/notifications/settings';
import { useSaveFindableByName } from '@/queries/search/search';

export function FindableByNameRow(): ReactNode {
  const { t } = useTranslation();
  const settings = useMemberSettings();
  const { mutate: saveFindableByName } = useSaveFindableByName();
  const label = t('search.findableByName');
  const control = settings ? (
    <Switch label={label} value={settings.isFindableByName} onChange={saveFindableByName} />
  ) : (
    <SkeletonBar width={48} height={28} />
  );
  return <ListRow icon={Search} label={label} trailing={control} />;
}
