import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Radio from 'lucide-react-native/icons/radio';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Poll } from '@lichthof/domain/polls/polls';
import { AuthorRow } from '@/components/members/AuthorRow';
import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/i18n/format';
import { useIsAcceptingVotes } from '@/queries/polls/votes';

function PollStateBadge({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const isAcceptingVotes = useIsAcceptingVotes(poll);
  if (poll.hidden) return <Badge icon={EyeOff} tone="danger" label={t('moderation.hide.state')} />;
  if (isAcceptingVotes) return <Badge icon={Radio} label={t('polls.live')} />;
  return <Badge icon={Lock} tone="neutral" label={t('polls.closed')} />;
}

export function PollCreatorRow({ poll }: { poll: Poll }): ReactNode {
  const { t } = useTranslation();
  const { creator, institution, editedAtMs } = poll;
  const stateBadge = <PollStateBadge poll={poll} />;

  if (creator) {
    const details = joinDetails(institution.shortName, editedAtMs !== null && t('common.edited'));
    return <AuthorRow profile={creator} details={details} badge={stateBadge} />;
  }
  return (
    <Row>
      <Row fills gap={12}>
        <IconTile icon={UserRound} size={36} tone="neutral" isRound />
        <Text variant="label" color="textTertiary">
          {t('accountData.formerMember')}
        </Text>
      </Row>
      {stateBadge}
    </Row>
  );
}
