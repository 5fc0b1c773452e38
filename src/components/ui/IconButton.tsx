import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Haptic } from '@/services/haptics';
import { useTheme, type Theme, type ToneName } from '@/theme/theme';
import { Touchable } from './Touchable';
import { getTargetStyle } from './touchTarget';

type IconButtonTone = ToneName | 'plain' | 'header' | 'photo';

/** The default tone, which a screen sets so that its buttons stand out from its background. */
export const IconButtonToneContext = createContext<IconButtonTone>('neutral');

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  tone?: IconButtonTone;
  size?: number;
  haptic?: Haptic;
  isDisabled?: boolean;
  /** Fills the outline of the icon. */
  isFilled?: boolean;
  /** Positions the button in its parent. */
  style?: StyleProp<ViewStyle>;
  /** Overrides the radius or shadow of the visible shape. */
  shapeStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function getColors(
  { colors, tones }: Theme,
  tone: IconButtonTone,
): { fill: string; foreground: string; outline?: string } {
  switch (tone) {
    case 'plain':
      return { fill: 'transparent', foreground: colors.textTertiary };
    case 'header':
      return { fill: colors.headerControl, foreground: colors.onHeader, outline: colors.headerControlOutline };
    case 'photo':
      return { fill: colors.photoControl, foreground: colors.onPhoto };
    default:
      return tones[tone];
  }
}

function getIconSize(buttonSize: number): number {
  if (buttonSize < 32) return 14;
  return buttonSize < 56 ? 20 : 26;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const {
    icon: Glyph,
    label,
    onPress,
    tone,
    size = 40,
    haptic,
    isDisabled,
    isFilled,
    style,
    shapeStyle,
    children,
  } = props;
  const { fill, foreground, outline } = getColors(useTheme(), tone ?? use(IconButtonToneContext));
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      haptic={haptic}
      disabled={isDisabled}
      style={[getTargetStyle({ width: size, height: size }), style]}
    >
      <View
        style={[
          { width: size, height: size, borderRadius: size / 2, alignItems: 'center', justifyContent: 'center' },
          { backgroundColor: fill, borderColor: outline, borderWidth: outline ? 1 : 0, opacity: isDisabled ? 0.45 : 1 },
          shapeStyle,
        ]}
      >
        <Glyph size={getIconSize(size)} color={foreground} fill={isFilled ? foreground : 'none'} />
        {children}
      </View>
    </Touchable>
  );
}
