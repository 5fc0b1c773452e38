import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles } from '@/theme/theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 180 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      haptic="selection"
      hitSlop={8}
      onPress={() => onChange(!value)}
      style={[styles.track, value && styles.activeTrack]}
    >
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { width: 48, height: 28, padding: 3, borderRadius: 14, backgroundColor: colors.borderStrong },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface },
}));
