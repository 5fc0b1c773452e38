import { useTranslation } from 'react-i18next';
import type { Conversation, MessagePreview } from '@lichthof/domain/chat/conversations';
import { normalizeLine } from '@lichthof/domain/core/text';
import { formatMemberName } from '@/i18n/memberNames';
import { useAccount } from '@/queries/accounts/session';
import { getMessageDraftKey } from '@/queries/chat/messages';
import { useOutboxMessages } from '@/queries/chat/outbox';
import { useIsBlocked } from '@/stores/blocks';
import { useTextDraft } from '@/stores/textDrafts';

/** Returns the second line of a chat list row. A failed message, a draft or a queued message takes precedence. */
export function useConversationPreview({ id, kind, lastMessage }: Conversation): { text: string; isError: boolean } {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const unsentMessages = useOutboxMessages(id);
  const draftText = normalizeLine(useTextDraft(getMessageDraftKey(id))?.text ?? '');
  const isSenderBlocked = useIsBlocked(lastMessage?.senderId ?? '');

  function formatMessage({ senderId, senderName, text, isDeleted }: MessagePreview): string {
    if (isSenderBlocked) return t('chat.list.hiddenPreview');
    if (isDeleted) return t('chat.message.deleted');
    const preview = text ?? t('chat.message.photo');
    if (senderId === userId) return t('chat.list.ownPreview', { preview });
    const name = formatMemberName({ id: senderId, displayName: senderName });
    return kind === 'group' ? t('chat.list.senderPreview', { name, preview }) : preview;
  }

  function formatPreview(): string {
    if (draftText !== '') return t('chat.list.draftPreview', { preview: draftText });
    if (unsentMessages.length > 0) return t('chat.message.sending');
    return lastMessage ? formatMessage(lastMessage) : t('chat.list.noMessages');
  }

  const isError = unsentMessages.some(({ deliveryState }) => deliveryState === 'failed');
  return { text: isError ? t('chat.message.failed') : formatPreview(), isError };
}
