import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OutboxSectionHeader } from '@/components/chat/OutboxSectionHeader';
import { UnsentMessageRow } from '@/components/chat/UnsentMessageRow';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useOutboxStore } from '@/stores/outbox';
import { GUTTER } from '@/theme/theme';

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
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
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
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
