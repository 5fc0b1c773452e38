import { setTimeout as delay } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { hasErrorCode } from './firestore';

const MAX_ATTEMPT_COUNT = 50;
const MAX_JITTER_MS = 20;

/** Repeats `attempt`, which reads and then writes with a `lastUpdateTime` precondition, until no other write intervenes. */
export async function retryOnConflict<Result>(attempt: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
    try {
      return await attempt();
    } catch (error) {
      if (!hasErrorCode(error, GrpcStatus.FAILED_PRECONDITION) && !hasErrorCode(error, GrpcStatus.ABORTED)) throw error;
      await delay(Math.random() * MAX_JITTER_MS);
    }
  }
  throw new HttpsError('aborted', `The write conflicted in each of ${MAX_ATTEMPT_COUNT} attempts.`);
}
