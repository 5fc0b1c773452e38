import type { Profile } from '@lichthof/domain/accounts/users';
import type { Conversation } from '@lichthof/domain/chat/conversations';

/** Replaces the profile of a deleted account in chats. All share one id, so their messages cannot be linked. */
export const FORMER_MEMBER: Profile = {
  id: 'former-member',
  displayName: '',
  program: '',
  semester: null,
  avatarKey: null,
  institution: { id: '', name: '', shortName: '', city: '' },
};

export function isFormerMember(userId: string): boolean {
  return userId === FORMER_MEMBER.id;
}

/** Returns whether `conversation` is a direct chat whose other account was deleted. It takes no more messages. */
export function isChatWithFormerMember(conversation: Conversation): boolean {
  return conversation.kind === 'direct' && Object.values(conversation.profiles).some(({ id }) => isFormerMember(id));
}
