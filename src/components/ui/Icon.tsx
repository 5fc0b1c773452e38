import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme, type ToneName } from '@/theme/theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
}

export function Icon({ icon: Glyph, size = 20, color = 'textPrimary' }: IconProps & { color?: ColorName }): ReactNode {
  return <Glyph size={size} color={useTheme().colors[color]} aria-hidden style={{ flexShrink: 0 }} />;
}

/** An icon on a tinted square or circle. `size` is the side of the tile. */
export function IconTile({
  icon: Glyph,
  size = 32,
  tone,
  isRound,
}: IconProps & { tone: ToneName; isRound?: boolean }): ReactNode {
  const { fill, foreground } = useTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: size * (isRound ? 0.5 : 0.3) };
  return (
    <View aria-hidden style={[shape, { backgroundColor: fill, alignItems: 'center', justifyContent: 'center' }]}>
      <Glyph size={Math.max(18, size * 0.46)} color={foreground} />
    </View>
  );
}
