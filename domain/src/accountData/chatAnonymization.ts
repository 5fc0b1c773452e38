import type { Conversation } from '@lichthof/domain/chat/conversations';
import { removeMember } from '@lichthof/domain/chat/groups';
import { DELETED_MESSAGE_FIELDS, type Message } from '@lichthof/domain/chat/messages';
import { FORMER_MEMBER } from './formerMember';

/** Returns the changes that keep only the text of a message. A photo without a caption becomes a deleted message. */
export function getAnonymousMessageFields({ text }: Pick<Message, 'text'>): Partial<Message> {
  const content = text === null ? DELETED_MESSAGE_FIELDS : { imageKey: null, imageAspectRatio: null };
  return { ...content, senderId: FORMER_MEMBER.id, sender: FORMER_MEMBER };
}

/** Returns the changes that remove `userId` from `conversation`, or null if nobody remains. */
export function getDepartureFields(conversation: Conversation, userId: string): Partial<Conversation> | null {
  if (conversation.kind === 'group') return removeMember(conversation, userId);
  const memberIds = conversation.memberIds.filter((memberId) => memberId !== userId);
  if (memberIds.length === 0) return null;
  const position = conversation.profiles.first.id === userId ? 'first' : 'second';
  return { memberIds, profiles: { ...conversation.profiles, [position]: FORMER_MEMBER } };
}
