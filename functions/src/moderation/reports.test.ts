import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '@lichthof/domain/core/time';
import { TARGET_TYPES } from '@lichthof/domain/moderation/targets';
import { deleteAccount, eraseMemberData } from '@lichthof/functions/accountData/deleteAccount';
import { deleteContent } from '@lichthof/functions/content/deleteContent';
import { deleteStoredFiles, purgeUnattachedUploads } from '@lichthof/functions/media/deleteMedia';
import { readMedia } from '@lichthof/functions/media/getMedia';
import { createModerationScenario, OFFENDING_TEXT } from '@test/backend/moderationScenario';
import { createReport } from './createReport';
import { purgeEvidence } from './purgeEvidence';

describe('createReport', () => {
  it.each(TARGET_TYPES)('keeps a copy of a reported %s', async (targetType) => {
    const { openCase, readDocument, offender } = await createModerationScenario();
    const { caseId } = await openCase(targetType);
    const { evidence } = (await readDocument(`reports/${caseId}`))!;
    expect(evidence.owner.id).toBe(offender.userId);
    expect(evidence.title || evidence.text).toBe(targetType === 'user' ? 'Marc Lindner' : OFFENDING_TEXT);
  });

  it.each(['message', 'conversation', 'application', 'poll'] as const)(
    'refuses a %s that the member cannot see',
    async (targetType) => {
      const { services, createTarget, createMember } = await createModerationScenario();
      const outsider = await createMember('Noah Klein', 'lmu.de');
      const request = { id: randomUUID(), ...(await createTarget(targetType)), reason: 'spam' };
      expect(await createReport(services, outsider, request)).toEqual({ status: 'notFound' });
    },
  );

  it("refuses the member's own item", async () => {
    const { services, createTarget, offender } = await createModerationScenario();
    expect(
      await createReport(services, offender, { id: randomUUID(), ...(await createTarget('project')), reason: 'spam' }),
    ).toEqual({ status: 'ownContent' });
  });

  it('groups simultaneous reports about one target into one case', async () => {
    const { createTarget, reportTarget, moderator, readCollection } = await createModerationScenario();
    const target = await createTarget('project');
    await Promise.all([reportTarget(target), reportTarget(target, moderator)]);
    expect(await readCollection('moderationCases')).toMatchObject([{ reportCount: 2, reasons: ['harassment'] }]);
  });

  it("ignores a member's second report about an open case", async () => {
    const { openCase, reportTarget, readCollection } = await createModerationScenario();
    await reportTarget((await openCase('project')).target);
    expect(await readCollection('reports')).toHaveLength(1);
  });

  it('does not reopen a decided case for a repeated request', async () => {
    const { services, reporter, openCase, decideCase, readCollection } = await createModerationScenario();
    const { target, caseId } = await openCase('project');
    await decideCase(caseId, 'dismiss');
    expect(await createReport(services, reporter, { id: caseId, ...target, reason: 'harassment' })).toEqual({
      status: 'ok',
    });
    expect(await readCollection('moderationCases')).toMatchObject([{ state: 'dismissed' }]);
  });

  it('opens a new case for a new report after a dismissal', async () => {
    const { openCase, decideCase, reportTarget, readDocument } = await createModerationScenario();
    const { target, caseId } = await openCase('project');
    await decideCase(caseId, 'dismiss');
    expect(await readDocument(`moderationCases/${await reportTarget(target)}`)).toMatchObject({
      state: 'open',
      reportCount: 1,
    });
  });
});

describe('evidence', () => {
  async function reportPhotoMessage() {
    const scenario = await createModerationScenario();
    const { target, caseId } = await scenario.openCase('message');
    const { evidence } = (await scenario.readDocument(`reports/${caseId}`))!;
    const readCopy = ({ userId }: { userId: string }) =>
      readMedia(scenario.services, userId, { key: evidence.files[0].key, size: 'original' });
    return { ...scenario, target, caseId, readCopy };
  }

  it('survives the deletion of the message and of the account', async () => {
    const { services, offender, moderator, target, caseId, readCopy, readDocument, advanceTime } =
      await reportPhotoMessage();
    const { imageKey } = (await readDocument(`messages/${target.targetId}`))!;
    await deleteContent(services, offender, target);
    await deleteStoredFiles(services, imageKey);
    await deleteAccount(services, offender, {});
    await eraseMemberData(services, offender.userId);
    advanceTime(2 * DAY_MS);
    await purgeUnattachedUploads(services);

    expect(await readDocument(`moderationCases/${caseId}`)).toMatchObject({
      evidence: { text: OFFENDING_TEXT, owner: { displayName: 'Marc Lindner' } },
    });
    expect((await readCopy(moderator)).contentType).toBe('image/jpeg');
  });

  it('is withheld from the reporter and from the owner', async () => {
    const { reporter, offender, readCopy } = await reportPhotoMessage();
    await expect(readCopy(reporter)).rejects.toMatchObject({ code: 'permission-denied' });
    await expect(readCopy(offender)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('gives a moderator no access to the original chat image', async () => {
    const { services, moderator, target, readDocument } = await reportPhotoMessage();
    const { imageKey } = (await readDocument(`messages/${target.targetId}`))!;
    await expect(readMedia(services, moderator.userId, { key: imageKey, size: 'original' })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it('is kept until six months after the decision, however old the report is', async () => {
    const { services, caseId, decideCase, advanceTime, readCollection } = await reportPhotoMessage();
    advanceTime(365 * DAY_MS);
    await purgeEvidence(services);
    await decideCase(caseId, 'dismiss');
    advanceTime(180 * DAY_MS);
    await purgeEvidence(services);
    expect(await readCollection('reports')).toHaveLength(1);
  });

  it('is purged six months after the decision', async () => {
    const { services, moderator, caseId, decideCase, advanceTime, readCollection, readCopy } =
      await reportPhotoMessage();
    await decideCase(caseId, 'dismiss');
    advanceTime(181 * DAY_MS);
    await purgeEvidence(services);
    expect(await readCollection('reports')).toEqual([]);
    expect(await readCollection('moderationCases')).toMatchObject([{ evidence: null, action: 'dismiss' }]);
    await expect(readCopy(moderator)).rejects.toMatchObject({ code: 'not-found' });
  });
});
