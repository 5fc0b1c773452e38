import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useKeyboardCoveredInset } from './ActionBar';

/** Shrinks a list and the `ActionBar` below it to the space above the keyboard. */
export function KeyboardLayout({ children }: { children: ReactNode }): ReactNode {
  const coveredInset = useKeyboardCoveredInset();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-coveredInset} style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
