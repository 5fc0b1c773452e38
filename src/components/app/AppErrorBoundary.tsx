import { useQueryClient } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useCrashReporter } from '@/queries/diagnostics';
import { useSessionStore } from '@/stores/session';
import { createStyles, useTheme } from '@/theme/theme';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={styles.content}>
        <StatusMessage
          icon={TriangleAlert}
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.restart'), onPress: resetErrorBoundary }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

export function AppErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  const queryClient = useQueryClient();
  const reportError = useCrashReporter();

  // Cached data that caused the error would cause it again.
  function clearCachedData(): void {
    queryClient.clear();
    useSessionStore.setState({ account: null });
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={reportError} onReset={clearCachedData}>
      {children}
    </ErrorBoundary>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
