import { beforeEach, expect, it } from 'vitest';
import {
  createThreeMemberBackend,
  MEMBER_LOGIN,
  OTHER_LOGIN,
  type ThreeMemberBackend,
} from '@test/backend/threeMemberBackend';
import { cloneDocument } from '@test/backend/bulkWrites';
import { OTHER_PRIVATE_TEXT, seedEveryFeature } from '@test/backend/seedEveryFeature';

let backend: ThreeMemberBackend;

beforeEach(async () => {
  backend = await createThreeMemberBackend();
});

const readExport = async () => JSON.parse(await backend.exportMember());

it('holds the account, with times in ISO 8601', async () => {
  expect((await readExport()).account).toMatchObject([{ ...MEMBER_LOGIN, createdAt: '2027-01-15T12:00:00.000Z' }]);
});

it('fills every section for a member who used every feature', async () => {
  await seedEveryFeature(backend);
  await backend.createItem(backend.member, 'createReport', {
    targetType: 'user',
    targetId: backend.other.userId,
    reason: 'spam',
  });
  const sections = Object.entries<unknown[]>(await readExport());
  expect(sections.filter(([, records]) => records.length === 0)).toEqual([]);
});

it('holds no name, address or private text of another member', async () => {
  await seedEveryFeature(backend);
  const fileText = await backend.exportMember();
  const foreignTexts = [...Object.values(OTHER_LOGIN), OTHER_PRIVATE_TEXT];
  expect(foreignTexts.filter((text) => fileText.includes(text))).toEqual([]);
});

it('does not reveal who blocks the member', async () => {
  await backend.storeBlock(backend.other, backend.member);
  expect(await backend.exportMember()).not.toContain(backend.other.userId);
});

it('holds every message of an account that spans several pages', async () => {
  const messageId = await backend.sendMessage(backend.member, await backend.openChat(backend.member, backend.other));
  await cloneDocument(backend, `messages/${messageId}`, 999);
  expect((await readExport()).messages).toHaveLength(1000);
});
