import type { ReactNode } from 'react';
import type { Poll } from '@lichthof/domain/polls/polls';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TITLE_MAX_FONT_SCALE } from '@/theme/typography';
import { PollCreatorRow } from './PollCreatorRow';

/** The first card of a poll. Its `children` are the ballot or the results. */
export function QuestionCard({ poll, children }: { poll: Poll; children: ReactNode }): ReactNode {
  return (
    <Card>
      <PollCreatorRow poll={poll} />
      <Text variant="title2" role="heading" maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}>
        {poll.question}
      </Text>
      {children}
    </Card>
  );
}
