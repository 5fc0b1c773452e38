import { useQuery, type QueryKey } from '@tanstack/react-query';
import { getRefusal } from '@/services/refusalError';
import { getRetryDelayMs, isTransientError } from './retry';

const RETRY_COUNT = 5;

/**
 * Sends the request that closes an auction or a poll once `isDue` and the phone is online.
 * A failure is not shown, because the scheduled job follows.
 */
export function useDueRequest(queryKey: QueryKey, isDue: boolean, sendRequest: () => Promise<unknown>): void {
  useQuery({
    queryKey,
    queryFn: () => sendRequest().then(() => null),
    enabled: isDue,
    // The phone's estimate of the server time can be slightly ahead.
    retry: (failureCount, error) =>
      failureCount < RETRY_COUNT && (isTransientError(error) || getRefusal(error, 'notDue') !== null),
    retryDelay: getRetryDelayMs,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}
