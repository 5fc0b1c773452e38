import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { User } from '@lichthof/domain/accounts/users';
import { isInAudience, type Poll } from '@lichthof/domain/polls/polls';

/** Returns null alike for a missing poll, a hidden one and one of another institution. */
export function getVisiblePoll(snapshot: DocumentSnapshot<Poll>, user: User): Poll | null {
  const poll = snapshot.data();
  return poll && !poll.hidden && isInAudience(poll, user.institutionId) ? poll : null;
}
