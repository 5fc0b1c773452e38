import type { Feature } from '@lichthof/functions/core/feature';
import { deleteAccount, eraseMemberData, finishAccountDeletions } from './deleteAccount';
import { exportAccountData } from './exportAccountData';

export const accountDataFeature: Feature = {
  operations: { deleteAccount },
  httpHandlers: { exportAccountData },
  triggers: { onAccountDeletionCreated: { collection: 'accountDeletions', event: 'created', run: eraseMemberData } },
  scheduledJobs: { finishAccountDeletions: { schedule: 'every 10 minutes', run: finishAccountDeletions } },
  runtimeOptions: { exportAccountData: { memory: '512MiB', concurrency: 4, timeoutSeconds: 540 } },
};
