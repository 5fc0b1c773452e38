import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { getApplicationId } from '@lichthof/domain/projects/applications';
import { getTeamChatId } from '@lichthof/domain/projects/projects';
import { requireOk, type Actor } from '@lichthof/dev/seed/actors';
import { updateProfile } from '@lichthof/functions/accounts/updateProfile';
import { leaveGroup } from '@lichthof/functions/chat/groups';
import { deleteContent } from '@lichthof/functions/content/deleteContent';
import { refreshEmbeddedProfiles } from '@lichthof/functions/content/refreshEmbeddedProfiles';
import { createTestBackend, type TestBackend } from '@test/backend/testBackend';
import { applyToProject } from './applyToProject';
import { acceptApplication, declineApplication, withdrawApplication } from './decisions';
import { createProject, setProjectStatus, updateProject } from './projects';
import { deleteProjectApplications, syncApplications } from './triggers';

const TEXTS = { title: 'Solar bike', description: 'Description', skills: ['CAD'] };
const DENIED = { code: 'permission-denied' };
const projectId = randomUUID();
const teamChatPath = `conversations/${getTeamChatId(projectId)}`;
let backend: TestBackend;
let owner: Actor;
let jonas: Actor;
let mira: Actor;

const publishProject = () => createProject(backend.services, owner, { ...TEXTS, id: projectId, openRoles: 1 });
const editProject = (fields: object, caller = owner) =>
  updateProject(backend.services, caller, { ...TEXTS, projectId, ...fields });
const closeProject = (caller = owner) => setProjectStatus(backend.services, caller, { projectId, status: 'closed' });
const reopenProject = () => setProjectStatus(backend.services, owner, { projectId, status: 'open', openRoles: 3 });
const deleteProject = (caller = owner) =>
  deleteContent(backend.services, caller, { targetType: 'project', targetId: projectId });
const sendApplication = (applicant: Actor, pitch = 'I have built a charge controller.') =>
  applyToProject(backend.services, applicant, { projectId, pitch });
const getRequest = (applicant: Actor) => ({ applicationId: getApplicationId(projectId, applicant.userId) });
const acceptApplicant = (applicant: Actor, caller = owner) =>
  acceptApplication(backend.services, caller, getRequest(applicant));
const declineApplicant = (applicant: Actor, caller = owner) =>
  declineApplication(backend.services, caller, getRequest(applicant));
const withdrawApplicant = (applicant: Actor, caller = applicant) =>
  withdrawApplication(backend.services, caller, getRequest(applicant));
const runUpdateTrigger = () => syncApplications(backend.services, projectId);
const readProject = () => backend.readDocument(`projects/${projectId}`);
const readApplication = (applicant: Actor) =>
  backend.readDocument(`applications/${getRequest(applicant).applicationId}`);
const hideProject = () => backend.services.firestore.doc(`projects/${projectId}`).update({ hidden: true });
const blockMember = ({ userId }: Actor, { userId: blockedId }: Actor) =>
  backend.services.firestore.doc(`blocks/${userId}_${blockedId}`).set({ userId, blockedId });

async function readNotificationTypes({ userId }: Actor) {
  const notifications = await backend.readCollection('notifications');
  return notifications.filter((notification) => notification.userId === userId).map(({ type }) => type);
}

beforeEach(async () => {
  backend = await createTestBackend();
  [owner, jonas, mira] = await Promise.all([
    backend.createMember(),
    backend.createMember('Jonas'),
    backend.createMember('Mira'),
  ]);
  await requireOk(publishProject());
});

describe('projects', () => {
  it('stays deleted when the create request is repeated', async () => {
    await deleteProject();
    expect(await publishProject()).toEqual({ status: 'ok' });
    expect(await readProject()).toBeUndefined();
  });

  it('lets only the owner edit, close and delete', async () => {
    await expect(editProject({ title: 'Mine' }, jonas)).rejects.toMatchObject(DENIED);
    await expect(closeProject(jonas)).rejects.toMatchObject(DENIED);
    await expect(deleteProject(jonas)).rejects.toMatchObject(DENIED);
  });

  it('names the range of open roles', async () => {
    await expect(editProject({ openRoles: 21 })).rejects.toThrow('openRoles: outOfRange:20');
  });

  it('updates the filter keys with the skills', async () => {
    await editProject({ skills: ['UX-Design'] });
    expect(await readProject()).toMatchObject({ skills: ['UX-Design'], skillKeys: ['uxdesign'] });
  });

  it('does not mark an unchanged project as edited', async () => {
    await editProject({ openRoles: 1 });
    expect(await readProject()).toMatchObject({ editedAt: null });
  });

  it('copies a new title into the applications', async () => {
    await sendApplication(jonas);
    await editProject({ title: 'Cargo bike' });
    await runUpdateTrigger();
    expect(await readApplication(jonas)).toMatchObject({ project: { title: 'Cargo bike' } });
  });

  it('deletes the applications of a deleted project', async () => {
    await sendApplication(jonas);
    await deleteProject();
    await deleteProjectApplications(backend.services, projectId);
    expect(await backend.readCollection('applications')).toEqual([]);
  });

  it('copies a changed profile into the application', async () => {
    await sendApplication(jonas);
    await updateProfile(backend.services, jonas, { displayName: 'Jonas W.', program: 'Physik' });
    await refreshEmbeddedProfiles(backend.services, jonas.userId);
    expect(await readApplication(jonas)).toMatchObject({ applicant: { displayName: 'Jonas W.' } });
  });
});

describe('applyToProject', () => {
  it('notifies the owner', async () => {
    expect(await sendApplication(jonas)).toEqual({ status: 'ok', ...getRequest(jonas) });
    expect(await readNotificationTypes(owner)).toEqual(['applicationReceived']);
  });

  it('counts a pitch in code points', async () => {
    await expect(sendApplication(jonas, '😀'.repeat(10))).rejects.toThrow('pitch: tooShort:20');
    expect(await sendApplication(jonas, '😀'.repeat(500))).toMatchObject({ status: 'ok' });
  });

  it('counts two simultaneous requests of one member once', async () => {
    const results = await Promise.all([sendApplication(jonas), sendApplication(jonas)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['alreadyApplied', 'ok']);
    expect(await readProject()).toMatchObject({ pendingCount: 1 });
  });

  it('refuses a second application after a withdrawal', async () => {
    await sendApplication(jonas);
    await withdrawApplicant(jonas);
    expect(await sendApplication(jonas)).toEqual({ status: 'alreadyApplied' });
  });

  it('refuses the owner', async () => {
    expect(await sendApplication(owner)).toEqual({ status: 'ownProject' });
  });

  it('refuses across a block in either direction', async () => {
    await Promise.all([blockMember(owner, jonas), blockMember(mira, owner)]);
    expect([await sendApplication(jonas), await sendApplication(mira)]).toEqual([
      { status: 'blocked' },
      { status: 'blocked' },
    ]);
  });

  it('refuses a closed project', async () => {
    await closeProject();
    expect(await sendApplication(jonas)).toEqual({ status: 'projectClosed' });
  });

  it('refuses a hidden project', async () => {
    await hideProject();
    expect(await sendApplication(jonas)).toEqual({ status: 'notFound' });
  });
});

describe('with two pending applications', () => {
  beforeEach(async () => {
    await requireOk(sendApplication(jonas));
    await requireOk(sendApplication(mira));
  });

  it('lets only the owner accept and decline, and only the applicant withdraw', async () => {
    await expect(acceptApplicant(jonas, jonas)).rejects.toMatchObject(DENIED);
    await expect(declineApplicant(jonas, mira)).rejects.toMatchObject(DENIED);
    await expect(withdrawApplicant(jonas, owner)).rejects.toMatchObject(DENIED);
  });

  it('closes the project with the last role and notifies both applicants', async () => {
    await acceptApplicant(jonas);
    await runUpdateTrigger();
    expect(await readProject()).toMatchObject({ status: 'closed', openRoles: 0, pendingCount: 0 });
    expect(await readNotificationTypes(jonas)).toEqual(['applicationAccepted']);
    expect(await readNotificationTypes(mira)).toEqual(['applicationDeclined']);
  });

  it('admits exactly one of two simultaneous acceptances for one role', async () => {
    const results = await Promise.all([acceptApplicant(jonas), acceptApplicant(mira)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['ok', 'projectClosed']);
    expect(await readProject()).toMatchObject({ openRoles: 0, acceptedCount: 1 });
  });

  it('records exactly one of a simultaneous acceptance and withdrawal', async () => {
    const results = await Promise.all([acceptApplicant(jonas), withdrawApplicant(jonas)]);
    expect(results.map(({ status }) => status).sort()).toEqual(['alreadyDecided', 'ok']);
  });

  it('fills one role for a repeated acceptance', async () => {
    await editProject({ openRoles: 3 });
    await acceptApplicant(jonas);
    expect(await acceptApplicant(jonas)).toEqual({ status: 'ok' });
    expect(await readProject()).toMatchObject({ status: 'open', openRoles: 2 });
  });

  it('refuses an acceptance across a later block', async () => {
    await blockMember(jonas, owner);
    expect(await acceptApplicant(jonas)).toEqual({ status: 'blocked' });
  });

  it('refuses an acceptance for a hidden project', async () => {
    await hideProject();
    expect(await acceptApplicant(jonas)).toEqual({ status: 'notFound' });
  });

  it('keeps the role open after a decline', async () => {
    await declineApplicant(jonas);
    expect(await readProject()).toMatchObject({ status: 'open', openRoles: 1, pendingCount: 1 });
  });

  it('notifies the owner of a withdrawal', async () => {
    await withdrawApplicant(jonas);
    expect(await readNotificationTypes(owner)).toContain('applicationWithdrawn');
  });

  it('keeps a filled project at 0 roles when an outdated form is saved', async () => {
    await acceptApplicant(jonas);
    await editProject({ openRoles: 2 });
    expect(await readProject()).toMatchObject({ status: 'closed', openRoles: 0 });
  });

  it('declines more applications than fit in one batch', async () => {
    const { firestore } = backend.services;
    const application = await readApplication(mira);
    const batch = firestore.batch().update(firestore.doc(`projects/${projectId}`), { pendingCount: 452 });
    for (let index = 0; index < 450; index += 1)
      batch.set(firestore.doc(`applications/${projectId}_member${index}`), application!);
    await batch.commit();

    await acceptApplicant(jonas);
    await runUpdateTrigger();

    const applications = await backend.readCollection('applications');
    expect(applications.filter(({ state }) => state === 'declined')).toHaveLength(451);
    expect(await readProject()).toMatchObject({ pendingCount: 0 });
  });

  it('counts each decline once when two trigger runs overlap', async () => {
    await closeProject();
    await Promise.all([runUpdateTrigger(), runUpdateTrigger()]);
    expect(await readProject()).toMatchObject({ pendingCount: 0 });
  });

  it('declines them although the project reopens before the trigger runs', async () => {
    await closeProject();
    await reopenProject();
    expect(await readApplication(jonas)).toMatchObject({ state: 'declined' });
    expect(await readProject()).toMatchObject({ status: 'open', openRoles: 3, pendingCount: 0 });
  });

  it('truncates a long title for the name of the team chat', async () => {
    await editProject({ title: 'a'.repeat(120) });
    await acceptApplicant(jonas);
    await runUpdateTrigger();
    expect(await backend.readDocument(teamChatPath)).toMatchObject({ name: `${'a'.repeat(59)}…` });
  });

  it('creates the team chat with the project pinned', async () => {
    await acceptApplicant(jonas);
    await runUpdateTrigger();
    expect(await backend.readDocument(teamChatPath)).toMatchObject({
      adminId: owner.userId,
      memberIds: [owner.userId, jonas.userId],
      contextRef: { type: 'project', id: projectId },
    });
  });

  it('extends the team chat without bringing back a member who left', async () => {
    await editProject({ openRoles: 2 });
    await acceptApplicant(jonas);
    await runUpdateTrigger();
    await leaveGroup(backend.services, jonas, { conversationId: getTeamChatId(projectId) });

    await acceptApplicant(mira);
    await runUpdateTrigger();

    expect(await backend.readDocument(teamChatPath)).toMatchObject({ memberIds: [owner.userId, mira.userId] });
  });
});
