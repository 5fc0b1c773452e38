import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, GUTTER } from '@/theme/theme';

/** The bar at the bottom of a screen that holds its main action. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 12);
  return <View style={[useStyles().bar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    paddingTop: 12,
    paddingHorizontal: GUTTER,
    gap: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
