import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Poll } from '@lichthof/domain/polls/polls';
import { getOptionResults, type Tally } from '@lichthof/domain/polls/tallies';
import { Skeleton, SkeletonBar } from '@/components/status/Skeleton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatNumber } from '@/i18n/format';
import { useIsOffline } from '@/queries/core/connectivity';
import { createStyles } from '@/theme/theme';
import { OptionResultRow } from './OptionResultRow';
import { PollDeadline } from './PollDeadline';

interface PollResultsProps {
  poll: Poll;
  tally: Tally | undefined;
  ownOptionIds?: string[];
}

function PendingResults({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  if (useIsOffline()) return <Text color="textSecondary">{t('common.offline.message')}</Text>;
  return (
    <Skeleton>
      {poll.options.map(({ id }) => (
        <SkeletonBar key={id} height={40} radius={10} />
      ))}
    </Skeleton>
  );
}

export function PollResults({ poll, tally, ownOptionIds = [] }: PollResultsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!tally) return <PendingResults poll={poll} />;
  return (
    <Column gap={14}>
      {getOptionResults(poll.options, tally).map((result) => (
        <OptionResultRow key={result.id} {...result} isOwnChoice={ownOptionIds.includes(result.id)} />
      ))}
      <Row wraps style={styles.footer}>
        <Row gap={6} accessible style={styles.total}>
          <Text variant="title2">{formatNumber(tally.totalVotes)}</Text>
          <Text variant="bodySmall" color="textSecondary">
            {t('polls.voteUnit', { count: tally.totalVotes })}
          </Text>
        </Row>
        <PollDeadline poll={poll} />
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  total: { alignItems: 'baseline' },
  footer: {
    marginTop: 2,
    paddingTop: 14,
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
