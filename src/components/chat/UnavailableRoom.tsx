import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getDirectPartnerId } from '@lichthof/domain/chat/conversations';
import { BlockedChatStatus } from '@/components/blocking/BlockedChatStatus';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { PendingStatus } from '@/components/status/LoadStatus';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useAccount } from '@/queries/accounts/session';
import { useOutboxMessages } from '@/queries/chat/outbox';
import { useBlockedUserIds } from '@/stores/blocks';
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
  const partnerId = getDirectPartnerId(conversationId, useAccount().id);
  const blockedPartnerId = useBlockedUserIds().find((id) => id === partnerId);

  function renderStatus(): ReactNode {
    if (blockedPartnerId !== undefined) return <BlockedChatStatus memberId={blockedPartnerId} />;
    if (conversation === undefined) return <PendingStatus skeleton={<MessagesSkeleton />} />;
    return (
      <StatusMessage icon={MessageCircleOff} title={t('common.gone.title')} message={t('chat.room.goneMessage')} />
    );
  }

  return (
    <ScreenScrollView>
      {unsentCount > 0 && <OutboxLink messageCount={unsentCount} />}
      {renderStatus()}
    </ScreenScrollView>
  );
}
