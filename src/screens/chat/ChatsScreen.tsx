import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Users from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConversationKind } from '@lichthof/domain/chat/conversations';
import { ConversationRow } from '@/components/chat/ConversationRow';
import { OutboxLink } from '@/components/chat/OutboxLink';
import { TabListScreen } from '@/components/layout/TabListScreen';
import { CardRowsSkeleton } from '@/components/status/CardRowsSkeleton';
import { StatusMessage } from '@/components/status/StatusMessage';
import { getRowPosition } from '@/components/ui/CardRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useConversations } from '@/queries/chat/conversations';
import { useStalledMessageCount } from '@/queries/chat/outbox';
import type { ScreenProps } from '@/screens/screenProps';

export function ChatsScreen({ navigation }: ScreenProps<'Chats'>): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ConversationKind | 'all'>('all');
  const conversations = useConversations(filter === 'all' ? undefined : filter);
  const stalledCount = useStalledMessageCount();
  const createAction = { label: t('chat.group.new'), icon: SquarePen, onPress: () => navigation.navigate('NewGroup') };

  function renderEmptyState(): ReactElement {
    if (filter === 'group') {
      return (
        <StatusMessage
          icon={Users}
          title={t('chat.empty.groupTitle')}
          message={t('chat.empty.groupMessage')}
          action={createAction}
        />
      );
    }
    return (
      <StatusMessage
        icon={MessageCircle}
        title={t('chat.empty.title')}
        message={t('chat.empty.message')}
        action={{ label: t('chat.empty.openFeed'), onPress: () => navigation.navigate('Feed') }}
        link={createAction}
      />
    );
  }

  return (
    <TabListScreen
      title={t('chat.tab')}
      searchType="user"
      scopeControl={
        <SegmentedControl
          isOnHeader
          value={filter}
          onChange={setFilter}
          segments={[
            { value: 'all', label: t('common.all') },
            { value: 'direct', label: t('chat.filters.direct') },
            { value: 'group', label: t('chat.filters.group') },
          ]}
        />
      }
      list={conversations}
      listHeader={stalledCount > 0 && <OutboxLink messageCount={stalledCount} />}
      renderItem={({ item, index }) => (
        <ConversationRow conversation={item} {...getRowPosition(index, conversations.items.length)} />
      )}
      ItemSeparatorComponent={null}
      skeleton={<CardRowsSkeleton />}
      emptyState={renderEmptyState()}
      createAction={createAction}
    />
  );
}
