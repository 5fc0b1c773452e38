import CheckCheck from 'lucide-react-native/icons/check-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenPoll } from '@lichthof/domain/polls/polls';
import type { Tally } from '@lichthof/domain/polls/tallies';
import { ActionBar } from '@/components/layout/ActionBar';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { useClosePollWhenDue } from '@/queries/polls/results';
import { useIsAcceptingVotes } from '@/queries/polls/votes';
import type { OwnVote } from '@/stores/ownVotes';
import { BallotView } from './BallotView';
import { PollFacts } from './PollFacts';
import { PollResults } from './PollResults';
import { PollStatusRow } from './PollStatusRow';
import { QuestionCard } from './QuestionCard';

interface OpenPollViewProps {
  poll: OpenPoll;
  tally: Tally | undefined;
  ownVote: OwnVote | null;
}

/** A poll whose result the server has not recorded yet: the ballot, or the live results once voting is over for the member. */
export function OpenPollView({ poll, tally, ownVote }: OpenPollViewProps): ReactNode {
  const { t } = useTranslation();
  const isAcceptingVotes = useIsAcceptingVotes(poll);
  useClosePollWhenDue(poll.id, !isAcceptingVotes);
  // The key clears the selection when the creator edits the poll.
  if (isAcceptingVotes && !ownVote) return <BallotView key={poll.version} poll={poll} tally={tally} />;

  const isChoiceKnown = ownVote !== null && ownVote.optionIds.length > 0;
  return (
    <>
      <ScreenScrollView>
        <QuestionCard poll={poll}>
          <PollResults poll={poll} tally={tally} ownOptionIds={ownVote?.optionIds} />
        </QuestionCard>
        <PollFacts poll={poll} />
      </ScreenScrollView>
      <ActionBar>
        {isAcceptingVotes ? (
          <PollStatusRow
            icon={CheckCheck}
            tone="tonal"
            title={t('polls.status.votedTitle')}
            message={t(isChoiceKnown ? 'polls.status.votedMessage' : 'polls.status.votedElsewhereMessage')}
          />
        ) : (
          <PollStatusRow
            icon={Hourglass}
            tone="caution"
            title={t('polls.status.closingTitle')}
            message={t('polls.status.closingMessage')}
          />
        )}
      </ActionBar>
    </>
  );
}
