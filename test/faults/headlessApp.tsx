import { NavigationContainer } from '@react-navigation/native';
import { timeoutManager, type QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { StartupGate } from '@/components/app/StartupGate';
import { MemberTasks } from '@/navigation/MemberTasks';
import { AccountContext, useSessionSync } from '@/queries/accounts/session';
import { QueryProvider } from '@/queries/core/QueryProvider';
import { ServicesContext, type AppServices } from '@/services/services';
import { useSessionStore } from '@/stores/session';
import { startApp, stopApp } from '@test/app/phone';
import { backendSettings } from '@test/backendSettings';
import type { TestMember } from '@test/http/httpClient';
import { startFaultProxy, type FaultProxy } from './faultProxy';

const RETRY_DELAY_DIVISOR = 200;

/** The proxies between the app and the emulators. Each test gets new ones. */
export const proxies = {} as Record<'functions' | 'firestore', FaultProxy>;

// The senders wait between retries through TanStack Query's timers.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs / RETRY_DELAY_DIVISOR),
  clearTimeout,
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval,
});

// Firestore logs every closed connection as an error. Its log level stays, because `phone.tsx` reads that log.
const logError = console.error;
console.error = (...values) => {
  if (!String(values[0]).includes('@firebase/firestore')) logError(...values);
};

beforeEach(async () => {
  proxies.functions = await startFaultProxy(backendSettings.ports.functions);
  proxies.firestore = await startFaultProxy(backendSettings.ports.firestore);
});

afterEach(async () => {
  await stopApp();
  for (const proxy of Object.values(proxies)) proxy.close();
});

export function waitUntil(assertion: () => unknown) {
  return waitFor(assertion, { interval: 25, timeout: 60_000 });
}

/**
 * Runs the app behind the proxies with its stores, session and background tasks, but without screens.
 * `result.current` is the latest value of `useSubject`.
 */
export async function startHeadlessApp<Value>(member: TestMember, useSubject?: () => Value) {
  const result = {} as { current: Value };

  function Subject() {
    Object.assign(result, { current: useSubject?.() });
    return <MemberTasks />;
  }

  function Session() {
    useSessionSync();
    const account = useSessionStore((state) => state.account);
    return (
      <AccountContext value={account}>
        <NavigationContainer>{account && <Subject />}</NavigationContainer>
      </AccountContext>
    );
  }

  const createRoot = (services: AppServices, queryClient: QueryClient) => () => (
    <ServicesContext value={services}>
      <QueryProvider client={queryClient}>
        <StartupGate>
          <Session />
        </StartupGate>
      </QueryProvider>
    </ServicesContext>
  );

  await stopApp();
  const ports = { functions: proxies.functions.port, firestore: proxies.firestore.port };
  const services = await startApp({ createRoot, ports });
  const { auth } = services.backend;
  await auth.authStateReady();
  if (auth.currentUser?.uid !== member.id) await signInWithCustomToken(auth, member.customToken);
  await waitUntil(() => expect(useSessionStore.getState().account?.id).toBe(member.id));
  await waitUntil(() => expect(result).toHaveProperty('current'));
  return { result, services };
}
