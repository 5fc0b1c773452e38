import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { TYPOGRAPHY, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'textPrimary', isCentered, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], flexShrink: 1, minWidth: 0 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
