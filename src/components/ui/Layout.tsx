import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

interface RowProps extends LayoutProps {
  wraps?: boolean;
  /** Separates wrapped lines. Defaults to `gap`. */
  rowGap?: number;
}

export function Row({ gap = 8, rowGap, fills, wraps, style, ...props }: RowProps): ReactNode {
  const layout = {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    gap,
    rowGap,
  } as const;
  return <View {...props} style={[layout, fills && { flex: 1 }, style]} />;
}

export function Column({ gap = 0, fills, style, ...props }: LayoutProps): ReactNode {
  return <View {...props} style={[{ gap }, fills && { flex: 1 }, style]} />;
}
