import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { Conversation } from '@lichthof/domain/chat/conversations';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { ListStatus, NextPageStatus } from '@/components/status/LoadStatus';
import { StatusMessage } from '@/components/status/StatusMessage';
import { IconButton } from '@/components/ui/IconButton';
import { useMessages } from '@/queries/chat/messages';
import { useOutboxMessages } from '@/queries/chat/outbox';
import type { ListState } from '@/queries/core/listState';
import { createStyles, GUTTER } from '@/theme/theme';
import { MessageRow } from './MessageRow';
import { MessagesSkeleton } from './MessagesSkeleton';
import { buildTimeline, type TimelineItem } from './timeline';
import { UnsentMessageRow } from './UnsentMessageRow';

/** The list follows new messages while it is within this fraction of its height from the end. */
const FOLLOW_THRESHOLD = 0.5;
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: FOLLOW_THRESHOLD };

const getItemId = (item: TimelineItem): string => item.id;
const getItemType = (item: TimelineItem): string => item.type;

function isFarFromEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y > (1 + FOLLOW_THRESHOLD) * layoutMeasurement.height;
}

/** Returns the `onStartReached` handler. The list reports its start only once, so a request waits until it can be served. */
function useOlderPageRequest({ nextPageStatus, loadNextPage }: ListState<unknown>): () => void {
  const isRequested = useRef(false);
  useEffect(() => {
    if (!isRequested.current || nextPageStatus === 'loading') return;
    isRequested.current = false;
    loadNextPage();
  }, [nextPageStatus, loadNextPage]);
  return () => {
    isRequested.current = nextPageStatus === 'loading';
    loadNextPage();
  };
}

export function MessageList({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const messages = useMessages(conversation);
  const unsentMessages = useOutboxMessages(conversation.id);
  const timeline = useMemo(() => buildTimeline(messages.items, unsentMessages), [messages.items, unsentMessages]);
  const requestOlderPage = useOlderPageRequest(messages);
  const lastUnsentMessage = unsentMessages.at(-1);
  const lastQueuedId = lastUnsentMessage?.deliveryState === 'sending' ? lastUnsentMessage.id : null;

  useEffect(() => {
    if (lastQueuedId !== null) listRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }, [lastQueuedId, isMotionReduced]);

  function renderItem({ item }: { item: TimelineItem }): ReactElement {
    if (item.type === 'unsent') return <UnsentMessageRow message={item.message} />;
    const { message, startsDay, startsCluster, endsCluster } = item;
    return (
      <MessageRow
        message={message}
        isInGroup={conversation.kind === 'group'}
        startsDay={startsDay}
        startsCluster={startsCluster}
        endsCluster={endsCluster}
      />
    );
  }

  // The list mounts with its first rows, because only then does it start at the bottom.
  if (timeline.length === 0) {
    return (
      <ScreenScrollView>
        <ListStatus
          list={messages}
          skeleton={<MessagesSkeleton />}
          emptyState={
            <StatusMessage
              icon={MessageCircle}
              title={t('chat.room.emptyTitle')}
              message={t('chat.room.emptyMessage')}
            />
          }
        />
      </ScreenScrollView>
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={timeline}
        keyExtractor={getItemId}
        getItemType={getItemType}
        renderItem={renderItem}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={<NextPageStatus list={messages} />}
        onStartReached={requestOlderPage}
        onStartReachedThreshold={0.5}
        onScroll={({ nativeEvent }) => setIsScrolledUp(isFarFromEnd(nativeEvent))}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <IconButton
          icon={ChevronDown}
          label={t('chat.room.scrollToLatest')}
          tone="surface"
          size={44}
          onPress={() => listRef.current?.scrollToEnd({ animated: !isMotionReduced })}
          style={styles.latestButton}
          shapeStyle={styles.latestButtonShape}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  container: { flex: 1 },
  content: { paddingHorizontal: GUTTER },
  latestButton: { position: 'absolute', right: GUTTER, bottom: 12 },
  latestButtonShape: { boxShadow: shadows.raised },
}));
