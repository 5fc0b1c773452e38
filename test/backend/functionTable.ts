import { randomUUID } from 'node:crypto';
import type { ThreeMemberBackend } from './threeMemberBackend';
import {
  createComment,
  createDuePoll,
  createInstitutionPoll,
  createListingFields,
  createReceivedApplication,
  getPollFields,
  openCase,
  POST_FIELDS,
  PROJECT_FIELDS,
  requestSignInMail,
} from './requestBuilders';
import { createJpeg } from './testBackend';

export type Attempt = 'signedOut' | 'suspended' | 'nonOwner' | 'wrongType' | 'extraField' | 'oversized';

/** One valid call. `backend.member` makes it, or with `isForModerator` the moderator `backend.third`. */
export interface FunctionRow {
  name: string;
  isForModerator?: boolean;
  /** The path of an HTTP request after the function's name. Its `body` field is the body, and the others are its query. */
  path?: string;
  /** The attempts that succeed by design. */
  allows?: Attempt[];
  /** The answer to a non-owner, if it is not `permission-denied`. With `ok`, the call does nothing. */
  nonOwnerOutcome?: 'notFound' | 'ok';
  /** Creates items that no other row uses, so that the rows do not affect each other. */
  createRequest: (backend: ThreeMemberBackend) => Promise<object> | object;
}

const ANY_MEMBER: Attempt[] = ['nonOwner'];
const ANY_ACCOUNT: Attempt[] = [...ANY_MEMBER, 'suspended'];
const ANYONE: Attempt[] = [...ANY_ACCOUNT, 'signedOut'];
// For HTTP functions that need no query parameter. Every HTTP function ignores those that it does not read.
const ANY_QUERY: Attempt[] = ['wrongType', 'extraField', 'oversized'];

function createDeletionRow(
  targetType: string,
  createTarget: (backend: ThreeMemberBackend) => Promise<string>,
): FunctionRow {
  return {
    name: 'deleteContent',
    createRequest: async (backend) => ({ targetType, targetId: await createTarget(backend) }),
  };
}

const ACCOUNT_ROWS: FunctionRow[] = [
  { name: 'requestSignup', allows: ANYONE, createRequest: () => ({ email: 'new@tum.de', locale: 'en' }) },
  {
    name: 'verifyLink',
    allows: ANYONE,
    createRequest: async (backend) => ({ token: (await requestSignInMail(backend)).token }),
  },
  {
    name: 'verifyLink',
    allows: ANYONE,
    createRequest: (backend) => requestSignInMail(backend).then(({ email, code }) => ({ email, code })),
  },
  {
    name: 'updateProfile',
    createRequest: async ({ member, uploadPhoto }) => ({
      displayName: 'Mira',
      program: 'Physik',
      semester: 3,
      avatarKey: await uploadPhoto(member, 'avatar'),
    }),
  },
  { name: 'registerPushToken', allows: ANY_MEMBER, createRequest: () => ({ platform: 'ios', token: 'tablet' }) },
  {
    name: 'signOut',
    allows: ['suspended'],
    nonOwnerOutcome: 'ok',
    async createRequest({ member, runOperation }) {
      await runOperation(member, 'registerPushToken', { platform: 'ios', token: 'phone' });
      return { pushToken: 'phone' };
    },
  },
  { name: 'getServerTime', allows: ANY_MEMBER, createRequest: () => ({}) },
  {
    name: 'reportCrash',
    allows: ANYONE,
    createRequest: () => ({ errorName: 'TypeError', frames: ['render:1:2'], platform: 'ios', appVersion: '1.0.0' }),
  },
  {
    name: 'publicSite',
    path: '/sign-in',
    allows: [...ANYONE, ...ANY_QUERY],
    createRequest: () => ({ lang: 'en', token: 'token' }),
  },
  { name: 'exportAccountData', path: '', allows: [...ANY_ACCOUNT, ...ANY_QUERY], createRequest: () => ({}) },
];

const MEDIA_ROWS: FunctionRow[] = [
  {
    name: 'uploadMedia',
    path: '',
    allows: [...ANY_MEMBER, 'extraField'],
    createRequest: async () => ({ kind: 'post', body: await createJpeg() }),
  },
  {
    name: 'getMedia',
    path: '',
    allows: ['extraField'],
    createRequest: async ({ member, uploadPhoto }) => ({ key: await uploadPhoto(member, 'chat'), size: 'thumbnail' }),
  },
  {
    name: 'deleteMedia',
    createRequest: async ({ member, uploadPhoto }) => ({ key: await uploadPhoto(member, 'post') }),
  },
];

const FEED_ROWS: FunctionRow[] = [
  {
    name: 'createPost',
    createRequest: async ({ member, uploadPhoto }) => ({
      ...POST_FIELDS,
      id: randomUUID(),
      attachmentKeys: [await uploadPhoto(member, 'post')],
    }),
  },
  {
    name: 'updatePost',
    createRequest: async ({ member, createPost }) => ({
      ...POST_FIELDS,
      postId: await createPost(member),
      attachmentKeys: [],
    }),
  },
  {
    name: 'createComment',
    allows: ANY_MEMBER,
    createRequest: async ({ other, createPost }) => ({
      id: randomUUID(),
      postId: await createPost(other),
      body: 'Text',
    }),
  },
  {
    name: 'updateComment',
    createRequest: async (backend) => ({ commentId: (await createComment(backend)).commentId, body: 'Neu' }),
  },
  { name: 'markCommentHelpful', createRequest: createComment },
  createDeletionRow('post', ({ member, createPost }) => createPost(member)),
  createDeletionRow('comment', async (backend) => (await createComment(backend)).commentId),
];

const CHAT_ROWS: FunctionRow[] = [
  {
    name: 'openDirectConversation',
    allows: ANY_MEMBER,
    createRequest: async ({ other, createProject }) => ({
      userId: other.userId,
      contextRef: { type: 'project', id: await createProject(other) },
    }),
  },
  {
    name: 'createGroup',
    allows: ANY_MEMBER,
    createRequest: ({ other }) => ({ id: randomUUID(), name: 'Gruppe', memberIds: [other.userId] }),
  },
  {
    name: 'updateGroup',
    createRequest: async ({ member, other, third, createGroup }) => ({
      conversationId: await createGroup(member, [other]),
      name: 'Neu',
      addedMemberIds: [third.userId],
      removedMemberId: other.userId,
    }),
  },
  {
    name: 'leaveGroup',
    nonOwnerOutcome: 'ok',
    createRequest: async ({ member, other, createGroup }) => ({ conversationId: await createGroup(member, [other]) }),
  },
  {
    name: 'sendMessage',
    createRequest: async ({ member, third, openChat }) => ({
      id: randomUUID(),
      conversationId: await openChat(member, third),
      text: 'Hallo',
    }),
  },
  createDeletionRow('message', async ({ member, other, createGroup, sendMessage }) =>
    sendMessage(member, await createGroup(member, [other])),
  ),
];

const MARKET_ROWS: FunctionRow[] = [
  {
    name: 'createListing',
    createRequest: async (backend) => ({
      ...(await createListingFields(backend)),
      mode: 'auction',
      startCents: 100,
      incrementCents: 100,
      endsAtMs: backend.getDeadlineMs(),
    }),
  },
  {
    name: 'updateListing',
    createRequest: async (backend) => ({
      ...(await createListingFields(backend, await backend.createAuction(backend.member))),
      mode: 'fixed',
      priceCents: 100,
      isNegotiable: true,
    }),
  },
  {
    name: 'relistListing',
    async createRequest(backend) {
      const listingId = await backend.createAuction(backend.member);
      await backend.runOperation(backend.member, 'changeListingState', { listingId, action: 'withdraw' });
      return { ...(await createListingFields(backend, listingId)), mode: 'swap', wants: 'Lampe' };
    },
  },
  {
    name: 'changeListingState',
    createRequest: async ({ member, createAuction }) => ({
      listingId: await createAuction(member),
      action: 'withdraw',
    }),
  },
  {
    name: 'placeBid',
    allows: ANY_MEMBER,
    createRequest: async ({ other, createAuction }) => ({
      id: randomUUID(),
      listingId: await createAuction(other),
      amountCents: 1000,
    }),
  },
  {
    name: 'closeAuction',
    allows: ANY_MEMBER,
    async createRequest({ services, member, createAuction }) {
      const listingId = await createAuction(member);
      await services.firestore.doc(`listings/${listingId}`).update({ endsAt: new Date(0) });
      return { listingId };
    },
  },
  createDeletionRow('listing', ({ member, createAuction }) => createAuction(member)),
  {
    name: 'saveSearch',
    allows: ANY_MEMBER,
    createRequest: () => ({ query: 'Lampe', filter: { institutionId: 'tum', category: 'furniture', mode: 'fixed' } }),
  },
  {
    name: 'searchContent',
    allows: ANY_MEMBER,
    createRequest: () => ({ query: 'Lampe', type: 'listing', filter: { city: 'München' }, cursor: '1' }),
  },
];

const PROJECT_ROWS: FunctionRow[] = [
  { name: 'createProject', allows: ANY_MEMBER, createRequest: () => ({ ...PROJECT_FIELDS, id: randomUUID() }) },
  {
    name: 'updateProject',
    createRequest: async ({ member, createProject }) => ({ ...PROJECT_FIELDS, projectId: await createProject(member) }),
  },
  {
    name: 'setProjectStatus',
    createRequest: async ({ member, createProject }) => ({ projectId: await createProject(member), status: 'closed' }),
  },
  {
    name: 'applyToProject',
    allows: ANY_MEMBER,
    createRequest: async ({ other, createProject }) => ({
      projectId: await createProject(other),
      pitch: 'Ich bringe viel Erfahrung mit.',
    }),
  },
  { name: 'acceptApplication', createRequest: createReceivedApplication },
  { name: 'declineApplication', createRequest: createReceivedApplication },
  {
    name: 'withdrawApplication',
    createRequest: async ({ member, other, createProject, applyToProject }) => ({
      applicationId: await applyToProject(member, await createProject(other)),
    }),
  },
  createDeletionRow('project', ({ member, createProject }) => createProject(member)),
];

const POLL_ROWS: FunctionRow[] = [
  {
    name: 'createPoll',
    allows: ANY_MEMBER,
    createRequest: (backend) => ({
      ...getPollFields(backend),
      id: randomUUID(),
      multi: false,
      anonymous: true,
      visibility: 'all',
    }),
  },
  {
    name: 'updatePoll',
    createRequest: async (backend) => ({ ...getPollFields(backend), pollId: await backend.createPoll(backend.member) }),
  },
  {
    name: 'castVote',
    nonOwnerOutcome: 'notFound',
    createRequest: async (backend) => ({ pollId: await createInstitutionPoll(backend), optionIds: ['a'], version: 1 }),
  },
  {
    name: 'closePoll',
    nonOwnerOutcome: 'notFound',
    createRequest: async (backend) => ({ pollId: await createDuePoll(backend) }),
  },
  createDeletionRow('poll', ({ member, createPoll }) => createPoll(member)),
];

const MODERATION_ROWS: FunctionRow[] = [
  {
    name: 'createReport',
    nonOwnerOutcome: 'notFound',
    createRequest: async ({ member, other, createGroup }) => ({
      id: randomUUID(),
      targetType: 'conversation',
      targetId: await createGroup(other, [member]),
      reason: 'spam',
      details: 'Text',
    }),
  },
  {
    name: 'resolveReport',
    isForModerator: true,
    createRequest: async (backend) => ({
      reportId: await openCase(backend),
      action: 'hide',
      explanation: 'Spam',
      alsoHide: false,
    }),
  },
  {
    name: 'revertMeasure',
    isForModerator: true,
    async createRequest(backend) {
      const caseId = await openCase(backend);
      await backend.runOperation(backend.third, 'resolveReport', {
        reportId: caseId,
        action: 'hide',
        explanation: 'Spam',
      });
      return { caseId, measure: 'hide' };
    },
  },
];

export const FUNCTION_TABLE: FunctionRow[] = [
  ...ACCOUNT_ROWS,
  ...MEDIA_ROWS,
  ...FEED_ROWS,
  ...CHAT_ROWS,
  ...MARKET_ROWS,
  ...PROJECT_ROWS,
  ...POLL_ROWS,
  ...MODERATION_ROWS,
  // It is last, because it ends the caller's access.
  { name: 'deleteAccount', allows: ANY_ACCOUNT, createRequest: () => ({}) },
];
