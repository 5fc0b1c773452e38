import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Poll } from '@lichthof/domain/polls/polls';
import { createDeleteAction } from '@/components/forms/deleteAction';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ReportButton } from '@/components/moderation/ReportButton';
import { ClosedPollView } from '@/components/polls/ClosedPollView';
import { HiddenPollView } from '@/components/polls/HiddenPollView';
import { OpenPollView } from '@/components/polls/OpenPollView';
import { ShareButton } from '@/components/sharing/ShareButton';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { IconButton } from '@/components/ui/IconButton';
import { useAccount } from '@/queries/accounts/session';
import { useDeletePoll, usePoll } from '@/queries/polls/polls';
import { useLiveTally } from '@/queries/polls/results';
import { useOwnVote } from '@/queries/polls/votes';
import type { ScreenProps } from '@/screens/screenProps';
import { showActionMenu } from '@/stores/overlays';
import { showToast } from '@/stores/toast';

export function PollDetailScreen({ route, navigation }: ScreenProps<'PollDetail'>): ReactNode {
  const { pollId } = route.params;
  const { t } = useTranslation();
  const account = useAccount();
  const poll = usePoll(pollId);
  const liveTally = useLiveTally(pollId, poll);
  const ownVote = useOwnVote(pollId);
  const { mutate: deletePoll } = useDeletePoll(pollId);

  function leaveDeletedPoll(): void {
    showToast(t('polls.deleted'));
    navigation.goBack();
  }

  function openMenu(ownPoll: Poll): void {
    const editAction = {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditPoll', { poll: ownPoll }),
    };
    const deleteAction = createDeleteAction({
      title: t('polls.deleteTitle'),
      message: t('polls.deleteMessage'),
      onConfirm: () => deletePoll(undefined, { onSuccess: leaveDeletedPoll }),
    });
    const canEdit = ownPoll.state === 'open' && !ownPoll.hidden && !liveTally?.totalVotes;
    showActionMenu({
      title: t('polls.title'),
      actions: canEdit ? [editAction, deleteAction] : [deleteAction],
    });
  }

  function renderPoll(): ReactNode {
    if (!poll) return <DocumentStatus document={poll} />;
    if (poll.hidden) return <HiddenPollView poll={poll} tally={poll.state === 'closed' ? poll : liveTally} />;
    if (poll.state === 'closed') return <ClosedPollView poll={poll} ownVote={ownVote} />;
    return <OpenPollView poll={poll} tally={liveTally} ownVote={ownVote} />;
  }

  return (
    <Screen>
      <TopBar
        quickActions={poll && <ShareButton type="poll" item={poll} />}
        title={t('polls.title')}
        trailing={
          poll?.creatorId === account.id ? (
            <IconButton icon={Ellipsis} label={t('common.options')} onPress={() => openMenu(poll)} />
          ) : (
            poll && <ReportButton target={{ type: 'poll', item: poll }} />
          )
        }
      />
      <OfflineBanner />
      {renderPoll()}
    </Screen>
  );
}
