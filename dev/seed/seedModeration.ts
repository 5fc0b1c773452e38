import { randomUUID } from 'node:crypto';
import type { TargetRef } from '@lichthof/domain/moderation/targets';
import { completeAction } from '@lichthof/functions/moderation/completeAction';
import { createReport } from '@lichthof/functions/moderation/createReport';
import { resolveReport } from '@lichthof/functions/moderation/decisions';
import { requireOk } from './actors';
import { SAMPLE_CASES, type SampleDecision, type SampleReport, type SampleTarget } from './sampleCases';
import { backdateServices, type SeedContext } from './seedContext';
import { seedPost } from './seedFeed';
import { seedListing } from './seedMarket';
import { seedProject } from './seedProjects';

/** Returns the id of the report. */
export async function seedReport(
  { services, members }: SeedContext,
  target: TargetRef,
  { reporter, ageMinutes, ...fields }: SampleReport,
): Promise<string> {
  const id = randomUUID();
  await requireOk(
    createReport(backdateServices(services, ageMinutes), members[reporter], { id, ...target, ...fields }),
  );
  return id;
}

export async function seedDecision(
  { services, members }: SeedContext,
  reportId: string,
  { ageMinutes, ...decision }: SampleDecision,
): Promise<void> {
  const earlierServices = backdateServices(services, ageMinutes);
  await requireOk(resolveReport(earlierServices, members.moderator, { reportId, ...decision }));
  await completeAction(earlierServices, `${reportId}_${decision.action}`);
}

/** Returns the id of the item. */
function seedTarget(context: SeedContext, { type, sample }: SampleTarget): Promise<string> {
  if (type === 'post') return seedPost(context, sample);
  return type === 'listing' ? seedListing(context, sample) : seedProject(context, sample);
}

export async function seedModeration(context: SeedContext): Promise<void> {
  for (const { target, reports, decision } of SAMPLE_CASES) {
    const targetRef = { targetType: target.type, targetId: await seedTarget(context, target) };
    let reportId = '';
    for (const report of reports) reportId = await seedReport(context, targetRef, report);
    if (decision) await seedDecision(context, reportId, decision);
  }
}
