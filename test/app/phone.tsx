import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';
import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp, onLog } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, enableNetwork, setLogLevel, terminate } from 'firebase/firestore';
import type { ComponentType } from 'react';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import { createApp } from '@/createApp';
import { cachePersister } from '@/queries/core/cachePersister';
import { createQueryClient } from '@/queries/core/queryClient';
import { createSecurePersistence } from '@/services/securePersistence';
import type { AppServices } from '@/services/services';
import { hideOverlays } from '@/stores/overlays';
import { clearPendingLink } from '@/stores/pendingLink';
import { eraseAccountStores } from '@/stores/persistedStores';
import { usePreferencesStore } from '@/stores/preferences';
import { hideToast } from '@/stores/toast';
import { createEmulatorServices } from '@lichthof/dev/app/emulatorServices';
import { createMemoryFiles } from '@lichthof/dev/app/memoryFiles';
import type { Ports } from '@lichthof/dev/backendSettings';
import { backendSettings } from '@test/backendSettings';
import { fetchWithoutKeepAlive, type TestMember } from '@test/http/httpClient';
import { nativeState, resetNativeState } from './nativeState';

interface AppOptions {
  /** Replaces some of the services with stand-ins. */
  overrideServices?: (services: AppServices) => Partial<AppServices>;
  /** Replaces the ports of some emulators, such as with those of a proxy. */
  ports?: Partial<Ports>;
  /** Replaces the root component of the app. */
  createRoot?: (services: AppServices, queryClient: QueryClient) => ComponentType;
}

const deviceFiles = createMemoryFiles((_blob, fileName) => nativeState.sharedFileNames.push(fileName));
const lostResponseNames = new Set<string>();
let runningApp: { services: AppServices; queryClient: QueryClient; App: ComponentType } | null = null;

setLogLevel('error');

// The Firestore emulator occasionally corrupts a gRPC frame when it answers several listeners at once. The SDK reports
// that as RESOURCE_EXHAUSTED and waits a minute, so reconnect at once. A phone uses WebChannel instead of gRPC.
onLog(({ message }) => {
  const firestore = runningApp?.services.backend.firestore;
  if (firestore && message.includes('Using maximum backoff delay')) {
    void disableNetwork(firestore).then(() => (nativeState.isOnline ? enableNetwork(firestore) : undefined));
  }
});

globalThis.fetch = async (input, init) => {
  const url = input instanceof Request ? input.url : input.toString();
  if (!nativeState.isOnline && url.startsWith('http')) throw new TypeError('Network request failed');
  const response = await fetchWithoutKeepAlive(input, init);
  if (lostResponseNames.delete(url.split('/').at(-1) ?? '')) throw new TypeError('Network request failed');
  return response;
};

/** Lets the next call of the function `name` reach the server, and drops its response. */
export function loseNextResponse(name: string) {
  lostResponseNames.add(name);
}

/** Renders the whole app against the emulators, with whatever the phone has stored. */
export async function startApp({ overrideServices, ports, createRoot = createApp }: AppOptions = {}) {
  const realServices = createEmulatorServices(
    { ...backendSettings, ports: { ...backendSettings.ports, ...ports } },
    {
      persistence: createSecurePersistence(),
      // A response can reach a stopped app, whose process could no longer delete a file.
      deviceFiles: { ...deviceFiles, remove: (id) => runningApp?.services === services && deviceFiles.remove(id) },
    },
  );
  const services: AppServices = { ...realServices, ...overrideServices?.(realServices) };
  const queryClient = createQueryClient();
  if (!nativeState.isOnline) await disableNetwork(services.backend.firestore);
  const App = createRoot(services, queryClient);
  runningApp = { services, queryClient, App };
  render(<App />);
  return services;
}

export async function signInAs(member: TestMember) {
  await signInWithCustomToken(runningApp!.services.backend.auth, member.customToken);
  await screen.findByRole('tab', { name: /Feed/ });
}

export async function startSignedInApp(member: TestMember, options?: AppOptions) {
  const services = await startApp(options);
  await signInAs(member);
  return services;
}

/** Ends the process: the memory is lost, and AsyncStorage, SecureStore and files remain. */
export async function stopApp() {
  if (!runningApp) return;
  const { services, queryClient } = runningApp;
  runningApp = null;
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await cleanupAsync();
  queryClient.clear();
  eraseAccountStores();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  clearPendingLink();
  hideOverlays();
  hideToast();
  await terminate(services.backend.firestore);
  await deleteApp(services.backend.auth.app);
  // Cancels the throttled write of the stopped app, which would otherwise reach the next one.
  await cachePersister.removeClient();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storedEntries.map(([key, value]) => [key, value ?? '']));
}

export async function restartApp(options?: AppOptions) {
  await stopApp();
  return startApp(options);
}

/** Mounts the app again in the same process, as Android does when it starts an activity that it had finished. */
export function recreateActivity() {
  const { App } = runningApp!;
  screen.unmount();
  render(<App />);
}

export async function setOnline(isOnline: boolean) {
  nativeState.isOnline = isOnline;
  if (runningApp) await (isOnline ? enableNetwork : disableNetwork)(runningApp.services.backend.firestore);
  for (const listener of nativeState.networkListeners) listener({ isConnected: isOnline } as object);
}

export function setAppState(state: AppStateStatus) {
  for (const [type, listener] of jest.mocked(AppState).addEventListener.mock.calls) {
    if (type === 'change') listener(state);
  }
}

export function openLink(url: string) {
  jest.mocked(Linking).addEventListener.mock.calls.at(-1)?.[1]({ url });
}

/** Returns everything in AsyncStorage as one text. */
export async function readPhoneStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

/** Waits for the throttled write that persists `text`. */
export async function waitUntilStored(text: string) {
  await waitFor(async () => expect(await readPhoneStorage()).toContain(text));
}

afterEach(async () => {
  setAppState('active');
  await stopApp();
  await AsyncStorage.clear();
  deviceFiles.clear();
  lostResponseNames.clear();
  resetNativeState();
  jest.clearAllMocks();
});
