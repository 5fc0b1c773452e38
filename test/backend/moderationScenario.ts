import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@lichthof/domain/core/time';
import type { TargetRef, TargetType } from '@lichthof/domain/moderation/targets';
import { createMember, requireOk, type Actor } from '@lichthof/dev/seed/actors';
import { createGroup } from '@lichthof/functions/chat/groups';
import { sendMessage } from '@lichthof/functions/chat/messages';
import type { Operation } from '@lichthof/functions/core/operation';
import { createComment } from '@lichthof/functions/feed/comments';
import { createPost } from '@lichthof/functions/feed/posts';
import { createListing } from '@lichthof/functions/market/saveListing';
import { completeAction } from '@lichthof/functions/moderation/completeAction';
import { createReport } from '@lichthof/functions/moderation/createReport';
import { resolveReport, revertMeasure } from '@lichthof/functions/moderation/decisions';
import { createPoll } from '@lichthof/functions/polls/polls';
import { applyToProject } from '@lichthof/functions/projects/applyToProject';
import { createProject } from '@lichthof/functions/projects/projects';
import { createTestBackend } from './testBackend';

export const OFFENDING_TEXT = 'Nobody wants you at this university.';
export const EXPLANATION = 'This insults another member.';

/** Returns a backend with a reporter, an offender and a moderator, and shortcuts for what each of them does. */
export async function createModerationScenario() {
  const backend = await createTestBackend();
  const { services } = backend;
  const moderatorLogin = {
    email: 'kim@lmu.de',
    displayName: 'Kim Berger',
    program: 'Moderation',
    role: 'moderator',
  } as const;
  const [reporter, offender, moderator] = await Promise.all([
    backend.createMember('Lena Hoffmann'),
    backend.createMember('Marc Lindner'),
    createMember(services, moderatorLogin),
  ]);

  async function createDocument(operation: Operation<{ status: string }>, actor: Actor, fields: object) {
    const id: string = randomUUID();
    await requireOk(operation(services, actor, { id, ...fields }));
    return id;
  }

  const addPost = (author: Actor, attachmentKeys: string[] = []) =>
    createDocument(createPost, author, { type: 'idea', title: OFFENDING_TEXT, body: '', tags: [], attachmentKeys });
  const addProject = (owner: Actor) =>
    createDocument(createProject, owner, { title: OFFENDING_TEXT, description: 'A bike.', skills: [], openRoles: 2 });
  const addGroup = () => createDocument(createGroup, offender, { name: OFFENDING_TEXT, memberIds: [reporter.userId] });

  /** Each creates an item of the offender that the reporter can see, and returns its id. */
  const itemFactories: Record<TargetType, () => Promise<string>> = {
    post: async () => addPost(offender, [await backend.uploadPhoto(offender, 'post')]),
    comment: async () =>
      createDocument(createComment, offender, { postId: await addPost(reporter), body: OFFENDING_TEXT }),
    listing: async () =>
      createDocument(createListing, offender, {
        title: OFFENDING_TEXT,
        description: '',
        category: 'tech',
        condition: 'new',
        photoKeys: [await backend.uploadPhoto(offender, 'listing')],
        mode: 'fixed',
        priceCents: 100,
      }),
    project: () => addProject(offender),
    application: async () =>
      (
        await requireOk(
          applyToProject(services, offender, { projectId: await addProject(reporter), pitch: OFFENDING_TEXT }),
        )
      ).applicationId,
    poll: () =>
      createDocument(createPoll, offender, {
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
      createDocument(sendMessage, offender, {
        conversationId: await addGroup(),
        text: OFFENDING_TEXT,
        imageKey: await backend.uploadPhoto(offender, 'chat'),
      }),
    conversation: addGroup,
    user: async () => offender.userId,
  };

  const createTarget = async (targetType: TargetType): Promise<TargetRef> => ({
    targetType,
    targetId: await itemFactories[targetType](),
  });
  const reportTarget = (target: TargetRef, actor = reporter) =>
    createDocument(createReport, actor, { ...target, reason: 'harassment' });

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
      await requireOk(resolveReport(services, moderator, { reportId, action, explanation: EXPLANATION, ...fields }));
      await completeActions();
    },
    revertCase: async (caseId: string, measure: string) => {
      const result = await requireOk(revertMeasure(services, moderator, { caseId, measure }));
      await completeActions();
      return result;
    },
    readNotices: async ({ userId }: Actor) =>
      (await backend.readCollection('notifications')).filter(
        (entry) => entry.userId === userId && entry.target.type === 'moderationNotice',
      ),
  };
}
