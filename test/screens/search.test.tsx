import { EventEmitter, once } from 'node:events';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '@test/app/actions';
import { createPost } from '@test/app/feedActions';
import { createListing, createTraders, openMarket } from '@test/app/marketActions';
import { restartApp, setOnline, startSignedInApp, waitUntilStored } from '@test/app/phone';
import { openSettingsScreen } from '@test/app/profileActions';
import { createUniqueWord, openSearch, typeQuery, waitUntilIndexed } from '@test/app/searchActions';
import {
  createInstitution,
  createMember,
  createMemberPair,
  findStoredIds,
  type TestMember,
} from '@test/http/httpClient';

/** A member of another institution writes the posts, so only search shows them. */
async function createIndexedPosts(titles: string[]) {
  const author = await createMember(await createInstitution(), 'Mira Schneider');
  for (const title of titles) await waitUntilIndexed(await createPost(author, { title }));
}

async function startSearch(member?: TestMember) {
  await startSignedInApp(member ?? (await createMember(await createInstitution())));
  await openSearch();
}

/** Holds back the response to the next search until the test calls `release`. */
function delayNextSearch() {
  const realFetch = globalThis.fetch;
  const events = new EventEmitter();
  globalThis.fetch = async (input, init) => {
    if (typeof input !== 'string' || !input.endsWith('/searchContent')) return realFetch(input, init);
    globalThis.fetch = realFetch;
    const response = await realFetch(input, init);
    const body = await response.json();
    events.emit('arrival');
    await once(events, 'release');
    return Object.assign(response, { json: async () => body });
  };
  return { arrival: once(events, 'arrival'), release: () => void events.emit('release') };
}

it('finds a listing by the last part of its title and opens it', async () => {
  const { seller, buyer } = await createTraders();
  await waitUntilIndexed(
    await createListing(seller, {
      mode: 'fixed',
      priceCents: 4000,
      title: 'Kühlschrank',
      description: 'Leise und sparsam',
    }),
  );
  await openMarket(buyer);
  await openSearch();

  await typeQuery('schrank');
  fireEvent.press(await screen.findByText('schrank'));

  expect(await screen.findByText('Leise und sparsam')).toBeOnTheScreen();
});

it("keeps the market's filters and offers to clear them", async () => {
  const word = createUniqueWord();
  const { seller, buyer } = await createTraders();
  await waitUntilIndexed(await createListing(seller, { mode: 'fixed', priceCents: 4000, title: word }));
  await openMarket(buyer);
  await pressControl('Books');
  await openSearch();
  await typeQuery(word);
  await screen.findByText('No listing matches with these filters right now.');

  await pressControl('Clear filters');

  expect(await screen.findByText(word)).toBeOnTheScreen();
});

it('leads from a type without results to the groups of all types', async () => {
  const word = createUniqueWord();
  await createIndexedPosts([word]);
  await startSearch();
  await pressControl('People', 'tab');
  await typeQuery(word);

  await pressControl('Search everything');

  expect(await screen.findByRole('button', { name: 'Show all: Posts' })).toBeOnTheScreen();
});

it('does not replace newer results with a late response', async () => {
  const [earlierWord, laterWord] = [createUniqueWord(), createUniqueWord()];
  await createIndexedPosts([earlierWord, laterWord]);
  await startSearch();
  const { arrival, release } = delayNextSearch();
  await typeQuery(earlierWord);
  await arrival;
  await typeQuery(laterWord);
  await screen.findByText(laterWord);

  await act(async () => release());

  expect(await screen.findByText(laterWord)).toBeOnTheScreen();
  expect(screen.queryByText(earlierWord)).not.toBeOnTheScreen();
});

it.each([
  ['500 characters', 'q'.repeat(500), /^Nothing for “q+…”$/],
  ['punctuation', '?!', 'Type a word'],
  ['an emoji', '📚', 'Type a word'],
  ['an empty query', '', 'What are you looking for?'],
])('has a state for %s', async (_name, query, expectedTitle) => {
  await startSearch();
  await typeQuery(query);
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('searches once the phone is online again', async () => {
  const word = createUniqueWord();
  await createIndexedPosts([word]);
  await startSearch();
  await act(() => setOnline(false));
  await typeQuery(word);
  await screen.findByText(/Search needs a connection/);

  await act(() => setOnline(true));

  expect(await screen.findByText(word)).toBeOnTheScreen();
});

it('keeps a submitted query across a restart', async () => {
  await startSearch();
  await typeQuery('Analysis Forster');
  fireEvent(screen.getByLabelText('Search term'), 'submitEditing');
  await waitUntilStored('Analysis Forster');

  await restartApp();
  await openSearch();

  expect(await screen.findByRole('button', { name: 'Analysis Forster' })).toBeOnTheScreen();
});

it('removes a member from the index when they switch off being found by name', async () => {
  const member = await createMember(await createInstitution());
  await waitUntilIndexed(member.id);
  await startSignedInApp(member);
  await openSettingsScreen();

  await pressControl('Be found by name', 'switch');

  await waitFor(async () => expect(await findStoredIds('searchIndex', 'itemId', member.id)).toEqual([]));
});

it('creates a group with a member who was found by name', async () => {
  const name = `Jonas ${createUniqueWord()}`;
  const [lena, jonas] = await createMemberPair(name);
  await waitUntilIndexed(jonas.id);
  await startSignedInApp(lena);
  await pressControl(/Chats/, 'tab');
  await pressControl('Groups', 'tab');
  await pressControl('New group');
  await fillField('Group name', 'Lerngruppe');

  await typeQuery(name);
  await pressControl(name, 'checkbox');
  await typeQuery('');

  expect(await screen.findByRole('checkbox', { name, checked: true })).toBeOnTheScreen();
  await pressControl('Create group');
  expect(await screen.findByText(/2 members/)).toBeOnTheScreen();
});
