import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { getBlockId } from '@lichthof/domain/core/ids';
import { DAY_MS } from '@lichthof/domain/core/time';
import { getSavedListingPath } from '@lichthof/domain/saved/savedListings';
import { createMember, requireOk, uploadBytes, type Actor } from '@lichthof/dev/seed/actors';
import { deleteAccount, eraseMemberData } from '@lichthof/functions/accountData/deleteAccount';
import { serializeAccountData } from '@lichthof/functions/accountData/exportAccountData';
import { authorizeUser } from '@lichthof/functions/core/access';
import { FEATURES } from '@lichthof/functions/features';
import { runWithTriggers } from './storedData';
import { createTestBackend } from './testBackend';

export const MEMBER_LOGIN = {
  displayName: 'Wilhelmine Quastenberg',
  email: 'w.quastenberg@tum.de',
  program: 'Papyrologie',
};
export const OTHER_LOGIN = { displayName: 'Elif Yilmaz', email: 'elif.yilmaz@tum.de', program: 'Informatik' };
export const OTHER_PRIVATE_TEXT = 'Only for the eyes of the recipient';

const OPERATIONS = Object.fromEntries(FEATURES.flatMap(({ operations = {} }) => Object.entries(operations)));
const POLL_OPTIONS = [
  { id: 'a', label: 'Montag' },
  { id: 'b', label: 'Freitag' },
];

export type AccountDataBackend = Awaited<ReturnType<typeof createAccountDataBackend>>;

/** Returns a test backend with the `member` whose data is exported or deleted, and two other members. */
export async function createAccountDataBackend() {
  const backend = await createTestBackend();
  const { services } = backend;
  // The dev stand-in records pushes in Firestore, where the scan would take them for stored data.
  services.pushSender = { send: async () => 'sent' };
  const [member, other, third] = await Promise.all([
    createMember(services, MEMBER_LOGIN),
    createMember(services, OTHER_LOGIN),
    backend.createMember('Paul Neumann'),
  ]);
  const getDeadlineMs = () => services.clock.getTimeMs() + DAY_MS;
  const call = (actor: Actor, name: string, request: object): Promise<Record<string, unknown>> =>
    requireOk(OPERATIONS[name]!(services, actor, request)).then((result) => ({ ...result }));

  /** Calls an operation that takes a new id, and returns that id. */
  async function createItem(actor: Actor, name: string, request: object) {
    const id = randomUUID();
    await call(actor, name, { id, ...request });
    return id;
  }

  return {
    ...backend,
    member,
    other,
    third,
    call,
    createItem,
    createPost: (actor: Actor, fields = {}) =>
      createItem(actor, 'createPost', {
        type: 'question',
        title: 'Frage',
        body: '',
        tags: [],
        attachmentKeys: [],
        ...fields,
      }),
    createAuction: async (actor: Actor, title = 'Lampe') =>
      createItem(actor, 'createListing', {
        title,
        description: '',
        category: 'furniture',
        condition: 'good',
        photoKeys: [await backend.uploadPhoto(actor, 'listing')],
        mode: 'auction',
        startCents: 1000,
        incrementCents: 100,
        endsAtMs: getDeadlineMs(),
      }),
    placeBid: (actor: Actor, listingId: string, amountCents: number) =>
      createItem(actor, 'placeBid', { listingId, amountCents }),
    createProject: (actor: Actor, title = 'Solarauto') =>
      createItem(actor, 'createProject', { title, description: 'Wir bauen.', skills: ['CAD'], openRoles: 2 }),
    applyToProject: async (actor: Actor, projectId: string, pitch = 'Ich bringe viel Erfahrung mit.') =>
      String((await call(actor, 'applyToProject', { projectId, pitch })).applicationId),
    createPoll: (actor: Actor) =>
      createItem(actor, 'createPoll', {
        question: 'Wann?',
        options: POLL_OPTIONS,
        multi: false,
        anonymous: false,
        visibility: 'all',
        closesAtMs: getDeadlineMs(),
      }),
    openChat: async (actor: Actor, { userId }: Actor) =>
      String((await call(actor, 'openDirectConversation', { userId })).conversationId),
    createGroup: (actor: Actor, members: Actor[]) =>
      createItem(actor, 'createGroup', { name: 'Lerngruppe', memberIds: members.map(({ userId }) => userId) }),
    sendMessage: (actor: Actor, conversationId: string, content: object = { text: 'Hallo' }) =>
      createItem(actor, 'sendMessage', { conversationId, ...content }),
    storeBlock: ({ userId }: Actor, blocked: Actor) =>
      services.firestore.doc(`blocks/${getBlockId(userId, blocked.userId)}`).set({ userId, blockedId: blocked.userId }),
    suspendMember: () => services.firestore.doc(`users/${member.userId}`).update({ status: 'suspended' }),
    /** Requests the deletion and runs its own trigger, but no trigger of another feature. */
    async deleteMember(actor = member) {
      await requireOk(deleteAccount(services, actor, {}));
      await eraseMemberData(services, actor.userId);
    },
    exportMember: async () =>
      text(serializeAccountData(services, await authorizeUser(services, member.userId, 'account'))),
  };
}

async function seedFeed({ services, member, other, call, createItem, createPost, uploadPhoto }: AccountDataBackend) {
  const { displayName, email, program } = MEMBER_LOGIN;
  await call(member, 'updateProfile', { displayName, program, avatarKey: await uploadPhoto(member, 'avatar') });
  const pdfBytes = Buffer.from(`%PDF-1.4\n% ${displayName}, ${email}\n%%EOF\n`);
  const pdfKey = await uploadBytes(services, member, 'post', pdfBytes, `${displayName}.pdf`);
  await uploadBytes(services, member, 'post', pdfBytes, 'unattached.pdf');
  const postId = await createPost(member, { title: `Thesis by ${displayName}`, attachmentKeys: [pdfKey] });
  const commentId = await createItem(other, 'createComment', { postId, body: 'Gut' });
  await call(member, 'markCommentHelpful', { postId, commentId });
  await createItem(member, 'createComment', { postId: await createPost(other), body: `Write to ${email}` });
}

async function seedMarket({ services, member, other, call, createAuction, placeBid }: AccountDataBackend) {
  await placeBid(other, await createAuction(member, `Lamp of ${MEMBER_LOGIN.displayName}`), 1000);
  const { userId } = member;
  const listingId = await createAuction(other);
  await placeBid(member, listingId, 1000);
  await services.firestore.doc(getSavedListingPath(userId, listingId)).set({ userId, listingId, savedAt: new Date() });
  await call(member, 'saveSearch', { query: MEMBER_LOGIN.displayName, filter: {} });
}

async function seedProjects({ member, other, call, createProject, applyToProject }: AccountDataBackend) {
  const applicationId = await applyToProject(other, await createProject(member), OTHER_PRIVATE_TEXT);
  await call(member, 'acceptApplication', { applicationId });
  await applyToProject(member, await createProject(other), `I am ${MEMBER_LOGIN.displayName}.`);
}

async function seedPolls({ member, other, call, createPoll }: AccountDataBackend) {
  await call(other, 'castVote', { pollId: await createPoll(member), optionIds: ['a'] });
  await call(member, 'castVote', { pollId: await createPoll(other), optionIds: ['b'] });
}

async function seedChats({
  services,
  member,
  other,
  call,
  openChat,
  createGroup,
  sendMessage,
  uploadPhoto,
}: AccountDataBackend) {
  const conversationId = await openChat(member, other);
  await sendMessage(other, conversationId, { text: OTHER_PRIVATE_TEXT });
  await sendMessage(member, conversationId, { imageKey: await uploadPhoto(member, 'chat') });
  await services.firestore
    .doc(`readPositions/${member.userId}_${conversationId}`)
    .set({ userId: member.userId, conversationId, readCount: 2 });
  const leftGroupId = await createGroup(member, [other]);
  await sendMessage(member, leftGroupId);
  await call(member, 'leaveGroup', { conversationId: leftGroupId });
}

async function seedReports({ member, other, createItem, createPost }: AccountDataBackend) {
  await createItem(member, 'createReport', { targetType: 'post', targetId: await createPost(other), reason: 'spam' });
}

async function seedSettings({ services, member, third, call, storeBlock }: AccountDataBackend) {
  await services.auth.createUser({ uid: member.userId });
  await services.firestore.doc(`settings/${member.userId}`).set({ locale: 'en' });
  await call(member, 'registerPushToken', { platform: 'ios', token: 'device-token' });
  await Promise.all([storeBlock(member, third), storeBlock(third, member)]);
}

/** Lets `member` use every feature, with the name and address in every text and file that deletion removes. */
export function seedEveryFeature(backend: AccountDataBackend) {
  return runWithTriggers(backend.services, async () => {
    for (const seedFeature of [seedFeed, seedMarket, seedProjects, seedPolls, seedChats, seedReports, seedSettings])
      await seedFeature(backend);
  });
}

/** Stores `count` copies of the document at `path`. */
export async function cloneDocument(
  { services: { firestore } }: Pick<AccountDataBackend, 'services'>,
  path: string,
  count: number,
) {
  const original = await firestore.doc(path).get();
  for (let storedCount = 0; storedCount < count; storedCount += 500) {
    const batch = firestore.batch();
    const ids = Array.from({ length: Math.min(500, count - storedCount) }, () => randomUUID());
    for (const id of ids) batch.create(original.ref.parent.doc(id), { ...original.data(), id });
    await batch.commit();
  }
}
