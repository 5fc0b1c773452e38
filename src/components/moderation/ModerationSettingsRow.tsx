import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/queries/accounts/session';

/** Opens the queue. It renders nothing for a member who is no moderator. */
export function ModerationSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useAccount().role !== 'moderator') return null;
  return (
    <ListGroup>
      <ListRow
        icon={Flag}
        tone="coral"
        label={t('moderation.title')}
        onPress={() => navigation.navigate('ModerationQueue')}
      />
    </ListGroup>
  );
}
