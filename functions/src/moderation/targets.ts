import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { User } from '@lichthof/domain/accounts/users';
import type { ReportTarget, TargetRef, TargetType } from '@lichthof/domain/moderation/targets';
import { isInAudience } from '@lichthof/domain/polls/polls';
import { getDocumentRef } from '@lichthof/functions/core/firestore';

const COLLECTIONS: Record<TargetType, string> = {
  post: 'posts',
  comment: 'comments',
  listing: 'listings',
  project: 'projects',
  application: 'applications',
  poll: 'polls',
  message: 'messages',
  conversation: 'conversations',
  user: 'profiles',
};

type TargetItem = ReportTarget['item'];

export function getTargetItemRef(
  firestore: Firestore,
  { targetType, targetId }: TargetRef,
): DocumentReference<TargetItem> {
  return getDocumentRef(firestore, COLLECTIONS[targetType], targetId);
}

export function parseTarget(type: TargetType, snapshot: DocumentSnapshot<TargetItem>): ReportTarget | null {
  const item = snapshot.data();
  return item ? ({ type, item } as ReportTarget) : null;
}

/** Mirrors the read rules in `firestore.rules`. */
async function canSeeTarget(firestore: Firestore, user: User, { type, item }: ReportTarget): Promise<boolean> {
  const canSeeParent = async (targetType: TargetType, targetId: string): Promise<boolean> =>
    (await fetchVisibleTarget(firestore, user, { targetType, targetId })) !== null;

  if (type === 'user') return true;
  if (item.hidden) return false;
  switch (type) {
    case 'post':
    case 'listing':
    case 'project':
      return true;
    case 'comment':
      return canSeeParent('post', item.postId);
    case 'application':
      return user.id === item.ownerId || user.id === item.applicantId;
    case 'poll':
      return isInAudience(item, user.institutionId);
    case 'message':
      return !item.isDeleted && canSeeParent('conversation', item.conversationId);
    case 'conversation':
      return item.memberIds.includes(user.id);
  }
}

/** Returns null alike for a missing item and for one that `user` cannot see. */
export async function fetchVisibleTarget(
  firestore: Firestore,
  user: User,
  targetRef: TargetRef,
): Promise<ReportTarget | null> {
  const target = parseTarget(targetRef.targetType, await getTargetItemRef(firestore, targetRef).get());
  return target && (await canSeeTarget(firestore, user, target)) ? target : null;
}
