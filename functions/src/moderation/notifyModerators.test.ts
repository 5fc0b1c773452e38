import { expect, it } from 'vitest';
import { readRecordedPushes } from '@lichthof/dev/functions/recordingPushSender';
import { registerPushToken } from '@lichthof/functions/notifications/pushTokens';
import { createModerationScenario } from '@test/backend/moderationScenario';
import { notifyModerators } from './notifyModerators';

async function createScenario() {
  const scenario = await createModerationScenario();
  const { services, moderator } = scenario;
  await registerPushToken(services, moderator, { platform: 'android', token: 'moderator-phone' });
  return { ...scenario, readPushes: () => readRecordedPushes(services.firestore, moderator.userId) };
}

it('pushes a new case to a moderator, with the case as the target', async () => {
  const { services, openCase, readPushes } = await createScenario();
  const { caseId } = await openCase('project');
  await notifyModerators(services, caseId);
  expect(await readPushes()).toMatchObject([{ data: { targetType: 'moderationCase', targetId: caseId } }]);
});

it('writes no inbox entry, whose type release 1.0.0 could not show', async () => {
  const { services, openCase, readCollection } = await createScenario();
  await notifyModerators(services, (await openCase('project')).caseId);
  expect(await readCollection('notifications')).toEqual([]);
});

it('does not notify a moderator of a case about themselves', async () => {
  const { services, moderator, reportTarget, readPushes } = await createScenario();
  await notifyModerators(services, await reportTarget({ targetType: 'user', targetId: moderator.userId }));
  expect(await readPushes()).toEqual([]);
});
