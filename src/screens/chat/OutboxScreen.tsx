import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OutboxSectionHeader } from '@/components/chat/OutboxSectionHeader';
import { UnsentMessageRow } from '@/components/chat/UnsentMessageRow';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TopBar } from '@/components/layout/TopBar';
import { useContentPadding } from '@/components/layout/useContentPadding';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useOutboxStore } from '@/stores/outbox';

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const outboxMessages = useOutboxStore((state) => state.messages);
  const messages = [...outboxMessages].sort((a, b) => a.conversationId.localeCompare(b.conversationId));
  return (
    <Screen>
      <TopBar title={t('chat.outbox.title')} />
      <OfflineBanner detail={t('chat.room.offlineDetail')} />
      {messages.length === 0 ? (
        <ScreenScrollView>
          <StatusMessage icon={Check} title={t('chat.outbox.emptyTitle')} message={t('chat.outbox.emptyMessage')} />
        </ScreenScrollView>
      ) : (
        <FlashList
          data={messages}
          keyExtractor={({ id }) => id}
          contentContainerStyle={contentPadding}
          renderItem={({ item, index }) => (
            <>
              {messages[index - 1]?.conversationId !== item.conversationId && (
                <OutboxSectionHeader conversationId={item.conversationId} />
              )}
              <UnsentMessageRow message={item} />
            </>
          )}
        />
      )}
    </Screen>
  );
}
