import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

export function Row({ gap = 8, fills, wraps, style, ...props }: LayoutProps & { wraps?: boolean }): ReactNode {
  const layout = { flexDirection: 'row', alignItems: 'center', flexWrap: wraps ? 'wrap' : 'nowrap', gap } as const;
  return <View {...props} style={[layout, fills && { flex: 1 }, style]} />;
}

export function Column({ gap = 0, fills, style, ...props }: LayoutProps): ReactNode {
  return <View {...props} style={[{ gap }, fills && { flex: 1 }, style]} />;
}
