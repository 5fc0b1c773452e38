import { hashKey, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Observer, Unsubscribe } from '@/api/firestore';
import { useIsForeground, useReportInterruption } from './connectivity';
import { getBackoffMs } from './retry';

// A listener that starts from cached documents is briefly out of sync although the connection is fine.
const STALE_GRACE_PERIOD_MS = 4000;

interface ListenerOptions<Value> {
  /** The listener restarts when the key changes. */
  key: QueryKey;
  isEnabled: boolean;
  listen: (observer: Observer<Value>) => Unsubscribe;
  onValue: (value: Value) => void;
}

/** Runs a Firestore listener while the app is in the foreground, and resubscribes with backoff after a failure. */
export function useListener<Value>({ key, isEnabled, listen, onValue }: ListenerOptions<Value>): void {
  const [isInterrupted, setIsInterrupted] = useState(false);
  const shouldListen = useIsForeground() && isEnabled;
  const keyHash = hashKey(key);
  const startListener = useEffectEvent(listen);
  const emitValue = useEffectEvent(onValue);
  useReportInterruption(shouldListen && isInterrupted);

  useEffect(() => {
    if (!shouldListen) return undefined;
    let failureCount = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe: Unsubscribe;

    const observer: Observer<Value> = {
      onValue(value) {
        clearTimeout(timer);
        failureCount = 0;
        setIsInterrupted(false);
        emitValue(value);
      },
      onStale() {
        clearTimeout(timer);
        timer = setTimeout(() => setIsInterrupted(true), STALE_GRACE_PERIOD_MS);
      },
      onError() {
        clearTimeout(timer);
        unsubscribe();
        setIsInterrupted(true);
        timer = setTimeout(() => (unsubscribe = startListener(observer)), getBackoffMs(failureCount++));
      },
    };
    unsubscribe = startListener(observer);
    return () => {
      clearTimeout(timer);
      unsubscribe();
      setIsInterrupted(false);
    };
  }, [keyHash, shouldListen]);
}
