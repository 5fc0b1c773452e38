import { use, type ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { TYPOGRAPHY, type TextVariant } from '@/theme/typography';
import { TextPrimitivesContext } from './textPrimitives';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'textPrimary', isCentered, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const { Text: NativeText } = use(TextPrimitivesContext);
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
