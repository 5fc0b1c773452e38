import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { Text } from '@/components/ui/Text';
import { hideToast, useToastStore } from '@/stores/toast';
import { RADII } from '@/theme/theme';

const TOAST_DURATION_MS = 4000;

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  return (
    <KeyboardStickyView style={styles.container}>
      <Snackbar key={toast.id} visible duration={TOAST_DURATION_MS} onDismiss={hideToast} style={styles.toast}>
        <Text variant="label" color="onInverseSurface">
          {toast.message}
        </Text>
      </Snackbar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  // The offset clears the tab bar and the action bar.
  container: { position: 'absolute', top: 0, right: 8, bottom: 76, left: 8, pointerEvents: 'none' },
  toast: { borderRadius: RADII.field },
});
