import { getBlockId } from '@lichthof/domain/core/ids';
import { DAY_MS } from '@lichthof/domain/core/time';
import type { Actor } from '@lichthof/dev/seed/actors';
import { createOperationRunner } from './operationRunner';
import type { TestBackend } from './testBackend';

const POLL_OPTIONS = [
  { id: 'a', label: 'Montag' },
  { id: 'b', label: 'Freitag' },
];

/** Returns functions that create one valid item each through the real handlers, and resolve to its id. */
export function createContentActions({ services, uploadPhoto }: TestBackend) {
  const { runOperation, createItem } = createOperationRunner(services);
  const getDeadlineMs = () => services.clock.getTimeMs() + DAY_MS;

  return {
    runOperation,
    createItem,
    getDeadlineMs,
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
        photoKeys: [await uploadPhoto(actor, 'listing')],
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
      String((await runOperation(actor, 'applyToProject', { projectId, pitch })).applicationId),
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
      String((await runOperation(actor, 'openDirectConversation', { userId })).conversationId),
    createGroup: (actor: Actor, members: Actor[]) =>
      createItem(actor, 'createGroup', { name: 'Lerngruppe', memberIds: members.map(({ userId }) => userId) }),
    sendMessage: (actor: Actor, conversationId: string, content: object = { text: 'Hallo' }) =>
      createItem(actor, 'sendMessage', { conversationId, ...content }),
    storeBlock: ({ userId }: Actor, blocked: Actor) =>
      services.firestore.doc(`blocks/${getBlockId(userId, blocked.userId)}`).set({ userId, blockedId: blocked.userId }),
  };
}
