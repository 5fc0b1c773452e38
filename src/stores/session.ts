import { create } from 'zustand';
import type { User } from '@lichthof/domain/accounts/users';
import { createPersistedStore } from './createPersistedStore';

interface SessionState {
  /** The account that the stored data belongs to. It outlasts an expired session, so that no draft is lost. */
  userId: string | null;
  isSignedIn: boolean;
  /** The last known user document, which lets the app start before any response. */
  account: User | null;
}

export const useSessionStore = createPersistedStore<SessionState>('session', {
  userId: null,
  isSignedIn: false,
  account: null,
});

/** Kept in memory only. Firebase Auth stores the credentials in SecureStore. */
export const useIdTokenStore = create<{ idToken: string | null }>(() => ({ idToken: null }));
