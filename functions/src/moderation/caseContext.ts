import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { User } from '@lichthof/domain/accounts/users';
import type { LoggedAction, ModerationCase } from '@lichthof/domain/moderation/cases';
import type { NoticeEvent } from '@lichthof/domain/moderation/notices';
import { getUserRef } from '@lichthof/functions/accounts/references';
import { addNotification } from '@lichthof/functions/notifications/inbox';
import type { Services } from '@lichthof/functions/services/services';
import { buildNotice, getExcerpt } from './notices';
import { getCaseRef, getLogEntryRef } from './references';

/** One moderator's transaction on one case. */
export interface CaseContext extends Services {
  transaction: Transaction;
  moderatorId: string;
  moderationCase: ModerationCase;
  /** Null if the account is deleted or being deleted. */
  owner: User | null;
}

/** Returns null if the account is deleted or being deleted. */
export async function readAccount(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<User | null> {
  const user = (await transaction.get(getUserRef(firestore, userId))).data();
  return user && user.status !== 'deleted' ? user : null;
}

export async function readCaseContext(
  services: Services,
  transaction: Transaction,
  moderatorId: string,
  caseId: string,
): Promise<CaseContext | null> {
  const moderationCase = (await transaction.get(getCaseRef(services.firestore, caseId))).data();
  if (!moderationCase) return null;
  const { ownerId } = moderationCase;
  const owner = ownerId === null ? null : await readAccount(services.firestore, transaction, ownerId);
  return { ...services, transaction, moderatorId, moderationCase, owner };
}

export function logAction(
  { firestore, clock, transaction, moderatorId, moderationCase }: CaseContext,
  action: LoggedAction,
  explanation = '',
): void {
  const { id: caseId, targetType, targetId } = moderationCase;
  const id = `${caseId}_${action}`;
  transaction.create(getLogEntryRef(firestore, id), {
    id,
    caseId,
    targetType,
    targetId,
    moderatorId,
    action,
    explanation,
    createdAtMs: clock.getTimeMs(),
  });
}

export function notifyOwner(
  { firestore, clock, transaction, moderationCase, owner }: CaseContext,
  event: NoticeEvent,
): void {
  if (!owner) return;
  const fields = {
    sourceId: moderationCase.id,
    userId: owner.id,
    excerpt: getExcerpt(moderationCase),
    createdAtMs: clock.getTimeMs(),
  };
  addNotification(firestore, transaction, buildNotice(event, fields));
}
