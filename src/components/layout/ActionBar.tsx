import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, GUTTER } from '@/theme/theme';

const BAR_PADDING = 12;

/** Returns the part of the bar's bottom padding that only clears the home indicator, and that the keyboard may cover. */
export function useKeyboardCoveredInset(): number {
  return Math.max(0, useSafeAreaInsets().bottom - BAR_PADDING);
}

/** The bar at the bottom of a screen that holds its main action. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = BAR_PADDING + useKeyboardCoveredInset();
  return <View style={[useStyles().bar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingTop: BAR_PADDING,
    paddingHorizontal: GUTTER,
    gap: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
