import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatCountdown } from '@/i18n/format';
import { useServerTimeValue } from '@/queries/core/serverClock';
import { createStyles, RADII } from '@/theme/theme';

/** Plays when a changed `key` replaces a price or an end time. */
export const VALUE_FADE = FadeIn.duration(200);

export function Countdown({ endsAtMs, isSmall }: { endsAtMs: number; isSmall?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const time = useServerTimeValue((nowMs) => nowMs < endsAtMs && formatCountdown(endsAtMs - nowMs));
  return (
    <Animated.View
      key={endsAtMs}
      entering={VALUE_FADE}
      accessible
      role="timer"
      style={[styles.countdown, isSmall && styles.small]}
    >
      <Icon icon={Timer} size={isSmall ? 13 : 18} color="warning" />
      <Text variant={isSmall ? 'captionStrong' : 'headline'} color="warning" style={styles.time}>
        {time || t('auctions.closing')}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  countdown: {
    minHeight: 34,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADII.inset,
    backgroundColor: colors.warningContainer,
  },
  small: { minHeight: 24, paddingHorizontal: 8, gap: 4 },
  time: { fontVariant: ['tabular-nums'] },
}));
