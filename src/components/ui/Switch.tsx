import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createStyles } from '@/theme/theme';
import { Touchable } from './Touchable';
import { getTargetStyle } from './touchTarget';

const TRACK_SIZE = { width: 48, height: 28 };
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
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: getTargetStyle(TRACK_SIZE),
  track: { ...TRACK_SIZE, padding: 3, borderRadius: 14, backgroundColor: colors.borderStrong },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.surface },
}));
