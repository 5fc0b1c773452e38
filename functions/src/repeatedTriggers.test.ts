import path from 'node:path';
import { expect, it } from 'vitest';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import { createRecordingPushSender } from '@lichthof/dev/functions/recordingPushSender';
import { createThreeMemberBackend, type ThreeMemberBackend } from '@test/backend/threeMemberBackend';
import { readStoredState } from '@test/backend/storedData';
import { runWithTriggers, type TriggerEvent } from '@test/backend/triggers';
import { FEATURES } from './features';

const TRIGGER_NAMES = FEATURES.flatMap(({ triggers = {} }) => Object.keys(triggers));

async function createContent(backend: ThreeMemberBackend) {
  const { services, member, other, third, runOperation, createItem, uploadPhoto } = backend;
  await services.firestore.doc(`users/${third.userId}`).update({ role: 'moderator' });
  await services.firestore.doc(`settings/${member.userId}`).set({ locale: 'en' });
  await Promise.all(
    [member, other, third].map((actor) =>
      runOperation(actor, 'registerPushToken', { platform: 'ios', token: actor.userId }),
    ),
  );
  await runOperation(other, 'saveSearch', { query: 'Lampe', filter: {} });
  const attachmentKeys = [await uploadPhoto(member, 'post')];
  const [postId, listingId, projectId, pollId, groupId] = await Promise.all([
    backend.createPost(member, { attachmentKeys }),
    backend.createAuction(member),
    backend.createProject(member),
    backend.createPoll(member),
    backend.createGroup(member, [other]),
  ]);
  const [applicationId, reportId] = await Promise.all([
    backend.applyToProject(other, projectId),
    createItem(other, 'createReport', { targetType: 'post', targetId: postId, reason: 'spam' }),
    createItem(other, 'createComment', { postId, body: 'Gut' }),
    backend.placeBid(other, listingId, 1000),
    runOperation(other, 'castVote', { pollId, optionIds: ['a'] }),
    backend.sendMessage(member, groupId),
  ]);
  await backend.applyToProject(third, projectId);
  return { projectId, pollId, groupId, applicationId, reportId };
}

/** Creates, changes and deletes content, and calls `afterStep` each time the triggers have finished. Fails unless every trigger fired. */
async function runScenario(
  deliveryCount: number,
  afterStep: (backend: ThreeMemberBackend, events: TriggerEvent[]) => Promise<unknown>,
) {
  const backend = await createThreeMemberBackend();
  const { services, member, other, third, runOperation } = backend;
  services.pushSender = createRecordingPushSender(services.firestore);
  const events: TriggerEvent[] = [];
  async function runStep<Result>(action: () => Promise<Result>) {
    const result = await runWithTriggers(services, action, (event) => {
      events.push(event);
      return Promise.all(Array.from({ length: deliveryCount }, () => event.trigger.run(services, event.documentId)));
    });
    await afterStep(backend, events);
    return result;
  }

  const { projectId, pollId, groupId, applicationId, reportId } = await runStep(() => createContent(backend));
  await runStep(async () => {
    await runOperation(member, 'updateProfile', { displayName: 'Mira Schneider', program: 'Physik' });
    await runOperation(member, 'acceptApplication', { applicationId });
    await runOperation(member, 'setProjectStatus', { projectId, status: 'closed' });
    await runOperation(third, 'resolveReport', { reportId, action: 'hide', explanation: 'Spam' });
  });
  await runStep(async () => {
    await runOperation(member, 'deleteContent', { targetType: 'poll', targetId: pollId });
    await runOperation(other, 'leaveGroup', { conversationId: groupId });
    await runOperation(member, 'deleteAccount', {});
  });
  expect(new Set(events.map(({ name }) => name))).toEqual(new Set(TRIGGER_NAMES));
}

/** Ids are random, so two runs are compared by their collections and counters after each step. */
async function summarizeSteps(deliveryCount: number) {
  const summaries: string[][] = [];
  await runScenario(deliveryCount, async ({ services }) => {
    const { documents } = await readStoredState(services);
    const lines = [...documents].map(([documentPath, fields]) => {
      const counters = Object.entries(fields).filter(([name]) =>
        /^(pending|accepted|comment|bid|message|deletedMessage)Count$/.test(name),
      );
      return `${path.basename(path.dirname(documentPath))} ${JSON.stringify(counters.sort())}`;
    });
    summaries.push(lines.sort());
  });
  return summaries;
}

it('changes nothing and pushes nothing when every event is delivered again, later and in reverse order', async () => {
  await runScenario(1, async ({ services, advanceTime }, events) => {
    const expectedState = await readStoredState(services);
    advanceTime(MINUTE_MS);
    for (const { trigger, documentId } of [...events].reverse()) await trigger.run(services, documentId);
    expect(await readStoredState(services)).toEqual(expectedState);
  });
});

it('stores and pushes the same when every event is delivered twice at once', { timeout: 120_000 }, async () => {
  const [actual, expected] = await Promise.all([summarizeSteps(2), summarizeSteps(1)]);
  expect(actual).toEqual(expected);
});
