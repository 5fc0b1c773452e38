import type { Suspension, User } from '@lichthof/domain/accounts/users';
import { getEmailAddressRef, getUserRef } from '@lichthof/functions/accounts/references';
import { notifyOwner, readAccount, type CaseContext } from './caseContext';
import { getCaseRef, getReportedTargetRef } from './references';

/** What a suspension applies to: an account, or the address of the deleted account `userId`. */
export type SuspensionSubject =
  | { type: 'account'; userId: string; account: User }
  | { type: 'address'; userId: string; addressId: string; pendingUserId: string | null };

/**
 * Follows the address of an owner who has deleted their account, so that deleting and registering again evades nothing.
 * Returns null if the case has no record of that address.
 */
export async function readSuspensionSubject({
  firestore,
  transaction,
  moderationCase,
  owner,
}: CaseContext): Promise<SuspensionSubject | null> {
  if (owner) return { type: 'account', userId: owner.id, account: owner };
  const { ownerId } = moderationCase;
  const addressId = (await transaction.get(getReportedTargetRef(firestore, moderationCase))).data()?.ownerAddressId;
  if (ownerId === null || !addressId) return null;

  const userId = (await transaction.get(getEmailAddressRef(firestore, addressId))).data()?.userId ?? ownerId;
  const account = await readAccount(firestore, transaction, userId);
  if (!account) return { type: 'address', userId, addressId, pendingUserId: null };
  // Anyone can create a pending account by typing the address, so it is deleted instead of being kept as suspended.
  if (account.status === 'pending') return { type: 'address', userId: ownerId, addressId, pendingUserId: userId };
  return { type: 'account', userId, account };
}

/** An account is suspended while any case suspends it. */
function writeSuspensions({ firestore, transaction }: CaseContext, userId: string, suspensions: Suspension[]): void {
  transaction.update(getUserRef(firestore, userId), {
    suspensions,
    status: suspensions.length > 0 ? 'suspended' : 'active',
  });
}

export function applySuspension(context: CaseContext, subject: SuspensionSubject, explanation: string): void {
  const { firestore, site, transaction, moderationCase } = context;
  // A reversal finds the subject through `ownerId`.
  transaction.update(getCaseRef(firestore, moderationCase.id), { ownerId: subject.userId });
  if (subject.type === 'address') {
    // `verifyLink` refuses an address whose record outlives its account.
    transaction.set(getEmailAddressRef(firestore, subject.addressId), { userId: subject.userId, sendTimesMs: [] });
    if (subject.pendingUserId !== null) transaction.delete(getUserRef(firestore, subject.pendingUserId));
    return;
  }
  const { account } = subject;
  writeSuspensions(context, account.id, [...(account.suspensions ?? []), { caseId: moderationCase.id, explanation }]);
  notifyOwner(
    { ...context, owner: account },
    { type: 'accountSuspended', explanation, contactEmail: site.operator.email },
  );
}

export function getOtherSuspensions({ owner, moderationCase }: CaseContext): Suspension[] {
  return owner?.suspensions?.filter(({ caseId }) => caseId !== moderationCase.id) ?? [];
}

/** `onModerationLogged` frees the address of a deleted account. */
export function liftSuspension(context: CaseContext): void {
  if (!context.owner) return;
  const suspensions = getOtherSuspensions(context);
  writeSuspensions(context, context.owner.id, suspensions);
  if (suspensions.length === 0) notifyOwner(context, { type: 'suspensionLifted' });
}
