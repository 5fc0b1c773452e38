import type { ReactNode } from 'react';
import type { Poll } from '@lichthof/domain/polls/polls';
import type { Tally } from '@lichthof/domain/polls/tallies';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { PollResults } from './PollResults';
import { QuestionCard } from './QuestionCard';

/** A hidden poll takes no votes, and its PDF is withheld. */
export function HiddenPollView({ poll, tally }: { poll: Poll; tally: Tally | undefined }): ReactNode {
  return (
    <ScreenScrollView>
      <HiddenNotice />
      <QuestionCard poll={poll}>
        <PollResults poll={poll} tally={tally} />
      </QuestionCard>
    </ScreenScrollView>
  );
}
