import { useTranslation } from 'react-i18next';
import type { Conversation, MessagePreview } from '@lichthof/domain/chat/conversations';
import { normalizeLine } from '@lichthof/domain/core/text';
import { formatMemberName } from '@/i18n/memberNames';
import { useAccount } from '@/queries/accounts/session';
import { getMessageDraftKey } from '@/queries/chat/messages';
import { useOutboxMessages } from '@/queries/chat/outbox';
import { useIsBlocked } from '@/stores/blocks';
import { useTextDraft } from '@/stores/textDrafts';

interface ConversationPreview {
  /** An excerpt of a member's text may be truncated. The other kinds are the app's own words. */
  kind: 'excerpt' | 'status' | 'error';
  text: string;
}

/** Returns the second line of a chat list row. A failed message, a draft or a queued message takes precedence. */
export function useConversationPreview({ id, kind, lastMessage }: Conversation): ConversationPreview {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const unsentMessages = useOutboxMessages(id);
  const draftText = normalizeLine(useTextDraft(getMessageDraftKey(id))?.text ?? '');
  const isSenderBlocked = useIsBlocked(lastMessage?.senderId ?? '');

  function formatMessage({ senderId, senderName, text }: MessagePreview): string {
    const preview = text ?? t('chat.message.photo');
    const isOwn = senderId === userId;
    if (kind === 'direct' && !isOwn) return preview;
    const name = isOwn ? t('chat.message.ownName') : formatMemberName({ id: senderId, displayName: senderName });
    return t('chat.list.senderPreview', { name, preview });
  }

  if (unsentMessages.some(({ deliveryState }) => deliveryState === 'failed'))
    return { kind: 'error', text: t('chat.message.failed') };
  if (draftText !== '') return { kind: 'excerpt', text: t('chat.list.draftPreview', { preview: draftText }) };
  if (unsentMessages.length > 0) return { kind: 'status', text: t('chat.message.sending') };
  if (!lastMessage) return { kind: 'status', text: t('chat.list.noMessages') };
  if (isSenderBlocked) return { kind: 'status', text: t('chat.list.hiddenPreview') };
  if (lastMessage.isDeleted) return { kind: 'status', text: t('chat.message.deleted') };
  return { kind: 'excerpt', text: formatMessage(lastMessage) };
}
