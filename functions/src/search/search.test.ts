import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { getBlockId } from '@lichthof/domain/core/ids';
import { PAGE_SIZE } from '@lichthof/domain/core/querySpec';
import { DAY_MS } from '@lichthof/domain/core/time';
import type { SearchRequest, SearchType } from '@lichthof/domain/search/search';
import { requireOk, type Actor } from '@lichthof/dev/seed/actors';
import { createPost } from '@lichthof/functions/feed/posts';
import { changeListingState } from '@lichthof/functions/market/listingState';
import { placeBid } from '@lichthof/functions/market/placeBid';
import { createListing } from '@lichthof/functions/market/saveListing';
import { createPoll } from '@lichthof/functions/polls/polls';
import { createProject } from '@lichthof/functions/projects/projects';
import { createTestBackend, type TestBackend } from '@test/backend/testBackend';
import { rebuildSearchIndex, syncIndexEntry } from './indexing';
import { searchContent } from './searchContent';

let backend: TestBackend;
let lena: Actor;
let mira: Actor;

const getRef = (path: string) => backend.services.firestore.doc(path);
const runTrigger = (type: SearchType, id: string) => syncIndexEntry(backend.services.firestore, type, id);
const runSearch = (request: SearchRequest, caller = lena) =>
  requireOk(searchContent(backend.services, caller, request));
const readIndex = () => backend.readCollection('searchIndex');
const getTomorrowMs = () => backend.services.clock.getTimeMs() + DAY_MS;
const blockMira = () =>
  getRef(`blocks/${getBlockId(lena.userId, mira.userId)}`).set({ userId: lena.userId, blockedId: mira.userId });

async function findIds(type: SearchType, query: string, caller = lena) {
  return (await runSearch({ type, query }, caller)).results.map(({ id }) => id);
}

/** Creates an item that is newer than all before it, and indexes it. */
async function publishItem(type: SearchType, create: (id: string) => Promise<{ status: string }>) {
  const id = randomUUID();
  backend.advanceTime(1000);
  await requireOk(create(id));
  await runTrigger(type, id);
  return id;
}

function publishPost(title: string, fields: object = {}, author = mira) {
  const post = { type: 'question', title, body: '', tags: [], attachmentKeys: [], ...fields };
  return publishItem('post', (id) => createPost(backend.services, author, { ...post, id }));
}

async function publishListing(title: string, fields: object = { mode: 'fixed', priceCents: 4000 }) {
  const photoKeys = [await backend.uploadPhoto(mira, 'listing')];
  const listing = { title, description: '', category: 'tech', condition: 'good', photoKeys, ...fields };
  return publishItem('listing', (id) => createListing(backend.services, mira, { ...listing, id }));
}

function publishPoll(question: string, visibility: string) {
  const options = [
    { id: 'a', label: 'Montag' },
    { id: 'b', label: 'Freitag' },
  ];
  const poll = { question, options, visibility, multi: false, anonymous: true, closesAtMs: getTomorrowMs() };
  return publishItem('poll', (id) => createPoll(backend.services, mira, { ...poll, id }));
}

function publishPosts(count: number, title: string) {
  return Promise.all(Array.from({ length: count }, () => publishPost(title)));
}

beforeEach(async () => {
  backend = await createTestBackend();
  [lena, mira] = await Promise.all([backend.createMember(), backend.createMember('Mira Schneider')]);
});

describe('searchContent', () => {
  it('finds Kühlschrank in each spelling, by its start and by its last part', async () => {
    const listingId = await publishListing('Kühlschrank');
    const queries = ['kühlschrank', 'kuehlschrank', 'KUHLSCHRANK', 'ku\u0308hlschrank', 'schrank', 'kühl'];

    const idLists = await Promise.all(queries.map((query) => findIds('listing', query)));

    expect(idLists).toEqual(queries.map(() => [listingId]));
  });

  it('finds words that need escaping in a field path', async () => {
    const queries = ['王小明', 'Шевченко', '978-3-658-11544-9', 'C++', 'C#', 'constructor'];
    const postId = await publishPost('Frage', { body: queries.join(' ') });

    const idLists = await Promise.all(queries.map((query) => findIds('post', query)));

    expect(idLists).toEqual(queries.map(() => [postId]));
  });

  it('finds the last word of the longest body', async () => {
    const body = Array.from({ length: 4990 }, (_, index) => String.fromCodePoint(0x4e00 + index)).join('');
    const postId = await publishPost('Frage', { body: `${body} Nachsatz` });

    expect(await findIds('post', 'nachsatz')).toEqual([postId]);
  });

  it('finds an old match behind more than a page of newer items with only one of the words', async () => {
    const postId = await publishPost('Analysis Forster');
    await publishPosts(PAGE_SIZE + 1, 'Analysis Königsberger');

    expect(await findIds('post', 'forster analysis')).toEqual([postId]);
  });

  it('returns each match once, newest first, across pages', async () => {
    const oldestId = await publishPost('Analysis');
    const newerIds = await publishPosts(PAGE_SIZE, 'Analysis');

    const firstPage = await runSearch({ type: 'post', query: 'analysis' });
    const secondPage = await runSearch({ type: 'post', query: 'analysis', cursor: firstPage.nextCursor });

    expect(new Set(firstPage.results.map(({ id }) => id))).toEqual(new Set(newerIds));
    expect(secondPage).toMatchObject({ results: [{ id: oldestId }], nextCursor: null });
  });

  it('requires every word of a query with more words than the index filters by', async () => {
    const words = Array.from({ length: 60 }, (_, index) => `wort${index}`).join(' ');
    const postId = await publishPost('Frage', { body: words });

    expect(await findIds('post', words)).toEqual([postId]);
    expect(await findIds('post', `${words} z`)).toEqual([]);
  });

  it('answers an empty query, punctuation, emoji and 500 characters with no results', async () => {
    await publishPost('Analysis 📚?!');

    const idLists = await Promise.all(['', '?!', '📚', 'a'.repeat(500)].map((query) => findIds('post', query)));

    expect(idLists).toEqual([[], [], [], []]);
  });

  it('applies each listing filter', async () => {
    await publishListing('Monitor');
    const matchingFilter = { institutionId: 'tum', city: 'München', category: 'tech', mode: 'fixed' } as const;
    const changes = [
      {},
      { institutionId: 'lmu' },
      { city: 'Aachen' },
      { category: 'books' },
      { mode: 'swap' },
    ] as const;

    const pages = await Promise.all(
      changes.map((change) =>
        runSearch({ type: 'listing', query: 'monitor', filter: { ...matchingFilter, ...change } }),
      ),
    );

    expect(pages.map(({ results }) => results.length)).toEqual([1, 0, 0, 0, 0]);
  });

  it('groups three results of each type for the scope all', async () => {
    const project = { title: 'Erklärvideos', description: 'Kurz', skills: ['Analysis'], openRoles: 1 };
    await publishItem('project', (id) => createProject(backend.services, mira, { ...project, id }));
    await publishPosts(4, 'Analysis');
    await publishPoll('Termin fürs Analysis-Tutorium?', 'all');

    const { results } = await runSearch({ type: 'all', query: 'analysis' });

    expect(results.map(({ type }) => type)).toEqual(['post', 'post', 'post', 'project', 'poll']);
  });

  it("withholds an institution's poll from other institutions", async () => {
    const outsider = await backend.createMember('Paul Richter', 'lmu.de');
    const localId = await publishPoll('Mensa', 'institution');
    const publicId = await publishPoll('Mensa', 'all');

    expect(await findIds('poll', 'mensa', lena)).toEqual([publicId, localId]);
    expect(await findIds('poll', 'mensa', outsider)).toEqual([publicId]);
  });

  it('reads past a page of items by a blocked member', async () => {
    const ownId = await publishPost('Analysis', {}, lena);
    await publishPosts(3, 'Analysis');
    await blockMira();

    expect((await runSearch({ type: 'all', query: 'analysis' })).results).toMatchObject([{ id: ownId }]);
  });

  it('withholds a hidden item before its trigger has run', async () => {
    await getRef(`posts/${await publishPost('Analysis')}`).update({ hidden: true });

    expect(await findIds('post', 'analysis')).toEqual([]);
  });

  it('returns only the public fields of a member', async () => {
    await runTrigger('user', mira.userId);

    const { results } = await runSearch({ type: 'user', query: 'schneider' });

    expect(results.map(({ item }) => item)).toEqual([await backend.readDocument(`profiles/${mira.userId}`)]);
  });

  it('refuses a suspended caller', async () => {
    await getRef(`users/${lena.userId}`).update({ status: 'suspended' });

    await expect(findIds('post', 'analysis')).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('syncIndexEntry', () => {
  it('indexes an edit', async () => {
    const postId = await publishPost('Analysis');
    await getRef(`posts/${postId}`).update({ title: 'Algebra' });

    await runTrigger('post', postId);

    expect(await findIds('post', 'algebra')).toEqual([postId]);
  });

  it('moves the entry of an item with a new creation time', async () => {
    const [firstId, secondId] = [await publishListing('Monitor'), await publishListing('Monitor')];
    await getRef(`listings/${firstId}`).update({ createdAt: new Date(getTomorrowMs()) });

    await runTrigger('listing', firstId);

    expect(await findIds('listing', 'monitor')).toEqual([firstId, secondId]);
  });

  it('does not write after a bid', async () => {
    const listingId = await publishListing('Monitor', {
      mode: 'auction',
      startCents: 100,
      incrementCents: 100,
      endsAtMs: getTomorrowMs(),
    });
    const readUpdateTimes = async () =>
      (await backend.services.firestore.collection('searchIndex').get()).docs.map(({ updateTime }) => updateTime);
    const updateTimes = await readUpdateTimes();
    await requireOk(placeBid(backend.services, lena, { id: randomUUID(), listingId, amountCents: 100 }));

    await runTrigger('listing', listingId);

    expect(await readUpdateTimes()).toEqual([updateTimes[0]]);
  });

  it.each([
    ['deleted', (id: string) => getRef(`listings/${id}`).delete()],
    ['hidden', (id: string) => getRef(`listings/${id}`).update({ hidden: true })],
    ['sold', (id: string) => changeListingState(backend.services, mira, { listingId: id, action: 'markSold' })],
  ])('removes a listing that was %s', async (_change, changeListing) => {
    const listingId = await publishListing('Monitor');
    await changeListing(listingId);

    await runTrigger('listing', listingId);

    expect(await readIndex()).toEqual([]);
  });

  it.each([
    ['is suspended', 'users', { status: 'suspended' }],
    ['does not want to be found', 'settings', { isFindableByName: false }],
  ])('removes a member who %s', async (_change, collection, fields) => {
    await runTrigger('user', mira.userId);
    await getRef(`${collection}/${mira.userId}`).set(fields, { merge: true });

    await runTrigger('user', mira.userId);

    expect(await readIndex()).toEqual([]);
  });
});

describe('rebuildSearchIndex', () => {
  it('adds missing entries and removes those of deleted items', async () => {
    await getRef(`posts/${await publishPost('Analysis')}`).delete();

    await rebuildSearchIndex(backend.services.firestore);

    expect(new Set((await readIndex()).map(({ itemId }) => itemId))).toEqual(new Set([lena.userId, mira.userId]));
  });
});
