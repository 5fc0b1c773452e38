import { HOUR_MS } from '@lichthof/domain/core/time';
import type { TargetRef, TargetType } from '@lichthof/domain/moderation/targets';
import type { Actor } from '@lichthof/dev/seed/actors';
import { getUserRef } from '@lichthof/functions/accounts/references';
import { completeAction } from '@lichthof/functions/moderation/completeAction';
import { createOperationRunner } from './operationRunner';
import { createTestBackend } from './testBackend';

export const OFFENDING_TEXT = 'Nobody wants you at this university.';
export const EXPLANATION = 'This insults another member.';

/** Returns a backend with a reporter, an offender and a moderator, and shortcuts for what each of them does. */
export async function createModerationScenario() {
  const backend = await createTestBackend();
  const { services } = backend;
  const { runOperation, createItem } = createOperationRunner(services);
  const [reporter, offender, moderator] = await Promise.all([
    backend.createMember('Lena Hoffmann'),
    backend.createMember('Marc Lindner'),
    backend.createMember('Kim Berger', 'lmu.de'),
  ]);
  await getUserRef(services.firestore, moderator.userId).update({ role: 'moderator' });

  const createPost = (author: Actor, attachmentKeys: string[] = []) =>
    createItem(author, 'createPost', { type: 'idea', title: OFFENDING_TEXT, body: '', tags: [], attachmentKeys });
  const createProject = (owner: Actor) =>
    createItem(owner, 'createProject', { title: OFFENDING_TEXT, description: 'A bike.', skills: [], openRoles: 2 });
  const createGroup = () => createItem(offender, 'createGroup', { name: OFFENDING_TEXT, memberIds: [reporter.userId] });

  /** Each creates an item of the offender that the reporter can see, and returns its id. */
  const itemFactories: Record<TargetType, () => Promise<string>> = {
    post: async () => createPost(offender, [await backend.uploadPhoto(offender, 'post')]),
    comment: async () =>
      createItem(offender, 'createComment', { postId: await createPost(reporter), body: OFFENDING_TEXT }),
    listing: async () =>
      createItem(offender, 'createListing', {
        title: OFFENDING_TEXT,
        description: '',
        category: 'tech',
        condition: 'new',
        photoKeys: [await backend.uploadPhoto(offender, 'listing')],
        mode: 'fixed',
        priceCents: 100,
      }),
    project: () => createProject(offender),
    async application() {
      const request = { projectId: await createProject(reporter), pitch: OFFENDING_TEXT };
      return String((await runOperation(offender, 'applyToProject', request)).applicationId);
    },
    poll: () =>
      createItem(offender, 'createPoll', {
        question: OFFENDING_TEXT,
        options: [
          { id: 'a', label: 'Yes' },
          { id: 'b', label: 'No' },
        ],
        multi: false,
        anonymous: true,
        visibility: 'institution',
        closesAtMs: services.clock.getTimeMs() + HOUR_MS,
      }),
    message: async () =>
      createItem(offender, 'sendMessage', {
        conversationId: await createGroup(),
        text: OFFENDING_TEXT,
        imageKey: await backend.uploadPhoto(offender, 'chat'),
      }),
    conversation: createGroup,
    user: async () => offender.userId,
  };

  const createTarget = async (targetType: TargetType): Promise<TargetRef> => ({
    targetType,
    targetId: await itemFactories[targetType](),
  });
  const reportTarget = (target: TargetRef, actor = reporter) =>
    createItem(actor, 'createReport', { ...target, reason: 'harassment' });

  /** Runs the trigger for every log entry. */
  async function completeActions() {
    for (const { id } of await backend.readCollection('moderationLog')) await completeAction(services, id);
  }

  return {
    ...backend,
    reporter,
    offender,
    moderator,
    createTarget,
    reportTarget,
    openCase: async (targetType: TargetType) => {
      const target = await createTarget(targetType);
      return { target, caseId: await reportTarget(target) };
    },
    decideCase: async (reportId: string, action: string, fields: object = {}) => {
      await runOperation(moderator, 'resolveReport', { reportId, action, explanation: EXPLANATION, ...fields });
      await completeActions();
    },
    revertCase: async (caseId: string, measure: string) => {
      const result = await runOperation(moderator, 'revertMeasure', { caseId, measure });
      await completeActions();
      return result;
    },
    readNotices: async ({ userId }: Actor) =>
      (await backend.readCollection('notifications')).filter(
        (entry) => entry.userId === userId && entry.target.type === 'moderationNotice',
      ),
  };
}
