import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isFormerMember } from '@lichthof/domain/accountData/formerMember';
import type { Message } from '@lichthof/domain/chat/messages';
import { createDeleteAction } from '@/components/forms/deleteAction';
import { MediaImage } from '@/components/media/MediaImage';
import { createReportAction } from '@/components/moderation/reportAction';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatMemberName } from '@/i18n/memberNames';
import { useAccount } from '@/queries/accounts/session';
import { useDeleteMessage } from '@/queries/chat/messages';
import type { MenuAction } from '@/stores/overlays';
import { getTintName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { formatClockTime, formatDay } from './chatTimes';
import { DeletedBubble, getPhotoStyle, MessageBubble } from './MessageBubble';
import type { MessagePosition } from './timeline';

function StoredBubble({ message, isOwn }: { message: Message; isOwn: boolean }): ReactNode {
  const { id, senderId, text, imageKey, imageAspectRatio, contextRef } = message;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate: deleteMessage } = useDeleteMessage();
  const photos = imageKey === null ? [] : [{ key: imageKey, aspectRatio: imageAspectRatio }];

  function getActions(): MenuAction[] {
    if (isOwn) {
      const confirmation = { title: t('chat.message.deleteTitle'), message: t('chat.message.deleteMessage') };
      return [createDeleteAction({ ...confirmation, onConfirm: () => deleteMessage(id) })];
    }
    const reportAction = createReportAction({ type: 'message', item: message });
    if (isFormerMember(senderId)) return [reportAction];
    const openProfile = (): void => navigation.navigate('MemberProfile', { userId: senderId });
    return [{ label: t('chat.room.viewProfile'), icon: UserRound, onPress: openProfile }, reportAction];
  }

  return (
    <MessageBubble
      variant={isOwn ? 'sent' : 'received'}
      senderName={isOwn ? t('chat.message.ownName') : formatMemberName(message.sender)}
      text={text}
      photo={imageKey !== null && <MediaImage mediaKey={imageKey} style={getPhotoStyle(imageAspectRatio)} />}
      contextRef={contextRef}
      actions={getActions()}
      onPhotoPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: 0 })}
    />
  );
}

interface MessageRowProps extends MessagePosition {
  message: Message;
  isInGroup: boolean;
}

export const MessageRow = memo(function MessageRow({
  message,
  isInGroup,
  startsDay,
  startsCluster,
  endsCluster,
}: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const senderColor = useTheme().tones[getTintName(message.senderId)].foreground;
  const isOwn = message.senderId === useAccount().id;
  return (
    <Column gap={4} style={[isOwn ? styles.ownRow : styles.receivedRow, endsCluster && styles.clusterEnd]}>
      {startsDay && (
        <Text variant="caption" color="textTertiary" role="heading" isCentered style={styles.day}>
          {formatDay(message.sentAtMs)}
        </Text>
      )}
      {isInGroup && startsCluster && !isOwn && (
        <Text variant="captionStrong" numberOfLines={1} style={[styles.inset, { color: senderColor }]}>
          {formatMemberName(message.sender)}
        </Text>
      )}
      {message.isDeleted ? <DeletedBubble isOwn={isOwn} /> : <StoredBubble message={message} isOwn={isOwn} />}
      {endsCluster && (
        <Row gap={4} style={styles.inset}>
          <Text variant="micro" color="textTertiary">
            {formatClockTime(message.sentAtMs)}
          </Text>
          {isOwn && (
            <View accessible role="img" aria-label={t('chat.message.sent')}>
              <Icon icon={Check} size={13} color="textTertiary" />
            </View>
          )}
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  ownRow: { paddingBottom: 4, alignItems: 'flex-end' },
  receivedRow: { paddingBottom: 4, alignItems: 'flex-start' },
  clusterEnd: { paddingBottom: 8 },
  day: { alignSelf: 'stretch', paddingTop: 8, paddingBottom: 4 },
  inset: { paddingHorizontal: 4 },
});
