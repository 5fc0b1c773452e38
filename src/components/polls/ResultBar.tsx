import { useEffect, useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/theme/theme';

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const BAR_HEIGHT = 10;
const WIDTH_TIMING = { duration: 400, easing: Easing.out(Easing.cubic) };

/** A bar that animates to each new `percentage`. It is decorative, so its row states the same value as text. */
export function ResultBar({ percentage, isLeading }: { percentage: number; isLeading: boolean }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const [trackWidth, setTrackWidth] = useState(0);
  const shownPercentage = useSharedValue(percentage);
  useEffect(() => shownPercentage.set(withTiming(percentage, WIDTH_TIMING)), [percentage, shownPercentage]);
  const barProps = useAnimatedProps(() => {
    const width = (trackWidth * shownPercentage.get()) / 100;
    return { width: width > 0 ? Math.max(width, BAR_HEIGHT) : 0 };
  });

  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
            <Stop offset={0} stopColor={colors.primary} />
            <Stop offset={1} stopColor={colors.headerEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.surfaceMuted} />
        <AnimatedRect
          animatedProps={barProps}
          height={BAR_HEIGHT}
          rx={BAR_HEIGHT / 2}
          fill={isLeading ? `url(#${gradientId})` : colors.chartMuted}
        />
      </Svg>
    </View>
  );
}
