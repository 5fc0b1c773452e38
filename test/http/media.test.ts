import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { FILE_MAX_BYTE_COUNT } from '@lichthof/domain/media/media';
import { PROJECT_ID } from '@lichthof/dev/backendSettings';
import { createDirectoryFileStore } from '@lichthof/dev/functions/directoryFileStore';
import { createJpeg } from '@test/backend/testBackend';
import { backendSettings } from '@test/backendSettings';
import { createInstitution, createMember, fetchWithoutKeepAlive, functionsOrigin, type TestMember } from './httpClient';

let member: TestMember;

beforeAll(async () => {
  member = await createMember(await createInstitution());
});

const downloadFile = (key: string, headers = {}) =>
  fetchWithoutKeepAlive(`${functionsOrigin}/getMedia?key=${key}`, { headers });

async function uploadPhoto(): Promise<string> {
  return (await (await member.upload('post', await createJpeg())).json()).key;
}

it('serves an upload to its owner', async () => {
  const response = await downloadFile(await uploadPhoto(), member.headers);
  expect([response.status, response.headers.get('Content-Type')]).toEqual([200, 'image/jpeg']);
});

it('answers 401 to an upload without an ID token', async () => {
  expect(
    (await fetchWithoutKeepAlive(`${functionsOrigin}/uploadMedia?kind=post`, { method: 'POST', body: 'a' })).status,
  ).toBe(401);
});

it('answers 401 to a download without an ID token', async () => {
  expect((await downloadFile(await uploadPhoto())).status).toBe(401);
});

it('answers 404 for an unknown key', async () => {
  expect((await downloadFile('unknown', member.headers)).status).toBe(404);
});

it.each([
  [413, 'a file over 10 MB', Buffer.alloc(FILE_MAX_BYTE_COUNT + 1)],
  [415, 'HTML that is declared as JPEG', Buffer.from('<html></html>')],
  [415, 'an empty file', Buffer.alloc(0)],
])('answers %i for %s', async (status, _name, bytes) => {
  expect((await member.upload('post', bytes)).status).toBe(status);
});

it('deletes the stored file after its post is deleted', async () => {
  const fileStore = createDirectoryFileStore(`${backendSettings.dataDirectory}/files/${PROJECT_ID}`);
  const id = randomUUID();
  const key = await uploadPhoto();
  await member.call('createPost', { id, type: 'work', title: 'Title', body: '', tags: [], attachmentKeys: [key] });
  expect(await fileStore.get(`original/${key}`)).not.toBeNull();

  await member.call('deleteContent', { targetType: 'post', targetId: id });

  await expect.poll(() => fileStore.get(`original/${key}`), { timeout: 40_000 }).toBeNull();
});
