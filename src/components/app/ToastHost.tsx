import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { hideToast, useToastStore } from '@/stores/toast';
import { RADII } from '@/theme/theme';

const TOAST_DURATION_MS = 4000;

function Toast({ message }: { message: string }): ReactNode {
  // Paper ignores the system's reduced-motion setting once it has a custom theme.
  const animation = { scale: useReducedMotion() ? 0 : 1 };
  useAnnouncement(message);
  return (
    <KeyboardStickyView style={styles.container}>
      <Snackbar
        visible
        duration={TOAST_DURATION_MS}
        theme={{ animation }}
        aria-live="off"
        onDismiss={hideToast}
        style={styles.toast}
      >
        <Text variant="label" color="onInverseSurface">
          {message}
        </Text>
      </Snackbar>
    </KeyboardStickyView>
  );
}

export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  return toast && <Toast key={toast.id} message={toast.message} />;
}

const styles = StyleSheet.create({
  // The offset clears the tab bar and the action bar.
  container: { position: 'absolute', top: 0, right: 8, bottom: 76, left: 8, pointerEvents: 'none' },
  toast: { borderRadius: RADII.field },
});
