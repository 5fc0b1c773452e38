import { WriteBatch, type Firestore } from 'firebase-admin/firestore';
import { vi } from 'vitest';

const CRASH_MESSAGE = 'Simulated crash.';

/** Runs `action` after the next operation has read its documents and before its batch commits. */
export function runBeforeNextCommit(firestore: Firestore, action: () => Promise<unknown>) {
  const batch = firestore.batch();
  const commitBatch = batch.commit.bind(batch);
  batch.commit = async () => {
    await action();
    return commitBatch();
  };
  vi.spyOn(firestore, 'batch').mockReturnValueOnce(batch);
}

/** Runs `job` as if its process ended after `commitCount` commits. Returns whether it tried to commit more than that. */
export async function runUntilCrash(firestore: Firestore, commitCount: number, job: () => Promise<unknown>) {
  let attemptCount = 0;
  function limitCalls<Target, MethodParameters extends unknown[], Result>(
    method: (this: Target, ...parameters: MethodParameters) => Promise<Result>,
  ) {
    return function (this: Target, ...parameters: MethodParameters) {
      attemptCount += 1;
      return attemptCount > commitCount ? Promise.reject(new Error(CRASH_MESSAGE)) : method.apply(this, parameters);
    };
  }
  // oxlint-disable-next-line typescript/unbound-method -- `limitCalls` passes `this` on.
  const [commit, runTransaction] = [limitCalls(WriteBatch.prototype.commit), limitCalls(firestore.runTransaction)];
  const spies = [
    vi.spyOn(WriteBatch.prototype, 'commit').mockImplementation(commit),
    vi.spyOn(firestore, 'runTransaction').mockImplementation(runTransaction),
  ];
  try {
    await job();
  } catch (error) {
    if (!(error instanceof Error && error.message === CRASH_MESSAGE)) throw error;
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
  return attemptCount > commitCount;
}
