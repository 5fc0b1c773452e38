import type { QueryClient } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useState, type ComponentType, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppErrorBoundary } from '@/components/app/AppErrorBoundary';
import { StartupGate } from '@/components/app/StartupGate';
import { createLinking } from '@/navigation/linking';
import { RootNavigator } from '@/navigation/RootNavigator';
import { createQueryClient } from '@/queries/core/queryClient';
import { QueryProvider } from '@/queries/core/QueryProvider';
import { ServicesContext, type AppServices } from '@/services/services';
import { ThemeProvider } from '@/theme/ThemeProvider';

export function createApp(services: AppServices, queryClient: QueryClient = createQueryClient()): ComponentType {
  void preventAutoHideAsync();
  return function App(): ReactNode {
    // Created per mount, because Android can start a new activity, with a new launch link, in a running process.
    const [linking] = useState(() => createLinking(services.publicOrigin));
    return (
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <QueryProvider client={queryClient}>
                <StartupGate>
                  <ThemeProvider>
                    <AppErrorBoundary>
                      <RootNavigator linking={linking} />
                    </AppErrorBoundary>
                  </ThemeProvider>
                </StartupGate>
              </QueryProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    );
  };
}
