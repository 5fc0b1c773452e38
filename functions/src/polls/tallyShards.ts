import { randomInt } from 'node:crypto';
import { FieldValue, type DocumentReference, type Firestore, type WriteBatch } from 'firebase-admin/firestore';
import type { Poll } from '@lichthof/domain/polls/polls';
import { sumTallies, TALLY_SHARD_COUNT, type Tally } from '@lichthof/domain/polls/tallies';
import { getShardRef, type PollVersion } from './references';

type PollOptions = PollVersion & Pick<Poll, 'options'>;

/** A batch or a transaction. */
interface ShardCreator {
  create(ref: DocumentReference<Tally>, shard: Tally): unknown;
}

export function getShardRefs(firestore: Firestore, poll: PollVersion): DocumentReference<Tally>[] {
  return Array.from({ length: TALLY_SHARD_COUNT }, (_, index) => getShardRef(firestore, poll, index));
}

export function createShards(firestore: Firestore, writer: ShardCreator, poll: PollOptions): void {
  for (const ref of getShardRefs(firestore, poll)) writer.create(ref, sumTallies(poll.options, []));
}

/** Counts one voter in a random shard. `batch` fails with NOT_FOUND if the shards have been deleted. */
export function incrementShard(firestore: Firestore, batch: WriteBatch, poll: PollVersion, optionIds: string[]): void {
  const fields = ['totalVotes', ...optionIds.map((id) => `counts.${id}`)];
  const increments = Object.fromEntries(fields.map((field) => [field, FieldValue.increment(1)]));
  batch.update(getShardRef(firestore, poll, randomInt(TALLY_SHARD_COUNT)), increments);
}

/**
 * Adds the deletion of the shards to `batch` and returns their sum. The sum is final if `batch` commits:
 * a vote before the commit fails the batch with FAILED_PRECONDITION, and a vote after it finds no shard.
 */
export async function finalizeShards(firestore: Firestore, batch: WriteBatch, poll: PollOptions): Promise<Tally> {
  const snapshots = await Promise.all(getShardRefs(firestore, poll).map((ref) => ref.get()));
  for (const { ref, updateTime } of snapshots.filter((snapshot) => snapshot.exists)) {
    batch.delete(ref, { lastUpdateTime: updateTime });
  }
  return sumTallies(
    poll.options,
    snapshots.flatMap((snapshot) => snapshot.data() ?? []),
  );
}
