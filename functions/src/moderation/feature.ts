import type { Feature } from '@lichthof/functions/core/feature';
import { completeAction } from './completeAction';
import { createReport } from './createReport';
import { resolveReport, revertMeasure } from './decisions';
import { notifyModerators } from './notifyModerators';
import { purgeEvidence } from './purgeEvidence';

export const moderationFeature: Feature = {
  operations: { createReport, resolveReport, revertMeasure },
  triggers: {
    onCaseCreated: { collection: 'moderationCases', event: 'created', run: notifyModerators },
    onModerationLogged: { collection: 'moderationLog', event: 'created', run: completeAction },
  },
  scheduledJobs: { purgeEvidence: { schedule: 'every day 03:30', run: purgeEvidence } },
  // A report holds up to 40 MB of files in memory, twice, while it copies them.
  runtimeOptions: { createReport: { memory: '1GiB', concurrency: 4 } },
};
