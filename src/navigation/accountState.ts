import { hasCompletedProfile } from '@lichthof/domain/accounts/users';
import { useSessionStore } from '@/stores/session';
import { useSignInStore } from '@/stores/signIn';

export type AccountState = 'signedOut' | 'awaitingVerification' | 'loading' | 'suspended' | 'needsProfile' | 'member';

export function useAccountState(): AccountState {
  const isSignedIn = useSessionStore((state) => state.isSignedIn);
  const account = useSessionStore((state) => state.account);
  const isAwaitingVerification = useSignInStore((state) => state.isAwaitingVerification);
  if (!isSignedIn) return isAwaitingVerification ? 'awaitingVerification' : 'signedOut';
  if (!account) return 'loading';
  if (account.status !== 'active') return 'suspended';
  return hasCompletedProfile(account) ? 'member' : 'needsProfile';
}
