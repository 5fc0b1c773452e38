import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { playHaptic, type Haptic } from '@/services/haptics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: 100, easing: Easing.out(Easing.quad) };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress' | 'hitSlop'> {
  onPress?: () => void;
  haptic?: Haptic;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. Its role defaults to button, and it shrinks while pressed. */
export function Touchable({ onPress, haptic, style, ...props }: TouchableProps): ReactNode {
  const scale = useSharedValue(1);
  const pressedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      style={[style, pressedStyle]}
      onPressIn={() => scale.set(withTiming(0.97, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress?.();
      }}
    />
  );
}
