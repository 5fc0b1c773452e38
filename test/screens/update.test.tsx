import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { useBlocksStore } from '@/stores/blocks';
import { listingDrafts } from '@/stores/listingDrafts';
import { useMarketFiltersStore } from '@/stores/marketFilters';
import { useOutboxStore } from '@/stores/outbox';
import { useOwnVotesStore } from '@/stores/ownVotes';
import { usePendingLinkStore } from '@/stores/pendingLink';
import { loadStores } from '@/stores/persistedStores';
import { postDrafts } from '@/stores/postDrafts';
import { usePreferencesStore } from '@/stores/preferences';
import { usePushStore } from '@/stores/push';
import { useRecentSearchesStore } from '@/stores/recentSearches';
import { useSessionStore } from '@/stores/session';
import { useSignInStore } from '@/stores/signIn';
import { useTextDraftsStore } from '@/stores/textDrafts';
import { openChatRoom } from '@test/app/chatActions';
import { nativeState } from '@test/app/nativeState';
import { setOnline, startApp } from '@test/app/phone';
// Everything that release 1.0.0 stored on one phone. Never edit it: a change of shape needs a migration.
import { asyncStorage, secureStore } from '@test/fixtures/phoneStorage-1.0.0.json';

const { 'lichthof.queryCache': queryCache, ...storedStores } = asyncStorage;

const STORES = {
  'lichthof.blocks': useBlocksStore,
  'lichthof.listingDrafts': listingDrafts.useStore,
  'lichthof.marketFilters': useMarketFiltersStore,
  'lichthof.outbox': useOutboxStore,
  'lichthof.ownVotes': useOwnVotesStore,
  'lichthof.pendingLink': usePendingLinkStore,
  'lichthof.postDrafts': postDrafts.useStore,
  'lichthof.preferences': usePreferencesStore,
  'lichthof.push': usePushStore,
  'lichthof.recentSearches': useRecentSearchesStore,
  'lichthof.session': useSessionStore,
  'lichthof.signIn': useSignInStore,
  'lichthof.textDrafts': useTextDraftsStore,
};

beforeEach(async () => {
  // A current timestamp keeps the cache from expiring.
  const values = { ...storedStores, 'lichthof.queryCache': { ...queryCache, timestamp: Date.now() } };
  for (const [key, value] of Object.entries(values)) await AsyncStorage.setItem(key, JSON.stringify(value));
  for (const [key, value] of Object.entries(secureStore)) nativeState.secureStore.set(key, JSON.stringify(value));
});

it.each(Object.keys(storedStores) as (keyof typeof storedStores)[])('opens %s of release 1.0.0 whole', async (key) => {
  await loadStores();
  expect(STORES[key].getState()).toMatchObject(storedStores[key].state);
});

it('shows the content and the unsent text of release 1.0.0 offline, without a new sign-in', async () => {
  await setOnline(false);
  await startApp();

  await screen.findByText('Who has notes on thermodynamics?');
  await screen.findByText(/Queued lab report/);
  await openChatRoom('Tarek Haddad');
  await screen.findByText('Hello Lena');
  await screen.findByText('Grüße 👋');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a sentence');
});
