import { getReadPositionId } from '@lichthof/domain/chat/readPositions';
import { getSavedListingPath } from '@lichthof/domain/saved/savedListings';
import { uploadBytes } from '@lichthof/dev/seed/actors';
import { MEMBER_LOGIN, type ThreeMemberBackend } from './threeMemberBackend';
import { runWithTriggers } from './triggers';

export const OTHER_PRIVATE_TEXT = 'Only for the eyes of the recipient';

async function seedFeed({
  services,
  member,
  other,
  runOperation,
  createItem,
  createPost,
  uploadPhoto,
}: ThreeMemberBackend) {
  const { displayName, email, program } = MEMBER_LOGIN;
  await runOperation(member, 'updateProfile', { displayName, program, avatarKey: await uploadPhoto(member, 'avatar') });
  const pdfBytes = Buffer.from(`%PDF-1.4\n% ${displayName}, ${email}\n%%EOF\n`);
  const pdfKey = await uploadBytes(services, member, 'post', pdfBytes, `${displayName}.pdf`);
  await uploadBytes(services, member, 'post', pdfBytes, 'unattached.pdf');
  const postId = await createPost(member, { title: `Thesis by ${displayName}`, attachmentKeys: [pdfKey] });
  const commentId = await createItem(other, 'createComment', { postId, body: 'Gut' });
  await runOperation(member, 'markCommentHelpful', { postId, commentId });
  await createItem(member, 'createComment', { postId: await createPost(other), body: `Write to ${email}` });
}

async function seedMarket({ services, member, other, runOperation, createAuction, placeBid }: ThreeMemberBackend) {
  await placeBid(other, await createAuction(member, `Lamp of ${MEMBER_LOGIN.displayName}`), 1000);
  const { userId } = member;
  const listingId = await createAuction(other);
  await placeBid(member, listingId, 1000);
  await services.firestore.doc(getSavedListingPath(userId, listingId)).set({ userId, listingId, savedAt: new Date() });
  await runOperation(member, 'saveSearch', { query: MEMBER_LOGIN.displayName, filter: {} });
}

async function seedProjects({ member, other, runOperation, createProject, applyToProject }: ThreeMemberBackend) {
  const applicationId = await applyToProject(other, await createProject(member), OTHER_PRIVATE_TEXT);
  await runOperation(member, 'acceptApplication', { applicationId });
  await applyToProject(member, await createProject(other), `I am ${MEMBER_LOGIN.displayName}.`);
}

async function seedPolls({ member, other, runOperation, createPoll }: ThreeMemberBackend) {
  await runOperation(other, 'castVote', { pollId: await createPoll(member), optionIds: ['a'] });
  await runOperation(member, 'castVote', { pollId: await createPoll(other), optionIds: ['b'] });
}

async function seedChats({
  services,
  member,
  other,
  runOperation,
  openChat,
  createGroup,
  sendMessage,
  uploadPhoto,
}: ThreeMemberBackend) {
  const conversationId = await openChat(member, other);
  await sendMessage(other, conversationId, { text: OTHER_PRIVATE_TEXT });
  await sendMessage(member, conversationId, { imageKey: await uploadPhoto(member, 'chat') });
  await services.firestore
    .doc(`readPositions/${getReadPositionId(member.userId, conversationId)}`)
    .set({ userId: member.userId, conversationId, readCount: 2 });
  const leftGroupId = await createGroup(member, [other]);
  await sendMessage(member, leftGroupId);
  await runOperation(member, 'leaveGroup', { conversationId: leftGroupId });
}

async function seedReports({ member, other, createItem, createPost }: ThreeMemberBackend) {
  await createItem(member, 'createReport', { targetType: 'post', targetId: await createPost(other), reason: 'spam' });
}

async function seedSettings({ services, member, third, runOperation, storeBlock }: ThreeMemberBackend) {
  await services.auth.createUser({ uid: member.userId });
  await services.firestore.doc(`settings/${member.userId}`).set({ locale: 'en' });
  await runOperation(member, 'registerPushToken', { platform: 'ios', token: 'device-token' });
  await Promise.all([storeBlock(member, third), storeBlock(third, member)]);
}

/** Lets `member` use every feature, with the name and address in every text and file that deletion removes. */
export function seedEveryFeature(backend: ThreeMemberBackend) {
  return runWithTriggers(backend.services, async () => {
    for (const seedFeature of [seedFeed, seedMarket, seedProjects, seedPolls, seedChats, seedReports, seedSettings])
      await seedFeature(backend);
  });
}
