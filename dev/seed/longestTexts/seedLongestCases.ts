import { EXPLANATION_MAX_LENGTH } from '@lichthof/domain/moderation/cases';
import { REPORT_DETAILS_MAX_LENGTH } from '@lichthof/domain/moderation/reports';
import { DAY_MINUTES, type SeedContext } from '@lichthof/dev/seed/seedContext';
import { seedDecision, seedReport } from '@lichthof/dev/seed/seedModeration';
import { createLongText } from './createLongText';
import { createLongestPoll } from './seedLongestPolls';

const DECISION_AGE_MINUTES = 10 * DAY_MINUTES;

/** Returns the id of the report. */
async function reportNewPoll(context: SeedContext, prefix: string): Promise<string> {
  const targetId = await createLongestPoll(context.services, context.members.longestPartner, prefix);
  const details = createLongText(REPORT_DETAILS_MAX_LENGTH);
  // The queue lists the oldest case first, and this one must follow the samples.
  return seedReport(
    context,
    { targetType: 'poll', targetId },
    { reporter: 'longest', ageMinutes: 0, reason: 'harassment', details },
  );
}

/** Creates an open case and a hidden poll. */
export async function seedLongestCases(context: SeedContext): Promise<void> {
  await reportNewPoll(context, 'Gemeldete Umfrage');
  const reportId = await reportNewPoll(context, 'Ausgeblendete Umfrage');
  const explanation = createLongText(EXPLANATION_MAX_LENGTH);
  await seedDecision(context, reportId, { ageMinutes: DECISION_AGE_MINUTES, action: 'hide', explanation });
}
