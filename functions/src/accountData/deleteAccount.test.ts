import { beforeEach, describe, expect, it, vi } from 'vitest';
import { ANONYMOUS_CALLER, createAccount } from '@lichthof/dev/seed/actors';
import { getSignInToken } from '@lichthof/dev/seed/signInMail';
import { requestSignup } from '@lichthof/functions/accounts/requestSignup';
import { verifyLink } from '@lichthof/functions/accounts/verifyLink';
import {
  cloneDocument,
  createAccountDataBackend,
  MEMBER_LOGIN,
  seedEveryFeature,
  type AccountDataBackend,
} from '@test/backend/accountDataBackend';
import { findStoredTexts, readAllFiles, runWithTriggers } from '@test/backend/storedData';
import { deleteAccount, eraseMemberData, FINAL_PASS_DELAY_MS, finishAccountDeletions } from './deleteAccount';

const PERSONAL_TEXTS = [...MEMBER_LOGIN.displayName.split(' '), MEMBER_LOGIN.email, MEMBER_LOGIN.program];
let backend: AccountDataBackend;

beforeEach(async () => {
  backend = await createAccountDataBackend();
});

const requestDeletion = () => deleteAccount(backend.services, backend.member, {});
const findPersonalData = () => findStoredTexts(backend.services, PERSONAL_TEXTS);

function runFinalPass() {
  backend.advanceTime(FINAL_PASS_DELAY_MS);
  return finishAccountDeletions(backend.services);
}

describe('the request', () => {
  it('ends access before the trigger has run', async () => {
    await requestDeletion();
    await expect(backend.createPost(backend.member)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('changes nothing when it is repeated', async () => {
    await requestDeletion();
    const deletions = await backend.readCollection('accountDeletions');
    backend.advanceTime(1000);

    expect(await requestDeletion()).toEqual({ status: 'ok' });
    expect(await backend.readCollection('accountDeletions')).toEqual(deletions);
  });

  it('refuses the id of another member', async () => {
    const request = deleteAccount(backend.services, backend.member, { userId: backend.other.userId });
    await expect(request).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('the address', () => {
  it('registers a new account that the remaining steps leave alone', async () => {
    await requestDeletion();
    const { userId } = await createAccount(backend.services, MEMBER_LOGIN.email);
    await runFinalPass();

    expect(userId).not.toBe(backend.member.userId);
    expect(await backend.readDocument(`users/${userId}`)).toMatchObject({ status: 'active', displayName: '' });
  });

  it('cannot register again after a suspension', async () => {
    await backend.suspendMember();
    await requestDeletion();
    await runFinalPass();

    await requestSignup(backend.services, ANONYMOUS_CALLER, { email: MEMBER_LOGIN.email, locale: 'de' });
    const token = getSignInToken(backend.sentMails.at(-1)!.text);

    expect(await verifyLink(backend.services, ANONYMOUS_CALLER, { token })).toEqual({ status: 'addressSuspended' });
    expect(await findPersonalData()).toEqual([]);
  });
});

describe('an account that used every feature', () => {
  beforeEach(() => seedEveryFeature(backend));

  it('leaves its name and address in no collection and no file', async () => {
    expect(await findPersonalData()).toEqual(
      expect.arrayContaining([expect.stringMatching(/^original\//), `users/${backend.member.userId}`]),
    );

    await runWithTriggers(backend.services, requestDeletion);

    expect(await findPersonalData()).toEqual([]);
  });

  it('leaves its name only in the evidence of a report', async () => {
    const post = (await backend.readCollection('posts')).find(({ authorId }) => authorId === backend.member.userId)!;
    const reportId = await backend.createItem(backend.other, 'createReport', {
      targetType: 'post',
      targetId: post.id,
      reason: 'harassment',
    });
    const [{ key }] = (await backend.readDocument(`reports/${reportId}`))!.evidence.files;

    await runWithTriggers(backend.services, requestDeletion);

    expect((await findPersonalData()).sort()).toEqual([
      `media/${key}`,
      `moderationCases/${reportId}`,
      `original/${key}`,
      `reports/${reportId}`,
    ]);
  });

  it('leaves only the files of other members', async () => {
    const otherKeys = (await backend.readCollection('media'))
      .filter(({ ownerId }) => ownerId === backend.other.userId)
      .map(({ id }) => id);

    await runWithTriggers(backend.services, requestDeletion);

    expect([...readAllFiles(backend.services).keys()].sort()).toEqual(
      otherKeys.flatMap((key) => [`original/${key}`, `thumbnail/${key}`]),
    );
  });

  it('is completed by the job after a crash', async () => {
    const { services, member, other } = backend;
    const conversationId = [member.userId, other.userId].sort().join('_');
    await requestDeletion();
    await runWithTriggers(services, async () => {
      vi.spyOn(services.firestore, 'batch').mockImplementationOnce(() => {
        throw new Error('Simulated crash');
      });
      await expect(eraseMemberData(services, member.userId)).rejects.toThrow('Simulated crash');
    });

    await runWithTriggers(services, runFinalPass);

    expect(await findPersonalData()).toEqual([]);
    // The id of a direct chat consists of the two user ids, and a report keeps the id of its reporter.
    const chatPaths = await findStoredTexts(services, [conversationId]);
    const idPaths = await findStoredTexts(services, [member.userId]);
    expect(idPaths.filter((path) => !chatPaths.includes(path) && !/^(reports|reportedTargets)\//.test(path))).toEqual(
      [],
    );
  });
});

it('deletes the Auth record', async () => {
  const { auth } = backend.services;
  await auth.createUser({ uid: backend.member.userId });
  await backend.deleteMember();
  await expect(auth.getUser(backend.member.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('deletes the settings', async () => {
  await backend.services.firestore.doc(`settings/${backend.member.userId}`).set({ locale: 'en' });
  await backend.deleteMember();
  expect(await backend.readCollection('settings')).toEqual([]);
});

it('removes in the final pass what a request in flight wrote after the trigger', async () => {
  const postPath = `posts/${await backend.createPost(backend.member)}`;
  const post = await backend.readDocument(postPath);
  await backend.deleteMember();
  await backend.services.firestore.doc(postPath).set(post!);

  await runFinalPass();

  expect(await backend.readCollection('posts')).toEqual([]);
});

it('copes with 10,000 documents', { timeout: 180_000 }, async () => {
  const { member, other } = backend;
  const messageId = await backend.sendMessage(member, await backend.openChat(member, other));
  const listingId = await backend.createAuction(other);
  const bidId = await backend.placeBid(member, listingId, 1000);
  await cloneDocument(backend, `messages/${messageId}`, 4900);
  await cloneDocument(backend, `bids/${bidId}`, 4890);
  await cloneDocument(backend, `posts/${await backend.createPost(member)}`, 210);

  await backend.deleteMember();

  const remaining = await Promise.all(['messages', 'bids', 'posts'].map(backend.readCollection));
  expect(remaining.map((documents) => documents.length)).toEqual([4901, 0, 0]);
  expect(JSON.stringify(remaining)).not.toContain(MEMBER_LOGIN.displayName);
});
