import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { createStyles, GUTTER } from '@/theme/theme';
import { HeaderActions } from './HeaderActions';
import { HeaderGradient } from './HeaderGradient';

interface TabHeaderProps {
  title: string;
  scopeControl: ReactNode;
  scrollOffset: SharedValue<number>;
  onHeightChange: (height: number) => void;
  /** Floats below the header, wherever that has scrolled to. */
  floatingAction?: ReactNode;
}

/** Lies over a list. As the list scrolls, the controls slide behind the title row, which stays. */
export function TabHeader({
  title,
  scopeControl,
  scrollOffset,
  onHeightChange,
  floatingAction,
}: TabHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [controlsHeight, setControlsHeight] = useState(1);
  const collapsedHeight = useDerivedValue(() => clamp(scrollOffset.get(), 0, controlsHeight));
  const headerStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -collapsedHeight.get() }] }));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: collapsedHeight.get() }] }));
  const controlsStyle = useAnimatedStyle(() => ({ opacity: 1 - (2 * collapsedHeight.get()) / controlsHeight }));

  return (
    <Animated.View style={[styles.header, headerStyle]}>
      <View onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
        <View style={styles.gradientArea}>
          <Animated.View style={[styles.gradient, pinnedStyle]}>
            <HeaderGradient />
          </Animated.View>
          <Animated.View style={[styles.titleRow, { paddingTop: insets.top + 4 }, pinnedStyle]}>
            <Logo />
            <Text
              variant="title1"
              color="onHeader"
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </Text>
            <HeaderActions />
          </Animated.View>
          <Animated.View
            style={[styles.controls, controlsStyle]}
            onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
          >
            {scopeControl}
          </Animated.View>
        </View>
        <OfflineBanner />
      </View>
      <View style={styles.floatingAction}>{floatingAction}</View>
    </Animated.View>
  );
}

const useStyles = createStyles(() => ({
  header: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1, pointerEvents: 'box-none' },
  gradientArea: { overflow: 'hidden' },
  gradient: { position: 'absolute', inset: 0 },
  titleRow: {
    zIndex: 1,
    paddingHorizontal: GUTTER,
    paddingBottom: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  title: { flex: 1 },
  controls: { paddingHorizontal: GUTTER, paddingBottom: 16 },
  floatingAction: { paddingTop: 12, alignItems: 'center', pointerEvents: 'box-none' },
}));
