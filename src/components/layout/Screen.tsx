import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButtonToneContext } from '@/components/ui/IconButton';
import { GUTTER, useTheme } from '@/theme/theme';
import { useKeyboardCoveredInset } from './ActionBar';

interface ScreenProps {
  background?: 'background' | 'surface';
  /** The screen draws the green header behind the status bar itself. */
  hasHeaderGradient?: boolean;
  children: ReactNode;
}

/** The root of every screen: background, status bar and top inset. */
export function Screen({ background = 'background', hasHeaderGradient, children }: ScreenProps): ReactNode {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      style={[styles.fill, { backgroundColor: colors[background], paddingTop: hasHeaderGradient ? 0 : insets.top }]}
    >
      {isFocused && <StatusBar style={isDark || hasHeaderGradient ? 'light' : 'dark'} />}
      <IconButtonToneContext value={background === 'surface' ? 'neutral' : 'surface'}>{children}</IconButtonToneContext>
    </View>
  );
}

/** Scrollable content that ends above the home indicator. */
export function ScreenScrollView({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  return (
    <ScrollView ref={ref} contentContainerStyle={[styles.content, { paddingBottom }]}>
      {children}
    </ScrollView>
  );
}

/** Shrinks a list and the `ActionBar` below it to the space above the keyboard. */
export function KeyboardLayout({ children }: { children: ReactNode }): ReactNode {
  const coveredInset = useKeyboardCoveredInset();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-coveredInset} style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 4, gap: 12 },
});
