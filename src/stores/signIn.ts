import { createPersistedStore } from './createPersistedStore';

interface SignInState {
  /** The address that the last mail went to. */
  email: string;
  isAwaitingVerification: boolean;
  resendAtMs: number;
}

export const useSignInStore = createPersistedStore<SignInState>('signIn', {
  email: '',
  isAwaitingVerification: false,
  resendAtMs: 0,
});

export function returnToAddressEntry(): void {
  useSignInStore.setState({ isAwaitingVerification: false });
}
