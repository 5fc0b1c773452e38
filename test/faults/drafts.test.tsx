import { randomUUID } from 'node:crypto';
import type { Post } from '@lichthof/domain/feed/posts';
import { getFeedQuery } from '@lichthof/domain/feed/queries';
import { createBlankFields } from '@lichthof/domain/market/listingForm';
import type { Listing } from '@lichthof/domain/market/listings';
import { getOwnListingsQuery } from '@lichthof/domain/market/queries';
import type { LocalFile } from '@/services/deviceFiles';
import type { AppServices } from '@/services/services';
import type { DraftStore } from '@/stores/createDraftStore';
import { listingDrafts } from '@/stores/listingDrafts';
import { postDrafts } from '@/stores/postDrafts';
import { PHOTO_BYTES } from '@test/app/actions';
import { createInstitution, createMember, functionsOrigin, type TestMember } from '@test/http/httpClient';
import { proxies, startHeadlessApp, waitUntil } from './headlessApp';
import { fetchStoredItems, liftRateLimit } from './storedData';

const TITLES = Array.from({ length: 8 }, (_, index) => `Title ${index}`);

let author: TestMember;

beforeEach(async () => {
  author = await createMember(await createInstitution());
});

function savePhotos({ deviceFiles }: AppServices): Promise<LocalFile[]> {
  return Promise.all(
    ['front.jpg', 'back.jpg'].map(async (fileName) => ({
      ...(await deviceFiles.save(`data:image/png;base64,${PHOTO_BYTES.toString('base64')}`)),
      contentType: 'image/jpeg',
      fileName,
      aspectRatio: 1,
    })),
  );
}

function waitUntilStoreHoldsAtMost<Fields>(store: DraftStore<Fields>, count: number) {
  return waitUntil(() => expect(Object.keys(store.useStore.getState().drafts).length).toBeLessThanOrEqual(count));
}

/** Queues a draft per title, and restarts the app twice while they are being published. */
async function publishDrafts<Fields>(store: DraftStore<Fields>, getFields: (title: string) => Fields) {
  const { services } = await startHeadlessApp(author);
  proxies.functions.setFaultRate(0.2);
  for (const title of TITLES)
    store.queueDraft(randomUUID(), { fields: getFields(title), files: await savePhotos(services) });
  for (const remainingCount of [6, 3]) {
    await waitUntilStoreHoldsAtMost(store, remainingCount);
    await startHeadlessApp(author);
  }
  await waitUntilStoreHoldsAtMost(store, 0);
  expect(proxies.functions.injectedFaults).not.toEqual([]);
}

async function fetchDownloadStatuses(keys: string[]) {
  const responses = await Promise.all(
    keys.map((key) => fetch(`${functionsOrigin}/getMedia?key=${key}`, { headers: author.headers })),
  );
  return responses.map(({ status }) => status);
}

const getPostFields = (title: string) => ({ type: 'work' as const, title, body: '', tags: [] });

it('publishes each post once with its photos across faults and restarts', async () => {
  await liftRateLimit(author, 'posts');

  await publishDrafts(postDrafts, getPostFields);

  const [posts = []] = await fetchStoredItems<Post>(author, getFeedQuery({ authorId: author.id }));
  expect(posts.map(({ title }) => title).sort()).toEqual(TITLES);
  for (const { attachmentKeys } of posts) expect(await fetchDownloadStatuses(attachmentKeys)).toEqual([200, 200]);
});

it('publishes each auction once with its photos across faults and restarts', async () => {
  await publishDrafts(listingDrafts, (title) => ({
    ...createBlankFields('Berlin', 'books'),
    title,
    mode: 'auction' as const,
    startPrice: '5',
  }));

  const [listings = []] = await fetchStoredItems<Listing>(author, getOwnListingsQuery(author.id));
  expect(listings.map(({ title }) => title).sort()).toEqual(TITLES);
  for (const { photoKeys } of listings) expect(await fetchDownloadStatuses(photoKeys)).toEqual([200, 200]);
});

it('publishes a corrected draft although the server refuses the version that it replaced', async () => {
  await startHeadlessApp(author);
  const id = randomUUID();
  // The member corrects the draft while its first request is in flight.
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementationOnce((...request) => {
    fetchSpy.mockRestore();
    postDrafts.queueDraft(id, { fields: getPostFields('Corrected'), files: [] });
    return fetch(...request);
  });

  postDrafts.queueDraft(id, { fields: getPostFields('Too long'.repeat(100)), files: [] });
  await waitUntilStoreHoldsAtMost(postDrafts, 0);

  const [posts] = await fetchStoredItems<Post>(author, getFeedQuery({ authorId: author.id }));
  expect(posts).toMatchObject([{ title: 'Corrected' }]);
});
