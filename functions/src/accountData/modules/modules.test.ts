import { beforeEach, describe, expect, it } from 'vitest';
import { FORMER_MEMBER } from '@lichthof/domain/accountData/formerMember';
import { DAY_MS } from '@lichthof/domain/core/time';
import type { ClosedPoll } from '@lichthof/domain/polls/polls';
import { getCanonicalResult } from '@lichthof/domain/polls/results';
import { hashSha256 } from '@lichthof/functions/core/hashing';
import { getPollRef } from '@lichthof/functions/polls/references';
import { createThreeMemberBackend, type ThreeMemberBackend } from '@test/backend/threeMemberBackend';

let backend: ThreeMemberBackend;

beforeEach(async () => {
  backend = await createThreeMemberBackend();
});

describe('feed', () => {
  it('takes a deleted comment out of the count and the helpful mark', async () => {
    const postId = await backend.createPost(backend.other);
    const commentId = await backend.createItem(backend.member, 'createComment', { postId, body: 'So geht es.' });
    await backend.runOperation(backend.other, 'markCommentHelpful', { postId, commentId });
    await backend.deleteMember();
    expect(await backend.readDocument(`posts/${postId}`)).toMatchObject({ commentCount: 0, helpfulCommentId: null });
  });
});

describe('market', () => {
  async function closeAuction(listingId: string) {
    backend.advanceTime(DAY_MS);
    await backend.runOperation(backend.third, 'closeAuction', { listingId });
  }

  it('ends an open auction without a winner and tells its bidders', async () => {
    await backend.placeBid(backend.other, await backend.createAuction(backend.member), 1000);
    await backend.deleteMember();
    expect(await backend.readCollection('listings')).toEqual([]);
    expect(await backend.readCollection('notifications')).toMatchObject([
      { userId: backend.other.userId, type: 'auctionWithdrawn' },
    ]);
  });

  it('returns a running auction to the highest remaining bid', async () => {
    const listingId = await backend.createAuction(backend.other);
    await backend.placeBid(backend.third, listingId, 1200);
    await backend.placeBid(backend.member, listingId, 9000);
    await backend.deleteMember();
    const { userId } = backend.third;
    expect(await backend.readDocument(`listings/${listingId}`)).toMatchObject({
      highBidderId: userId,
      highBidCents: 1200,
      sortCents: 1200,
      bidCount: 1,
      bidderIds: [userId],
    });
  });

  it('returns an auction without other bids to its start price', async () => {
    const listingId = await backend.createAuction(backend.other);
    await backend.placeBid(backend.member, listingId, 9000);
    await backend.deleteMember();
    expect(await backend.readDocument(`listings/${listingId}`)).toMatchObject({
      highBidCents: null,
      sortCents: 1000,
      bidCount: 0,
    });
  });

  it('gives an auction that the member had won to nobody else', async () => {
    const listingId = await backend.createAuction(backend.other);
    await backend.placeBid(backend.third, listingId, 1200);
    await backend.placeBid(backend.member, listingId, 9000);
    await closeAuction(listingId);
    await backend.deleteMember();
    expect(await backend.readDocument(`listings/${listingId}`)).toMatchObject({
      state: 'ended',
      winnerId: null,
      highBidderId: null,
    });
  });
});

describe('projects', () => {
  it('takes a pending application out of the count', async () => {
    const projectId = await backend.createProject(backend.other);
    await backend.applyToProject(backend.member, projectId);
    await backend.deleteMember();
    expect(await backend.readDocument(`projects/${projectId}`)).toMatchObject({ pendingCount: 0, openRoles: 2 });
  });

  it('does not subtract a hidden application from the count twice', async () => {
    const projectId = await backend.createProject(backend.other);
    const applicationId = await backend.applyToProject(backend.member, projectId);
    const reportId = await backend.createItem(backend.other, 'createReport', {
      targetType: 'application',
      targetId: applicationId,
      reason: 'spam',
    });
    await backend.services.firestore.doc(`users/${backend.third.userId}`).update({ role: 'moderator' });
    await backend.runOperation(backend.third, 'resolveReport', { reportId, action: 'hide', explanation: 'Spam' });
    await backend.deleteMember();
    expect(await backend.readDocument(`projects/${projectId}`)).toMatchObject({ pendingCount: 0 });
  });

  it('takes an accepted member out of the team and keeps the number of open roles', async () => {
    const projectId = await backend.createProject(backend.other);
    await backend.runOperation(backend.other, 'acceptApplication', {
      applicationId: await backend.applyToProject(backend.member, projectId),
    });
    await backend.deleteMember();
    expect(await backend.readDocument(`projects/${projectId}`)).toMatchObject({ acceptedCount: 0, openRoles: 1 });
  });
});

describe('polls', () => {
  async function closePoll(pollId: string) {
    backend.advanceTime(DAY_MS);
    await backend.runOperation(backend.other, 'closePoll', { pollId });
  }

  it('keeps a closed poll without its author and with a valid hash', async () => {
    const pollId = await backend.createPoll(backend.member);
    await backend.runOperation(backend.member, 'castVote', { pollId, optionIds: ['a'] });
    await closePoll(pollId);
    await backend.deleteMember();
    const poll = (await getPollRef(backend.services.firestore, pollId).get()).data() as ClosedPoll;
    expect(poll).toMatchObject({
      creator: null,
      pdfKey: null,
      totalVotes: 1,
      resultHash: hashSha256(getCanonicalResult(poll)),
    });
  });

  it('still counts the vote in a poll that closes later', async () => {
    const pollId = await backend.createPoll(backend.member);
    await backend.runOperation(backend.member, 'castVote', { pollId, optionIds: ['a'] });
    await backend.deleteMember();
    await closePoll(pollId);
    expect(await backend.readDocument(`polls/${pollId}`)).toMatchObject({ counts: { a: 1, b: 0 }, totalVotes: 1 });
  });
});

describe('chat', () => {
  const openChat = () => backend.openChat(backend.member, backend.other);

  it('keeps the text of a message without its sender', async () => {
    const messageId = await backend.sendMessage(backend.member, await openChat(), { text: 'Bis morgen' });
    await backend.deleteMember();
    expect(await backend.readDocument(`messages/${messageId}`)).toMatchObject({
      text: 'Bis morgen',
      senderId: FORMER_MEMBER.id,
      sender: FORMER_MEMBER,
    });
  });

  it('turns a photo without a caption into a deleted message', async () => {
    const imageKey = await backend.uploadPhoto(backend.member, 'chat');
    const messageId = await backend.sendMessage(backend.member, await openChat(), { imageKey });
    await backend.deleteMember();
    expect(await backend.readDocument(`messages/${messageId}`)).toMatchObject({ imageKey: null, isDeleted: true });
  });

  it('refuses a message to the deleted member', async () => {
    const conversationId = await openChat();
    await backend.deleteMember();
    await expect(backend.sendMessage(backend.other, conversationId)).rejects.toThrow('notFound');
  });

  it('keeps a direct chat out of the list of a member who had blocked it', async () => {
    const conversationId = await openChat();
    await backend.sendMessage(backend.member, conversationId);
    await backend.storeBlock(backend.other, backend.member);
    await backend.deleteMember();
    expect(await backend.readDocument(`conversations/${conversationId}`)).toMatchObject({ lastMessageAt: null });
  });

  it('deletes a direct chat with its second account', async () => {
    await openChat();
    await backend.deleteMember();
    await backend.deleteMember(backend.other);
    expect(await backend.readCollection('conversations')).toEqual([]);
  });

  it('makes the longest-standing member the admin of a group', async () => {
    const groupId = await backend.createGroup(backend.member, [backend.third, backend.other]);
    await backend.deleteMember();
    expect(await backend.readDocument(`conversations/${groupId}`)).toMatchObject({
      adminId: backend.third.userId,
      memberIds: [backend.third.userId, backend.other.userId],
    });
  });
});
