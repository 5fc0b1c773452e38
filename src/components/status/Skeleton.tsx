import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useTheme } from '@/theme/theme';

const APPEAR_DELAY_MS = 150;
const PULSE_PERIOD_MS = 1200;

/** Shows its bars after a short delay and pulses them. With reduced motion they are static. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    const pulse = withRepeat(withTiming(0.6, { duration: PULSE_PERIOD_MS / 2 }), -1, true);
    opacity.set(withDelay(APPEAR_DELAY_MS, withSequence(withTiming(1, { duration: 120 }), pulse)));
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[{ gap: 12 }, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBar({
  width = '100%',
  height = 12,
  radius = height / 2,
}: {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}): ReactNode {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: useTheme().colors.skeleton }} />;
}

/** Placeholders for cards with an author row and text. */
export function CardListSkeleton({ count = 4 }: { count?: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap={12}>
            <SkeletonBar width={36} height={36} />
            <Column fills gap={8}>
              <SkeletonBar width="45%" />
              <SkeletonBar width="30%" height={10} />
            </Column>
          </Row>
          <SkeletonBar width="85%" height={18} />
          <SkeletonBar />
          <SkeletonBar width="60%" />
        </Card>
      ))}
    </Skeleton>
  );
}
