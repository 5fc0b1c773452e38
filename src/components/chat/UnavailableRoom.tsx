import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { PendingStatus } from '@/components/status/LoadStatus';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useOutboxMessages } from '@/queries/chat/outbox';
import { MessagesSkeleton } from './MessagesSkeleton';
import { OutboxLink } from './OutboxLink';

interface UnavailableRoomProps {
  conversationId: string;
  /** Null if the conversation is gone, and undefined while that is unknown. */
  conversation: null | undefined;
}

export function UnavailableRoom({ conversationId, conversation }: UnavailableRoomProps): ReactNode {
  const { t } = useTranslation();
  const unsentCount = useOutboxMessages(conversationId).length;
  return (
    <ScreenScrollView>
      {unsentCount > 0 && <OutboxLink messageCount={unsentCount} />}
      {conversation === null ? (
        <StatusMessage icon={MessageCircleOff} title={t('common.gone.title')} message={t('chat.room.goneMessage')} />
      ) : (
        <PendingStatus skeleton={<MessagesSkeleton />} />
      )}
    </ScreenScrollView>
  );
}
