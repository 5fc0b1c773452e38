import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatRoom } from '@/components/chat/ChatRoom';
import { UnavailableRoom } from '@/components/chat/UnavailableRoom';
import { KeyboardLayout } from '@/components/layout/KeyboardLayout';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useConversation } from '@/queries/chat/conversations';
import type { ScreenProps } from '@/screens/screenProps';

export function ChatRoomScreen({ route, navigation }: ScreenProps<'ChatRoom'>): ReactNode {
  const { conversationId, contextRef } = route.params;
  const { t } = useTranslation();
  const conversation = useConversation(conversationId);
  return (
    <Screen background={conversation ? 'surface' : 'background'}>
      <KeyboardLayout>
        {conversation ? (
          // `navigate` can replace the params of this route with another conversation.
          <ChatRoom
            key={conversationId}
            conversation={conversation}
            attachedContextRef={contextRef}
            onContextClear={() => navigation.setParams({ contextRef: undefined })}
          />
        ) : (
          <>
            <TopBar title={t('chat.room.title')} />
            <UnavailableRoom conversationId={conversationId} conversation={conversation} />
          </>
        )}
      </KeyboardLayout>
    </Screen>
  );
}
