import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

const WINGS_PATH =
  'M22 26a4 4 0 0 1 4-4h10a4 4 0 0 1 4 4v12a22 22 0 0 0 22 22h12a4 4 0 0 1 4 4v10a4 4 0 0 1-4 4H26a4 4 0 0 1-4-4z';

/** The mark for the green header, or in one `color`. */
export function Logo({ size = 22, color }: { size?: number; color?: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="22 22 56 56" aria-hidden style={{ flexShrink: 0 }}>
      <Path d={WINGS_PATH} fill={colors[color ?? 'onHeader']} />
      <Circle cx={62} cy={38} r={16} fill={colors[color ?? 'accent']} />
    </Svg>
  );
}
