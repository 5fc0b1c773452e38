import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HOUR_MS } from '@lichthof/domain/core/time';
import { isAcceptingVotes, type Poll } from '@lichthof/domain/polls/polls';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { formatCountdown, formatDateTime, formatRemainingTime } from '@/i18n/format';
import { useServerTimeValue } from '@/queries/core/serverClock';

/** Formats the last hour as `m:ss`, because a poll in a lecture hall runs for minutes. */
function formatTimeLeft(remainingMs: number): string {
  return remainingMs < HOUR_MS ? formatCountdown(remainingMs) : formatRemainingTime(remainingMs);
}

/** Shows the countdown, and the closing time once that has passed. A tick renders only this component. */
export function PollDeadline({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const countdown = useServerTimeValue(
    (nowMs) => isAcceptingVotes(poll, nowMs) && formatTimeLeft(poll.closesAtMs - nowMs),
  );
  if (countdown) return <Badge tone="caution" icon={Timer} label={t('polls.remaining', { time: countdown })} />;
  return (
    <Text variant="caption" color="textTertiary">
      {t('polls.closedAt', { time: formatDateTime(poll.closesAtMs) })}
    </Text>
  );
}
