import type { InboxEntry } from '@lichthof/domain/notifications/notifications';
import { resolveSettings } from '@lichthof/domain/notifications/settings';
import {
  createDeleteAllStep,
  createExportSection,
  type DataModule,
  type DeletionStep,
} from '@lichthof/functions/accountData/dataModule';
import { getSettingsRef, type PushToken } from '@lichthof/functions/notifications/references';

const deleteSettings: DeletionStep = async ({ firestore }, user) => {
  await getSettingsRef(firestore, user.id).delete();
};

export const notificationsData: DataModule = {
  exportSections: {
    async *settings(firestore, user) {
      yield resolveSettings((await getSettingsRef(firestore, user.id).get()).data());
    },
    notifications: createExportSection<InboxEntry>('receivedNotifications', [
      'type',
      'target',
      'title',
      'amountCents',
      'explanation',
      'createdAtMs',
      'readAtMs',
    ]),
    devices: createExportSection<PushToken>('pushTokens', ['platform', 'registeredAtMs']),
  },
  deletionSteps: [
    createDeleteAllStep('pushTokens'),
    createDeleteAllStep('receivedNotifications'),
    createDeleteAllStep('causedNotifications'),
    deleteSettings,
  ],
};
