import { describe, expect, it } from 'vitest';
import { getTeamChatId } from '@lichthof/domain/projects/projects';
import { requireOk } from '@lichthof/dev/seed/actors';
import { deleteAccount, eraseMemberData } from '@lichthof/functions/accountData/deleteAccount';
import { updateGroup } from '@lichthof/functions/chat/groups';
import { deleteContent } from '@lichthof/functions/content/deleteContent';
import { markCommentHelpful } from '@lichthof/functions/feed/comments';
import { readMedia } from '@lichthof/functions/media/getMedia';
import { acceptApplication, withdrawApplication } from '@lichthof/functions/projects/decisions';
import { createModerationScenario, EXPLANATION, OFFENDING_TEXT } from '@test/backend/moderationScenario';
import { applyToProject } from '@lichthof/functions/projects/applyToProject';
import { syncApplications } from '@lichthof/functions/projects/triggers';
import { resolveReport, revertMeasure } from './decisions';
import { setRole } from './setRole';

const DENIED = { code: 'permission-denied' };

describe('decisions', () => {
  it('are refused to a member', async () => {
    const { services, reporter, openCase } = await createModerationScenario();
    const { caseId } = await openCase('user');
    await expect(resolveReport(services, reporter, { reportId: caseId, action: 'dismiss' })).rejects.toMatchObject(
      DENIED,
    );
    await expect(revertMeasure(services, reporter, { caseId, measure: 'hide' })).rejects.toMatchObject(DENIED);
  });

  it('close every report of the case and tell each reporter the outcome', async () => {
    const { openCase, reportTarget, createMember, decideCase, readCollection, readNotices, reporter } =
      await createModerationScenario();
    const { target, caseId } = await openCase('project');
    const secondReporter = await createMember('Mira Schneider');
    await reportTarget(target, secondReporter);
    await decideCase(caseId, 'hide');
    expect(await readCollection('reports')).toMatchObject([{ state: 'actioned' }, { state: 'actioned' }]);
    for (const actor of [reporter, secondReporter])
      expect(await readNotices(actor)).toMatchObject([{ type: 'reportResolved', action: 'hide' }]);
  });

  it('give the affected member the explanation and the contact', async () => {
    const { services, openCase, decideCase, readNotices, offender } = await createModerationScenario();
    await decideCase((await openCase('project')).caseId, 'hide');
    expect(await readNotices(offender)).toMatchObject([
      { type: 'contentHidden', explanation: EXPLANATION, contactEmail: services.site.operator.email },
    ]);
  });

  it('do not name the reporter to the affected member', async () => {
    const { openCase, decideCase, readNotices, offender, reporter } = await createModerationScenario();
    await decideCase((await openCase('project')).caseId, 'hide');
    expect(JSON.stringify(await readNotices(offender))).not.toMatch(new RegExp(`${reporter.userId}|Lena`));
  });

  it('tell the owner nothing about a dismissal', async () => {
    const { openCase, decideCase, readNotices, offender } = await createModerationScenario();
    await decideCase((await openCase('user')).caseId, 'dismiss');
    expect(await readNotices(offender)).toEqual([]);
  });

  it('are logged with their moderator', async () => {
    const { openCase, decideCase, revertCase, readCollection, moderator } = await createModerationScenario();
    const { caseId } = await openCase('project');
    await decideCase(caseId, 'suspend', { alsoHide: true });
    await revertCase(caseId, 'hide');
    expect(await readCollection('moderationLog')).toMatchObject(
      ['hide', 'restore', 'suspend'].map((action) => ({ action, moderatorId: moderator.userId })),
    );
  });

  it('change nothing when repeated, even after a reversal', async () => {
    const { openCase, decideCase, revertCase, readCollection, advanceTime } = await createModerationScenario();
    const { caseId } = await openCase('comment');
    const readState = () =>
      Promise.all(['posts', 'comments', 'moderationCases', 'moderationLog', 'notifications'].map(readCollection));
    await decideCase(caseId, 'hide');
    await revertCase(caseId, 'hide');
    const expectedState = await readState();
    advanceTime(1000);
    await revertCase(caseId, 'hide');
    await decideCase(caseId, 'hide');
    expect(await readState()).toEqual(expectedState);
  });

  it('can uphold a report whose item and owner are gone', async () => {
    const { services, offender, openCase, decideCase, readDocument } = await createModerationScenario();
    const { caseId } = await openCase('project');
    await deleteAccount(services, offender, {});
    await eraseMemberData(services, offender.userId);
    await decideCase(caseId, 'suspend', { alsoHide: true });
    expect(await readDocument(`moderationCases/${caseId}`)).toMatchObject({
      state: 'actioned',
      activeMeasures: ['suspend'],
    });
  });
});

describe('hiding', () => {
  it.each([
    ['post', 'posts'],
    ['comment', 'comments'],
    ['listing', 'listings'],
    ['project', 'projects'],
    ['application', 'applications'],
    ['poll', 'polls'],
    ['message', 'messages'],
    ['conversation', 'conversations'],
  ] as const)('hides and restores a %s', async (targetType, collection) => {
    const { openCase, decideCase, revertCase, readDocument } = await createModerationScenario();
    const { target, caseId } = await openCase(targetType);
    await decideCase(caseId, 'hide');
    expect(await readDocument(`${collection}/${target.targetId}`)).toMatchObject({ hidden: true });
    await revertCase(caseId, 'hide');
    expect(await readDocument(`${collection}/${target.targetId}`)).toMatchObject({ hidden: false });
  });

  it('withholds the files of the item until it is restored', async () => {
    const { services, reporter, openCase, decideCase, revertCase, readDocument } = await createModerationScenario();
    const { target, caseId } = await openCase('post');
    const [key] = (await readDocument(`posts/${target.targetId}`))!.attachmentKeys;
    const readPhoto = () => readMedia(services, reporter.userId, { key, size: 'original' });
    await decideCase(caseId, 'hide');
    await expect(readPhoto()).rejects.toMatchObject(DENIED);
    await revertCase(caseId, 'hide');
    expect((await readPhoto()).contentType).toBe('image/jpeg');
  });

  it('withholds the images of a hidden group', async () => {
    const { services, reporter, createTarget, reportTarget, decideCase, readDocument } =
      await createModerationScenario();
    const { conversationId, imageKey } = (await readDocument(`messages/${(await createTarget('message')).targetId}`))!;
    await decideCase(await reportTarget({ targetType: 'conversation', targetId: conversationId }), 'hide');
    await expect(readMedia(services, reporter.userId, { key: imageKey, size: 'original' })).rejects.toMatchObject(
      DENIED,
    );
  });

  it('takes a comment out of the count and the helpful mark until it is restored', async () => {
    const { services, reporter, openCase, decideCase, revertCase, readCollection } = await createModerationScenario();
    const { target, caseId } = await openCase('comment');
    const [post] = await readCollection('posts');
    await markCommentHelpful(services, reporter, { postId: post!.id, commentId: target.targetId });
    await decideCase(caseId, 'hide');
    expect(await readCollection('posts')).toMatchObject([{ commentCount: 0, helpfulCommentId: null }]);
    await revertCase(caseId, 'hide');
    expect(await readCollection('posts')).toMatchObject([{ commentCount: 1, helpfulCommentId: target.targetId }]);
  });

  it('does not count the deletion of a hidden comment again', async () => {
    const { services, offender, openCase, decideCase, readCollection } = await createModerationScenario();
    const { target, caseId } = await openCase('comment');
    await decideCase(caseId, 'hide');
    await deleteContent(services, offender, target);
    expect(await readCollection('posts')).toMatchObject([{ commentCount: 0 }]);
  });

  it('does not count the withdrawal of a hidden application again', async () => {
    const { services, offender, openCase, decideCase, readCollection } = await createModerationScenario();
    const { target, caseId } = await openCase('application');
    await decideCase(caseId, 'hide');
    await withdrawApplication(services, offender, { applicationId: target.targetId });
    expect(await readCollection('projects')).toMatchObject([{ pendingCount: 0 }]);
  });

  it('clears the title of a project in its applications until it is restored', async () => {
    const { services, reporter, openCase, decideCase, revertCase, readCollection } = await createModerationScenario();
    const { target, caseId } = await openCase('project');
    await applyToProject(services, reporter, {
      projectId: target.targetId,
      pitch: 'I have built a charge controller.',
    });
    await decideCase(caseId, 'hide');
    await syncApplications(services, target.targetId);
    expect(await readCollection('applications')).toMatchObject([{ project: { title: '' } }]);
    await revertCase(caseId, 'hide');
    await syncApplications(services, target.targetId);
    expect(await readCollection('applications')).toMatchObject([{ project: { title: OFFENDING_TEXT } }]);
  });

  it('clears the chat preview of a message until it is restored', async () => {
    const { openCase, decideCase, revertCase, readCollection } = await createModerationScenario();
    const { caseId } = await openCase('message');
    await decideCase(caseId, 'hide');
    expect(await readCollection('conversations')).toMatchObject([{ lastMessage: { text: null, hasImage: false } }]);
    await revertCase(caseId, 'hide');
    expect(await readCollection('conversations')).toMatchObject([
      { lastMessage: { text: OFFENDING_TEXT, hasImage: true } },
    ]);
  });

  it('clears the title in notifications until the item is restored', async () => {
    const { reporter, openCase, decideCase, revertCase, readCollection } = await createModerationScenario();
    const { caseId } = await openCase('conversation');
    const readInvitation = async () =>
      (await readCollection('notifications')).find(
        ({ type, userId }) => type === 'addedToGroup' && userId === reporter.userId,
      );
    await decideCase(caseId, 'hide');
    expect(await readInvitation()).toMatchObject({ title: null });
    await revertCase(caseId, 'hide');
    expect(await readInvitation()).toMatchObject({ title: OFFENDING_TEXT });
  });
});

describe('the team chat of a hidden project', () => {
  async function reportProjectWithTeam() {
    const scenario = await createModerationScenario();
    const { services, reporter, offender, openCase, readDocument } = scenario;
    const { target, caseId } = await openCase('project');
    const pitch = 'I have built a charge controller.';
    const { applicationId } = await requireOk(
      applyToProject(services, reporter, { projectId: target.targetId, pitch }),
    );
    await acceptApplication(services, offender, { applicationId });
    await syncApplications(services, target.targetId);
    const conversationId = getTeamChatId(target.targetId);
    return {
      ...scenario,
      caseId,
      conversationId,
      readName: async () => (await readDocument(`conversations/${conversationId}`))!.name,
    };
  }

  it('loses the title as its name until the project is restored', async () => {
    const { caseId, decideCase, revertCase, readName } = await reportProjectWithTeam();
    await decideCase(caseId, 'hide');
    expect(await readName()).toBe('Team');
    await revertCase(caseId, 'hide');
    expect(await readName()).toBe(OFFENDING_TEXT);
  });

  it('keeps a name that its admin chose', async () => {
    const { services, offender, caseId, conversationId, decideCase, readName } = await reportProjectWithTeam();
    await updateGroup(services, offender, { conversationId, name: 'Werkstatt' });
    await decideCase(caseId, 'hide');
    expect(await readName()).toBe('Werkstatt');
  });
});

describe('setRole', () => {
  it('changes the role of the account with that address', async () => {
    const { services, moderator, readDocument } = await createModerationScenario();
    const { email } = (await readDocument(`users/${moderator.userId}`))!;
    await setRole(services.firestore, email, 'member');
    expect(await readDocument(`users/${moderator.userId}`)).toMatchObject({ role: 'member' });
  });

  it('refuses an address without an account', async () => {
    const { services } = await createModerationScenario();
    expect(await setRole(services.firestore, 'nobody@lmu.de', 'moderator')).toBe(false);
  });
});
