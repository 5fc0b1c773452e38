import { truncateText, TITLE_MAX_LENGTH } from '@lichthof/domain/core/text';
import type { ModerationCase } from '@lichthof/domain/moderation/cases';
import type { NoticeEvent } from '@lichthof/domain/moderation/notices';
import type { NewNotification } from '@lichthof/domain/notifications/notifications';

interface NoticeFields {
  /** The case or report that the notice is about. */
  sourceId: string;
  userId: string;
  /** Identifies the recipient's own item. */
  excerpt?: string;
  createdAtMs: number;
}

/** Returns a notification that is its own target, so that a tap shows it in full. */
export function buildNotice(
  event: NoticeEvent,
  { sourceId, userId, excerpt = '', createdAtMs }: NoticeFields,
): NewNotification {
  const id = `${event.type}_${sourceId}`;
  return { ...event, id, userId, actorId: null, target: { type: 'moderationNotice', id }, title: excerpt, createdAtMs };
}

/** Is empty for a chat, whose name or partner need not be the recipient's own data. */
export function getExcerpt({ targetType, evidence }: ModerationCase): string {
  if (!evidence || targetType === 'conversation' || targetType === 'user') return '';
  return truncateText(evidence.title || evidence.text, TITLE_MAX_LENGTH);
}
