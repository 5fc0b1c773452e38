import { expect, it } from 'vitest';
import { createModerationScenario } from '@test/backend/moderationScenario';
import { notifyModerators } from './notifyModerators';

it('notifies a moderator of a new case, with the case as the target', async () => {
  const { services, moderator, openCase, readCollection } = await createModerationScenario();
  const { caseId } = await openCase('project');
  await notifyModerators(services, caseId);
  expect(await readCollection('notifications')).toMatchObject([
    { type: 'caseOpened', userId: moderator.userId, target: { type: 'moderationCase', id: caseId }, title: '' },
  ]);
});

it('does not notify a moderator of a case about themselves', async () => {
  const { services, moderator, reportTarget, readCollection } = await createModerationScenario();
  await notifyModerators(services, await reportTarget({ targetType: 'user', targetId: moderator.userId }));
  expect(await readCollection('notifications')).toEqual([]);
});
