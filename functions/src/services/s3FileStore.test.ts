import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { FILE_MAX_BYTE_COUNT } from '@lichthof/domain/media/media';
import { startSeaweedFs } from '@test/backend/seaweedFs';
import { createS3FileStore } from './s3FileStore';

let server: Awaited<ReturnType<typeof startSeaweedFs>>;

beforeAll(async () => {
  server = await startSeaweedFs();
}, 120_000);
afterAll(() => server.stop());

it('returns the 10 MB that it stored', async () => {
  const store = createS3FileStore(server.settings);
  const bytes = randomBytes(FILE_MAX_BYTE_COUNT);
  await store.put('original/large', bytes, 'application/pdf');
  expect((await store.get('original/large'))?.equals(bytes)).toBe(true);
});

it('returns null for a removed file', async () => {
  const store = createS3FileStore(server.settings);
  await store.put('original/removed', Buffer.from('a'), 'image/jpeg');
  await store.remove('original/removed');
  expect(await store.get('original/removed')).toBeNull();
});

it('succeeds in removing a missing file', async () => {
  await expect(createS3FileStore(server.settings).remove('original/missing')).resolves.toBeUndefined();
});

it('rejects with the status if the secret is wrong', async () => {
  const store = createS3FileStore({ ...server.settings, secretAccessKey: 'wrong' });
  await expect(store.get('original/large')).rejects.toThrow('status 403');
});
