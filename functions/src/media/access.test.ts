import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { DAY_MS } from '@lichthof/domain/core/time';
import type { Actor } from '@lichthof/dev/seed/actors';
import { createPost } from '@lichthof/functions/feed/posts';
import { createTestBackend, type TestBackend } from '@test/backend/testBackend';
import { deleteMedia, purgeUnattachedUploads } from './deleteMedia';
import { readMedia } from './getMedia';

const DENIED = { code: 'permission-denied' };
let backend: TestBackend;
let owner: Actor;
let other: Actor;
let key: string;

beforeEach(async () => {
  backend = await createTestBackend();
  [owner, other] = await Promise.all([backend.createMember(), backend.createMember()]);
  key = await backend.uploadPhoto(owner, 'post');
});

const downloadFile = ({ userId }: Actor) => readMedia(backend.services, userId, { key, size: 'thumbnail' });
const attachFile = () =>
  createPost(backend.services, owner, {
    id: randomUUID(),
    type: 'work',
    title: 'Title',
    body: '',
    tags: [],
    attachmentKeys: [key],
  });

it('withholds an unattached upload from other members', async () => {
  await expect(downloadFile(other)).rejects.toMatchObject(DENIED);
});

it('serves an attached file to other members', async () => {
  await attachFile();
  expect(await downloadFile(other)).toMatchObject({ contentType: 'image/webp' });
});

it('withholds a hidden file from other members', async () => {
  await attachFile();
  await backend.services.firestore.doc(`media/${key}`).update({ hidden: true });
  await expect(downloadFile(other)).rejects.toMatchObject(DENIED);
});

it('withholds files from a suspended member', async () => {
  await attachFile();
  await backend.services.firestore.doc(`users/${other.userId}`).update({ status: 'suspended' });
  await expect(downloadFile(other)).rejects.toMatchObject(DENIED);
});

it('lets only its owner delete an upload', async () => {
  await expect(deleteMedia(backend.services, other, { key })).rejects.toMatchObject(DENIED);
});

it('does not delete an attached file on request', async () => {
  await attachFile();
  await deleteMedia(backend.services, owner, { key });
  expect(await backend.readDocument(`media/${key}`)).toBeDefined();
});

it('purges only old uploads that nothing attached', async () => {
  await attachFile();
  await backend.uploadPhoto(owner, 'post');
  backend.advanceTime(2 * DAY_MS);
  const recentKey = await backend.uploadPhoto(owner, 'post');
  await purgeUnattachedUploads(backend.services);
  const remainingKeys = (await backend.readCollection('media')).map((media) => media.id);
  expect(new Set(remainingKeys)).toEqual(new Set([key, recentKey]));
});
