import type { RateLimitedResult } from '@lichthof/domain/core/results';
import { SECOND_MS } from '@lichthof/domain/core/time';
import { getRefusal, RefusalError } from '@/services/refusalError';

const MAX_BACKOFF_MS = 30 * SECOND_MS;

export function getBackoffMs(failureCount: number): number {
  return Math.min(SECOND_MS * 2 ** failureCount, MAX_BACKOFF_MS);
}

/** Returns whether repeating the same request can succeed. */
export function isTransientError(error: unknown): boolean {
  return !(error instanceof RefusalError) || error.refusal.status === 'rateLimited';
}

export function getRetryDelayMs(failureCount: number, error: unknown): number {
  return getRefusal<RateLimitedResult>(error, 'rateLimited')?.retryAfterMs ?? getBackoffMs(failureCount);
}
