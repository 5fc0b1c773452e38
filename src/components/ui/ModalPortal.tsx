import { useEffectEvent, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { registerModal, useModalStack } from './modalStack';
import { useAnnouncement } from './useAnnouncement';

interface ModalPortalProps {
  /** Announced when the modal opens. */
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Renders a sheet or dialog above all screens, as the only content that a screen reader can reach. */
export function ModalPortal({ title, onDismiss, children }: ModalPortalProps): ReactNode {
  const id = useId();
  const isCovered = useModalStack(({ modals }) => modals.slice(0, -1).some((modal) => modal.id === id));
  const dismissModal = useEffectEvent(onDismiss);
  useAnnouncement(title);
  useLayoutEffect(() => {
    // The keyboard of the screen below would cover the modal's buttons.
    Keyboard.dismiss();
    return registerModal({ id, dismiss: () => dismissModal() });
  }, [id]);
  return (
    <Portal>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        onAccessibilityEscape={onDismiss}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

/** Hides `children` from screen readers while a modal is open. `aria-modal` does that on neither platform. */
export function ModalBackground({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useModalStack(({ modals }) => modals.length > 0);
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.background}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
