import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components/ui/ListRow';

/** Opens the outbox, which also holds the messages of chats that can no longer be opened. */
export function OutboxLink({ messageCount }: { messageCount: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon={CircleAlert}
        tone="caution"
        label={t('chat.outbox.link', { count: messageCount })}
        onPress={() => navigation.navigate('Outbox')}
      />
    </ListGroup>
  );
}
