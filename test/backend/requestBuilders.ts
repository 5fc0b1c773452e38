import { randomUUID } from 'node:crypto';
import { ANONYMOUS_CALLER } from '@lichthof/dev/seed/actors';
import { getSignInCode, getSignInToken } from '@lichthof/dev/seed/signInMail';
import type { ThreeMemberBackend } from './threeMemberBackend';

export const POST_FIELDS = { type: 'idea', title: 'Tragwerk', body: 'Text', tags: ['statik'] };
export const PROJECT_FIELDS = { title: 'Rakete', description: 'Text', skills: ['CAD'], openRoles: 3 };

export async function requestSignInMail({ runOperation, sentMails }: ThreeMemberBackend) {
  const email = `${randomUUID()}@tum.de`;
  await runOperation(ANONYMOUS_CALLER, 'requestSignup', { email, locale: 'de' });
  const { text } = sentMails.find(({ to }) => to === email)!;
  return { email, token: getSignInToken(text), code: getSignInCode(text) };
}

export async function createComment(backend: ThreeMemberBackend) {
  const postId = await backend.createPost(backend.member);
  return { postId, commentId: await backend.createItem(backend.member, 'createComment', { postId, body: 'Text' }) };
}

export async function createListingFields({ member, uploadPhoto }: ThreeMemberBackend, id: string = randomUUID()) {
  const photoKeys = [await uploadPhoto(member, 'listing')];
  return { id, title: 'Regal', description: 'Text', category: 'furniture', condition: 'used', city: 'Köln', photoKeys };
}

export function getPollFields({ getDeadlineMs }: ThreeMemberBackend) {
  const options = [
    { id: 'a', label: 'Ja' },
    { id: 'b', label: 'Nein' },
  ];
  return { question: 'Mensa?', options, closesAtMs: getDeadlineMs() };
}

export function createInstitutionPoll(backend: ThreeMemberBackend) {
  const settings = { multi: false, anonymous: true, visibility: 'institution' };
  return backend.createItem(backend.member, 'createPoll', { ...getPollFields(backend), ...settings });
}

export async function createDuePoll(backend: ThreeMemberBackend) {
  const pollId = await createInstitutionPoll(backend);
  await backend.services.firestore.doc(`polls/${pollId}`).update({ closesAt: new Date(0) });
  return pollId;
}

export async function createReceivedApplication({ member, other, createProject, applyToProject }: ThreeMemberBackend) {
  return { applicationId: await applyToProject(other, await createProject(member)) };
}

export async function openCase({ member, other, createItem, createPost }: ThreeMemberBackend) {
  return createItem(member, 'createReport', { targetType: 'post', targetId: await createPost(other), reason: 'spam' });
}
