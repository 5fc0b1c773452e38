import { randomUUID } from 'node:crypto';
import { EXPLANATION_MAX_LENGTH } from '@lichthof/domain/moderation/cases';
import { REPORT_DETAILS_MAX_LENGTH } from '@lichthof/domain/moderation/reports';
import { requireOk } from '@lichthof/dev/seed/actors';
import { backdateServices, type SeedContext } from '@lichthof/dev/seed/seedContext';
import { completeAction } from '@lichthof/functions/moderation/completeAction';
import { createReport } from '@lichthof/functions/moderation/createReport';
import { resolveReport } from '@lichthof/functions/moderation/decisions';
import { createLongText } from './createLongText';
import { createLongestPoll } from './seedLongestPolls';

async function reportNewPoll({ services, members }: SeedContext, prefix: string): Promise<string> {
  const id = randomUUID();
  const targetId = await createLongestPoll(services, members.longestPartner, prefix);
  const details = createLongText(REPORT_DETAILS_MAX_LENGTH);
  // The queue lists the oldest case first, and this one must follow the samples.
  await requireOk(
    createReport(backdateServices(services, 0), members.longest, {
      id,
      targetType: 'poll',
      targetId,
      reason: 'harassment',
      details,
    }),
  );
  return id;
}

/** Creates an open case and a hidden poll. */
export async function seedLongestCases(context: SeedContext): Promise<void> {
  const { services, members } = context;
  await reportNewPoll(context, 'Gemeldete Umfrage');
  const reportId = await reportNewPoll(context, 'Ausgeblendete Umfrage');
  await requireOk(
    resolveReport(services, members.moderator, {
      reportId,
      action: 'hide',
      explanation: createLongText(EXPLANATION_MAX_LENGTH),
    }),
  );
  await completeAction(services, `${reportId}_hide`);
}
