import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatConversationTitle } from '@/i18n/memberNames';
import { useAccount } from '@/queries/accounts/session';
import { useConversation } from '@/queries/chat/conversations';
import { ConversationAvatar } from './ConversationAvatar';

const AVATAR_SIZE = 36;

/** Names the conversation of the unsent messages below it. */
export function OutboxSectionHeader({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const userId = useAccount().id;
  const conversation = useConversation(conversationId);
  const isGone = conversation === null;
  const fallbackTitle = t(isGone ? 'chat.outbox.goneChat' : 'chat.room.title');
  return (
    <Row gap={12} style={styles.header}>
      {conversation ? (
        <ConversationAvatar conversation={conversation} size={AVATAR_SIZE} />
      ) : (
        <IconTile icon={isGone ? MessageCircleOff : MessageCircle} tone="surface" size={AVATAR_SIZE} isRound />
      )}
      <Text variant="sectionTitle" role="heading">
        {conversation ? formatConversationTitle(conversation, userId) : fallbackTitle}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: 12 } });
