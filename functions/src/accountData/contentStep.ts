import type { MemberReferenceName } from '@lichthof/domain/accountData/memberReferences';
import type { ContentType } from '@lichthof/domain/content/content';
import type { ContentDeleter } from '@lichthof/functions/content/contentDefinition';
import { redactNotifications } from '@lichthof/functions/notifications/inbox';
import { createConcurrentStep, type DeletionStep } from './dataModule';

/** Deletes the member's items of `type`, and their titles from other members' notifications. */
export function createContentStep(
  referenceName: MemberReferenceName,
  type: ContentType,
  deleteItem: ContentDeleter,
): DeletionStep {
  return createConcurrentStep(referenceName, async (services, user, id) => {
    // A run that follows a crash finds only the items that still exist, so this call precedes the deletion.
    await redactNotifications(services.firestore, { type, id });
    await deleteItem(services, user, id);
  });
}
