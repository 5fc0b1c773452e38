import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isChatWithFormerMember } from '@lichthof/domain/accountData/formerMember';
import type { ContextRef, Conversation } from '@lichthof/domain/chat/conversations';
import { ClosedChatNotice } from '@/components/accountData/ClosedChatNotice';
import { TopBar } from '@/components/layout/TopBar';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { useMarkAsRead } from '@/queries/chat/readPositions';
import { createStyles, GUTTER } from '@/theme/theme';
import { ChatComposer } from './ChatComposer';
import { ChatRoomHeader } from './ChatRoomHeader';
import { ContextCard } from './contextCards';
import { MessageList } from './MessageList';

interface ChatRoomProps {
  conversation: Conversation;
  attachedContextRef: ContextRef | undefined;
  onContextClear: () => void;
}

export function ChatRoom({ conversation, attachedContextRef, onContextClear }: ChatRoomProps): ReactNode {
  const { id, contextRef } = conversation;
  const { t } = useTranslation();
  const styles = useStyles();
  const isClosed = isChatWithFormerMember(conversation);
  useMarkAsRead(conversation);
  return (
    <>
      {isClosed ? <TopBar title={t('accountData.formerMember')} /> : <ChatRoomHeader conversation={conversation} />}
      <OfflineBanner detail={t('chat.room.offlineDetail')} />
      <View style={styles.body}>
        {/* Two cards and the keyboard would leave no space for messages on a small phone. */}
        {contextRef && !attachedContextRef && (
          <View style={styles.pinnedCard}>
            <ContextCard contextRef={contextRef} />
          </View>
        )}
        <MessageList conversation={conversation} />
        {isClosed ? (
          <ClosedChatNotice />
        ) : (
          <ChatComposer conversationId={id} contextRef={attachedContextRef} onContextClear={onContextClear} />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  body: { flex: 1, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  pinnedCard: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: 6 },
}));
