import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it, vi } from 'vitest';
import { DAY_MS } from '@lichthof/domain/core/time';
import { uploadBytes } from '@lichthof/dev/seed/actors';
import { createFunctions } from '@lichthof/functions/createFunctions';
import { createThreeMemberBackend, type ThreeMemberBackend } from '@test/backend/threeMemberBackend';
import { createFunctionClient, type FunctionClient } from '@test/backend/functionClient';
import { readAllFiles } from '@test/backend/storedData';
import { createJpeg } from '@test/backend/testBackend';
import { runWithTriggers } from '@test/backend/triggers';
import { deleteStoredFiles, purgeUnattachedUploads } from './deleteMedia';

const FAILURE = new Error('The file store is unavailable.');
let backend: ThreeMemberBackend;
let client: FunctionClient;

beforeEach(async () => {
  backend = await createThreeMemberBackend();
  const { services } = backend;
  client = await createFunctionClient(
    createFunctions(() => services),
    services.auth,
  );
});

const failOnce = (method: 'put' | 'get' | 'remove') =>
  vi.spyOn(backend.services.fileStore, method).mockRejectedValueOnce(FAILURE);
const uploadPhoto = async () =>
  (await client.sendRequest('uploadMedia?kind=post', backend.member, await createJpeg())).status;

async function prepareReport(attachmentKey: string) {
  const targetId = await backend.createPost(backend.member, { attachmentKeys: [attachmentKey] });
  const request = { id: randomUUID(), targetType: 'post', targetId, reason: 'spam' };
  return () => backend.runOperation(backend.other, 'createReport', request);
}

it('answers an upload with a server error, not with a refusal of the file, and accepts the retry', async () => {
  failOnce('put');
  expect([await uploadPhoto(), await uploadPhoto()]).toEqual([500, 200]);
});

it('purges what a failed upload stored', async () => {
  failOnce('put');
  await uploadPhoto();
  backend.advanceTime(2 * DAY_MS);

  await runWithTriggers(backend.services, () => purgeUnattachedUploads(backend.services));

  expect([await backend.readCollection('media'), readAllFiles(backend.services).size]).toEqual([[], 0]);
});

it('answers a download with a server error, not with "not found", and serves the retry', async () => {
  const key = await backend.uploadPhoto(backend.member, 'post');
  const downloadPhoto = async () => (await client.sendRequest(`getMedia?key=${key}`, backend.member)).status;
  failOnce('get');
  expect([await downloadPhoto(), await downloadPhoto()]).toEqual([500, 200]);
});

it('fails the trigger that deletes a file, so that its retry deletes it', async () => {
  const key = await backend.uploadPhoto(backend.member, 'post');
  failOnce('remove');
  await expect(deleteStoredFiles(backend.services, key)).rejects.toBe(FAILURE);

  await deleteStoredFiles(backend.services, key);

  expect(readAllFiles(backend.services).size).toBe(0);
});

it('fails a report whose evidence cannot be copied, and stores the retry with it', async () => {
  const sendReport = await prepareReport(await backend.uploadPhoto(backend.member, 'post'));
  failOnce('put');
  await expect(sendReport()).rejects.toBe(FAILURE);

  await sendReport();

  expect(await backend.readCollection('reports')).toMatchObject([
    { evidence: { files: [{ contentType: 'image/jpeg' }] } },
  ]);
});

it('copies a reported PDF without requesting a thumbnail, for which S3 may answer 403', async () => {
  const key = await uploadBytes(backend.services, backend.member, 'post', Buffer.from('%PDF-1.4\n%%EOF\n'));
  const sendReport = await prepareReport(key);
  const getFile = vi.spyOn(backend.services.fileStore, 'get');

  await sendReport();

  expect(getFile.mock.calls).toEqual([[`original/${key}`]]);
});
