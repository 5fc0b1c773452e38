import type { ListRenderItem } from '@shopify/flash-list';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Poll } from '@lichthof/domain/polls/polls';
import { TabListScreen } from '@/components/layout/TabListScreen';
import { PollCard } from '@/components/polls/PollCard';
import { CardListSkeleton } from '@/components/status/Skeleton';
import { StatusMessage } from '@/components/status/StatusMessage';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePolls, type PollScope } from '@/queries/polls/polls';
import type { ScreenProps } from '@/screens/screenProps';

const SCOPES: PollScope[] = ['open', 'closed', 'mine'];

const renderPoll: ListRenderItem<Poll> = ({ item }) => <PollCard poll={item} />;
const getPollState = (poll: Poll): string => poll.state;

export function PollsScreen({ navigation }: ScreenProps<'Polls'>): ReactNode {
  const { t } = useTranslation();
  const [scope, setScope] = useState<PollScope>('open');
  const polls = usePolls(scope);
  const segments = SCOPES.map((value) => ({ value, label: t(`polls.scopes.${value}`) }));
  const createAction = { label: t('polls.create'), icon: Plus, onPress: () => navigation.navigate('CreatePoll') };
  return (
    <TabListScreen
      title={t('polls.tab')}
      searchType="poll"
      scopeControl={<SegmentedControl isOnHeader segments={segments} value={scope} onChange={setScope} />}
      list={polls}
      renderItem={renderPoll}
      getItemType={getPollState}
      skeleton={<CardListSkeleton />}
      emptyState={
        <StatusMessage
          icon={ChartPie}
          title={t(`polls.empty.${scope}.title`)}
          message={t(`polls.empty.${scope}.message`)}
          action={createAction}
        />
      }
      createAction={createAction}
    />
  );
}
