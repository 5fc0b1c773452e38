import type { Report } from '@lichthof/domain/moderation/reports';
import { createExportSection, type DataModule } from '@lichthof/functions/accountData/dataModule';

export const moderationData: DataModule = {
  exportSections: {
    // The evidence is another member's data.
    reports: createExportSection<Report>('reports', [
      'id',
      'targetType',
      'targetId',
      'reason',
      'details',
      'state',
      'createdAtMs',
    ]),
  },
  // Reports outlast the reporter's account until `purgeEvidence` deletes them.
  deletionSteps: [],
};
