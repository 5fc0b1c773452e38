import type { Profile } from '@lichthof/domain/accounts/users';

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
