import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButtonToneContext } from '@/components/ui/IconButton';
import { useTheme } from '@/theme/theme';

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

const styles = StyleSheet.create({ fill: { flex: 1 } });
