import type { Profile } from '@lichthof/domain/accounts/users';
import { useAccount } from '@/queries/accounts/session';
import { useLiveDocument } from '@/queries/core/useLiveQuery';

export const profileKeys = {
  getDetailKey: (userId: string) => ['profiles', userId] as const,
  getCountsKey: (userId: string) => ['profiles', userId, 'counts'] as const,
};

/** Returns the public fields of a member, null if the account is gone, or undefined while that is unknown. */
export function useProfile(userId: string): Profile | null | undefined {
  const account = useAccount();
  const isOwn = userId === account.id;
  const profile = useLiveDocument<Profile>(`profiles/${userId}`, {
    queryKey: profileKeys.getDetailKey(userId),
    isEnabled: !isOwn,
  });
  return isOwn ? account : profile;
}
