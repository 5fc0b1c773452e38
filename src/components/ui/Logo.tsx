import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { LOGO_WINGS_PATH } from '@lichthof/domain/core/logo';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

/** The mark for the green header, or in one `color`. */
export function Logo({ size = 22, color }: { size?: number; color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="22 22 56 56" aria-hidden style={{ flexShrink: 0 }}>
      <Path d={LOGO_WINGS_PATH} fill={colors[color ?? 'onHeader']} />
      <Circle cx={62} cy={38} r={16} fill={colors[color ?? 'accent']} />
    </Svg>
  );
}
