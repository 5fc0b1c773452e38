import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import { useServices } from '@/services/services';

const useInterruptionsStore = create<{ count: number }>(() => ({ count: 0 }));

/** Reports the network and foreground state to TanStack Query. */
export function useConnectivitySync(): void {
  const { publicOrigin } = useServices();
  useEffect(() => {
    // NetInfo's default probe contacts a Google host.
    configure({
      reachabilityUrl: `${publicOrigin}/health`,
      reachabilityTest: async (response) => response.status === 204,
      // Each probe invokes a function, and the listeners notice an outage sooner.
      reachabilityLongTimeout: 5 * MINUTE_MS,
    });
    const removeNetworkListener = addEventListener(({ isConnected, isInternetReachable }) =>
      onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
    );
    const appStateListener = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // iOS sends no network events to an app in the background.
      if (state === 'active') void refresh();
    });
    return () => {
      removeNetworkListener();
      appStateListener.remove();
    };
  }, [publicOrigin]);
}

/** Makes the app count as offline while `isInterrupted` is true. */
export function useReportInterruption(isInterrupted: boolean): void {
  useEffect(() => {
    if (!isInterrupted) return undefined;
    useInterruptionsStore.setState(({ count }) => ({ count: count + 1 }));
    return () => useInterruptionsStore.setState(({ count }) => ({ count: count - 1 }));
  }, [isInterrupted]);
}

const subscribeToNetwork = (listener: () => void): (() => void) => onlineManager.subscribe(listener);

/** Returns true without a network, and while a listener has failed or is out of sync. */
export function useIsOffline(): boolean {
  const isOnline = useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
  const isInterrupted = useInterruptionsStore((state) => state.count > 0);
  return !isOnline || isInterrupted;
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
}

function subscribeToFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}
