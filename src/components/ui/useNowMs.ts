import { useEffect, useState } from 'react';

/** Returns the phone's time and renders the calling component again every `intervalMs`. */
export function useNowMs(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return nowMs;
}
