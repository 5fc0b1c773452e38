import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Conversation } from '@lichthof/domain/chat/conversations';
import { CountBadge } from '@/components/ui/Badge';
import { CardRow, type RowPosition } from '@/components/ui/CardRow';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinDetails } from '@/i18n/format';
import { formatConversationTitle } from '@/i18n/memberNames';
import { useAccount } from '@/queries/accounts/session';
import { useMute, useUnreadCount } from '@/queries/chat/readPositions';
import { formatActivityTime } from './chatTimes';
import { ContextThumbnail } from './contextCards';
import { ConversationAvatar } from './ConversationAvatar';
import { useConversationPreview } from './useConversationPreview';

const PICTURE_SIZE = 48;
// Leaves the row to the title.
const TIME_MAX_FONT_SCALE = 1.3;

export const ConversationRow = memo(function ConversationRow({
  conversation,
  ...position
}: RowPosition & { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = formatConversationTitle(conversation, useAccount().id);
  const preview = useConversationPreview(conversation);
  const unreadCount = useUnreadCount(conversation);
  const { isMuted } = useMute(conversation.id);
  const time = formatActivityTime(conversation.lastMessageAtMs ?? conversation.createdAtMs);
  const isUnread = unreadCount > 0;
  const previewColor = isUnread ? 'textPrimary' : 'textTertiary';

  return (
    <CardRow {...position}>
      <Touchable
        aria-label={joinDetails(
          title,
          preview.text,
          time,
          isUnread && t('chat.list.unread', { count: unreadCount }),
          isMuted && t('chat.list.muted'),
        )}
        onPress={() => navigation.navigate('ChatRoom', { conversationId: conversation.id })}
        style={styles.row}
      >
        <ContextThumbnail
          contextRef={conversation.contextRef}
          size={PICTURE_SIZE}
          badge={<ConversationAvatar conversation={conversation} size={22} />}
          fallback={<ConversationAvatar conversation={conversation} size={PICTURE_SIZE} />}
        />
        <Column fills gap={2}>
          <Row>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.line}>
              {title}
            </Text>
            <Text
              variant="caption"
              color={isUnread && !isMuted ? 'primary' : 'textTertiary'}
              maxFontSizeMultiplier={TIME_MAX_FONT_SCALE}
              style={styles.time}
            >
              {time}
            </Text>
          </Row>
          <Row>
            <Text
              variant="bodySmall"
              color={preview.kind === 'error' ? 'error' : previewColor}
              numberOfLines={preview.kind === 'excerpt' ? 1 : undefined}
              style={styles.line}
            >
              {preview.text}
            </Text>
            {isMuted && <Icon icon={BellOff} size={16} color="textTertiary" />}
            <CountBadge count={unreadCount} tone={isMuted ? 'neutral' : 'primary'} />
          </Row>
        </Column>
      </Touchable>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 74, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  line: { flex: 1 },
  time: { flexShrink: 0 },
});
