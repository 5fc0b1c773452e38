import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ClosedPoll, Poll } from '@lichthof/domain/polls/polls';
import { getOptionResults } from '@lichthof/domain/polls/tallies';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStoredOwnVote } from '@/stores/ownVotes';
import { createStyles, RADII } from '@/theme/theme';
import { OptionResultRow } from './OptionResultRow';
import { PollCreatorRow } from './PollCreatorRow';
import { PollDeadline } from './PollDeadline';

const MAX_SHOWN_OPTION_COUNT = 3;

function TopResults({ poll, ownOptionIds }: { poll: ClosedPoll; ownOptionIds: string[] }): ReactNode {
  const results = getOptionResults(poll.options, poll).sort((a, b) => b.count - a.count);
  return (
    <Column gap={12}>
      {results.slice(0, MAX_SHOWN_OPTION_COUNT).map((result) => (
        // A recycled card must not animate its bars from another poll's values.
        <OptionResultRow key={`${poll.id}_${result.id}`} {...result} isOwnChoice={ownOptionIds.includes(result.id)} />
      ))}
    </Column>
  );
}

function OptionPreviews({ poll, ownOptionIds }: { poll: Poll; ownOptionIds: string[] }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={6}>
      {poll.options.slice(0, MAX_SHOWN_OPTION_COUNT).map(({ id, label }) => {
        const isOwnChoice = ownOptionIds.includes(id);
        return (
          <View key={id} style={[styles.option, isOwnChoice && styles.ownOption]}>
            <Text
              variant={isOwnChoice ? 'label' : 'bodySmall'}
              color={isOwnChoice ? 'onPrimaryContainer' : 'textSecondary'}
              numberOfLines={1}
            >
              {label}
            </Text>
          </View>
        );
      })}
    </Column>
  );
}

/** Shows no counts for an open poll: its shards would cost eight reads per card. */
export const PollCard = memo(function PollCard({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isCounted, optionIds } = useStoredOwnVote(poll.id);
  const ownOptionIds = isCounted ? optionIds : [];
  const omittedCount = poll.options.length - MAX_SHOWN_OPTION_COUNT;
  return (
    <Card>
      <PollCreatorRow poll={poll} />
      <Touchable onPress={() => navigation.navigate('PollDetail', { pollId: poll.id })} style={styles.content}>
        <Text variant="headline" numberOfLines={3}>
          {poll.question}
        </Text>
        {poll.state === 'closed' ? (
          <TopResults poll={poll} ownOptionIds={ownOptionIds} />
        ) : (
          <OptionPreviews poll={poll} ownOptionIds={ownOptionIds} />
        )}
        {omittedCount > 0 && (
          <Text variant="caption" color="textTertiary">
            {t('polls.moreOptions', { count: omittedCount })}
          </Text>
        )}
        <Row wraps gap={6}>
          <PollDeadline poll={poll} />
          <Badge
            tone="neutral"
            icon={poll.anonymous ? EyeOff : Eye}
            label={t(poll.anonymous ? 'polls.facts.anonymous' : 'polls.facts.named')}
          />
          {isCounted && <Badge icon={Check} label={t('polls.voted')} />}
        </Row>
      </Touchable>
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  content: { gap: 10 },
  option: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.inset,
    backgroundColor: colors.surfaceMuted,
  },
  ownOption: { backgroundColor: colors.primaryContainer },
}));
