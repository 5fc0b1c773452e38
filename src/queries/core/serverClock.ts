import { useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE_MS, SECOND_MS } from '@lichthof/domain/core/time';
import { fetchClockOffsetMs } from '@/api/serverClock';
import { useServices } from '@/services/services';

const TICK_INTERVAL_MS = SECOND_MS / 4;
const tickListeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

/** One timer serves every countdown, and runs only while one is mounted. */
function subscribeToTicks(listener: () => void): () => void {
  if (tickListeners.size === 0)
    ticker = setInterval(() => tickListeners.forEach((notify) => notify()), TICK_INTERVAL_MS);
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) clearInterval(ticker);
  };
}

/** Returns a function that reads the server's time. It uses the phone's until the offset is known. */
export function useServerClock(): () => number {
  const { backend } = useServices();
  const { data: offsetMs = 0 } = useQuery({
    queryKey: ['clockOffset'],
    queryFn: () => fetchClockOffsetMs(backend),
    staleTime: 5 * MINUTE_MS,
    // The phone's clock can be changed while the app is in the background.
    refetchOnWindowFocus: 'always',
  });
  return useCallback(() => Date.now() + offsetMs, [offsetMs]);
}

/** Returns a primitive that is derived from the server's time, and renders the caller only when that changes. */
export function useServerTimeValue<Value extends string | number | boolean>(derive: (nowMs: number) => Value): Value {
  const getNowMs = useServerClock();
  return useSyncExternalStore(subscribeToTicks, () => derive(getNowMs()));
}

/** Returns the server's time, rounded down to a multiple of `intervalMs`. */
export function useServerNowMs(intervalMs: number): number {
  return useServerTimeValue((nowMs) => nowMs - (nowMs % intervalMs));
}

export function useHasPassed(deadlineMs: number | null): boolean {
  return useServerTimeValue((nowMs) => deadlineMs !== null && nowMs >= deadlineMs);
}
