import { useBlocksStore } from './blocks';
import { useCachedRoomsStore } from './cachedRooms';
import { listingDrafts } from './listingDrafts';
import { useMarketFiltersStore } from './marketFilters';
import { hasOutboxMessages, useOutboxStore } from './outbox';
import { useOwnVotesStore } from './ownVotes';
import { usePendingLinkStore } from './pendingLink';
import { postDrafts } from './postDrafts';
import { usePreferencesStore } from './preferences';
import { usePushStore } from './push';
import { useRecentSearchesStore } from './recentSearches';
import { useSessionStore } from './session';
import { useSignInStore } from './signIn';
import { hasTextDrafts, useTextDraftsStore } from './textDrafts';

interface ManagedStore {
  getInitialState(): object;
  setState(state: object, replace: true): unknown;
  persist: { rehydrate(): Promise<void> | void; clearStorage(): void };
}

const DEVICE_STORES: ManagedStore[] = [usePendingLinkStore, usePreferencesStore];

const ACCOUNT_STORES: ManagedStore[] = [
  useSessionStore,
  useSignInStore,
  useBlocksStore,
  useCachedRoomsStore,
  useOutboxStore,
  useOwnVotesStore,
  usePushStore,
  useRecentSearchesStore,
  useMarketFiltersStore,
  listingDrafts.useStore,
  postDrafts.useStore,
  useTextDraftsStore,
];

const UNSENT_CONTENT_CHECKS = [hasOutboxMessages, listingDrafts.hasDrafts, postDrafts.hasDrafts, hasTextDrafts];

export async function loadStores(): Promise<void> {
  await Promise.all([...DEVICE_STORES, ...ACCOUNT_STORES].map(async (store) => store.persist.rehydrate()));
}

export function eraseAccountStores(): void {
  for (const store of ACCOUNT_STORES) {
    store.setState(store.getInitialState(), true);
    store.persist.clearStorage();
  }
}

/** Returns whether erasing the account stores would lose something that the member wrote. */
export function hasUnsentContent(): boolean {
  return UNSENT_CONTENT_CHECKS.some((check) => check());
}
