import { useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import type { User } from '@lichthof/domain/accounts/users';
import { clearCredentials, listenToAuth, signOut } from '@/api/accounts';
import { listenToDocument } from '@/api/firestore';
import { cachePersister } from '@/queries/core/cachePersister';
import { useListener } from '@/queries/core/useListener';
import { clearImageCache } from '@/services/imageCache';
import { useServices, type AppServices } from '@/services/services';
import { eraseAccountStores } from '@/stores/persistedStores';
import { usePushStore } from '@/stores/push';
import { useIdTokenStore, useSessionStore } from '@/stores/session';

export const AccountContext = createContext<User | null>(null);

/** Returns the signed-in member. Only the screens of a signed-in account may call it. */
export function useAccount(): User {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called without a signed-in account.');
  return account;
}

function eraseAccountData({ deviceFiles }: AppServices, queryClient: QueryClient): void {
  eraseAccountStores();
  queryClient.clear();
  deviceFiles.clear();
  clearImageCache();
  void cachePersister.removeClient();
}

/** Signs out on this phone and erases what it stores about the account. */
export async function endSession(services: AppServices, queryClient: QueryClient): Promise<void> {
  await clearCredentials(services.backend);
  eraseAccountData(services, queryClient);
  void services.pushGateway.dismissAll();
}

/** Keeps the session store in step with Firebase Auth and with the member's user document. */
export function useSessionSync(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const [authUserId, setAuthUserId] = useState<string | null>(null);

  useEffect(() => {
    function handleUserId(userId: string | null): void {
      const isOtherAccount = userId !== null && userId !== useSessionStore.getState().userId;
      if (isOtherAccount) eraseAccountData(services, queryClient);
      useSessionStore.setState(userId === null ? { isSignedIn: false } : { isSignedIn: true, userId });
      setAuthUserId(userId);
    }
    return listenToAuth(services.backend, handleUserId, (idToken) => useIdTokenStore.setState({ idToken }));
  }, [services, queryClient]);

  useListener<User | null>({
    key: ['account', authUserId],
    isEnabled: authUserId !== null,
    listen: (observer) => listenToDocument(services.backend, `users/${authUserId}`, observer),
    onValue(account) {
      // A listener of the previous account can report once more before it stops.
      if (authUserId !== services.backend.auth.currentUser?.uid) return;
      if (account && account.status !== 'deleted') useSessionStore.setState({ account });
      else void endSession(services, queryClient);
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => signOut(services.backend, { pushToken: usePushStore.getState().token }),
    onSuccess: () => endSession(services, queryClient),
  });
}
