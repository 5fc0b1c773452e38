import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { Poll } from '@lichthof/domain/polls/polls';
import { getTalliesPath, type Tally } from '@lichthof/domain/polls/tallies';
import { getVoteId, type Vote } from '@lichthof/domain/polls/votes';
import { getDocumentRef } from '@lichthof/functions/core/firestore';

export type PollVersion = Pick<Poll, 'id' | 'version'>;

export function getPollRef(firestore: Firestore, pollId: string): DocumentReference<Poll> {
  return getDocumentRef(firestore, 'polls', pollId);
}

export function getVoteRef(firestore: Firestore, pollId: string, userId: string): DocumentReference<Vote> {
  return getDocumentRef(firestore, 'votes', getVoteId(pollId, userId));
}

/** The id includes the poll's version, so a vote that is in flight during an edit finds no shard and fails. */
export function getShardRef(firestore: Firestore, poll: PollVersion, shardIndex: number): DocumentReference<Tally> {
  return getDocumentRef(firestore, getTalliesPath(poll.id), `${poll.version}_${shardIndex}`);
}
