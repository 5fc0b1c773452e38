import { beforeEach, describe, expect, it } from 'vitest';
import { ANONYMOUS_CALLER, createAccount } from '@lichthof/dev/seed/actors';
import { getSignInToken } from '@lichthof/dev/seed/signInMail';
import { requestSignup } from '@lichthof/functions/accounts/requestSignup';
import { verifyLink } from '@lichthof/functions/accounts/verifyLink';
import { refreshEmbeddedProfiles } from '@lichthof/functions/content/refreshEmbeddedProfiles';
import { createThreeMemberBackend, MEMBER_LOGIN, type ThreeMemberBackend } from '@test/backend/threeMemberBackend';
import { cloneDocument } from '@test/backend/bulkWrites';
import { seedEveryFeature } from '@test/backend/seedEveryFeature';
import { findStoredTexts, readAllFiles } from '@test/backend/storedData';
import { runWithTriggers } from '@test/backend/triggers';
import { runBeforeNextCommit, runUntilCrash } from '@test/backend/writeFaults';
import { deleteAccount, eraseMemberData, FINAL_PASS_DELAY_MS, finishAccountDeletions } from './deleteAccount';

const PERSONAL_TEXTS = [...MEMBER_LOGIN.displayName.split(' '), MEMBER_LOGIN.email, MEMBER_LOGIN.program];
let backend: ThreeMemberBackend;

beforeEach(async () => {
  backend = await createThreeMemberBackend();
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

  it('is erased completely although one run after another crashes', async () => {
    const { services, member, other } = backend;
    const conversationId = [member.userId, other.userId].sort().join('_');
    await requestDeletion();
    await runWithTriggers(services, async () => {
      // Each run repeats a few commits of the earlier ones, so it needs a higher limit to get further.
      let commitCount = 0;
      while (await runUntilCrash(services.firestore, commitCount, () => eraseMemberData(services, member.userId)))
        commitCount += 1;
      expect(commitCount).toBeGreaterThan(3);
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

it.each([
  ['post', async () => `posts/${await backend.createPost(backend.member)}`],
  ['profile', async () => `profiles/${backend.member.userId}`],
])('removes in the final pass a %s that a request in flight wrote after the trigger', async (_name, createDocument) => {
  const documentPath = await createDocument();
  const fields = await backend.readDocument(documentPath);
  await backend.deleteMember();
  await backend.services.firestore.doc(documentPath).set(fields!);

  await runFinalPass();

  expect(await backend.readDocument(documentPath)).toBeUndefined();
});

it('keeps the name out of a message although the deletion overtakes a profile refresh', async () => {
  const { services, member, other, runOperation, createGroup, sendMessage } = backend;
  await sendMessage(member, await createGroup(other, [member]));
  await runOperation(member, 'updateProfile', { displayName: MEMBER_LOGIN.displayName, program: 'Physik' });
  runBeforeNextCommit(services.firestore, () => backend.deleteMember());

  await refreshEmbeddedProfiles(services, member.userId);

  expect(await findPersonalData()).toEqual([]);
});

it("keeps an auction's title out of the notifications of its bidders after a crash", async () => {
  const { services, member, other, createAuction, placeBid } = backend;
  await placeBid(other, await createAuction(member, MEMBER_LOGIN.displayName), 1000);
  await requestDeletion();
  await runUntilCrash(services.firestore, 1, () => eraseMemberData(services, member.userId));

  await runFinalPass();

  expect(await backend.readCollection('notifications')).toMatchObject([{ type: 'auctionWithdrawn', title: null }]);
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
