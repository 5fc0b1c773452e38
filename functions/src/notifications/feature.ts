import type { Feature } from '@lichthof/functions/core/feature';
import { deliverNotification } from './inbox';
import { registerPushToken } from './pushTokens';

export const notificationsFeature: Feature = {
  operations: { registerPushToken },
  triggers: { onNotificationCreated: { collection: 'notifications', event: 'created', run: deliverNotification } },
};
