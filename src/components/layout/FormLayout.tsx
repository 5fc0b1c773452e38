import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { GUTTER } from '@/theme/theme';
import { ActionBar, useKeyboardCoveredInset } from './ActionBar';

// Keeps the counter or error below the focused input visible.
const FIELD_CLEARANCE = 40;

interface FormLayoutProps {
  footer: ReactNode;
  gutter?: number;
  children: ReactNode;
}

/** Scrolls the fields of a form, and keeps the focused one and the `footer` above the keyboard. */
export function FormLayout({ footer, gutter = GUTTER, children }: FormLayoutProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const coveredInset = useKeyboardCoveredInset();
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: coveredInset }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <ActionBar>{footer}</ActionBar>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingTop: 8, paddingBottom: 24, gap: 16 } });
