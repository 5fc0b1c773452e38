import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Screen } from '@/components/layout/Screen';
import { PendingStatus } from '@/components/status/LoadStatus';

/** Shows between a sign-in and the arrival of the user document. */
export function AccountLoadingScreen(): ReactNode {
  return (
    <Screen background="surface">
      <PendingStatus skeleton={<ActivityIndicator size={32} style={styles.spinner} />} />
    </Screen>
  );
}

const styles = StyleSheet.create({ spinner: { flex: 1 } });
