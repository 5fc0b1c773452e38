import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
import { isUnread, type InboxEntry } from '@lichthof/domain/notifications/notifications';
import { formatNotification } from '@lichthof/domain/notifications/texts';
import { MediaImage } from '@/components/media/MediaImage';
import { CardRow, type RowPosition } from '@/components/ui/CardRow';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatAge, joinDetails } from '@/i18n/format';
import { getLocale } from '@/i18n/i18n';
import { useMarkNotificationRead } from '@/queries/notifications/inbox';
import { showToast } from '@/stores/toast';
import { createStyles, RADII } from '@/theme/theme';
import { FONTS } from '@/theme/typography';
import { NOTIFICATION_STYLES } from './notificationStyles';
import { createOpenTargetAction } from './targetRoutes';

export const NOTIFICATION_ICON_SIZE = 40;

export const NotificationRow = memo(function NotificationRow({
  entry,
  ...position
}: RowPosition & { entry: InboxEntry }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const markRead = useMarkNotificationRead();
  const { title, body } = formatNotification(entry, getLocale());
  const age = formatAge(entry.createdAtMs);

  function openEntry(): void {
    if (isUnread(entry)) markRead(entry.id);
    if (entry.title === null) showToast(t('common.refusals.notFound'));
    else navigation.dispatch(createOpenTargetAction(entry.target));
  }

  return (
    <CardRow {...position} leadingWidth={NOTIFICATION_ICON_SIZE}>
      <Touchable
        aria-label={joinDetails(isUnread(entry) && t('notifications.unread'), `${title} ${body}`, age)}
        onPress={openEntry}
        style={styles.row}
      >
        <IconTile {...NOTIFICATION_STYLES[entry.type]} size={NOTIFICATION_ICON_SIZE} isRound />
        <Column fills gap={4}>
          <Text variant="bodySmall">
            <NativeText style={styles.title}>{title}</NativeText> {body}
          </Text>
          <Row gap={6}>
            {isUnread(entry) && <View style={styles.unreadDot} />}
            <Text variant="caption" color={isUnread(entry) ? 'primary' : 'textTertiary'}>
              {age}
            </Text>
          </Row>
        </Column>
        {entry.imageKey && <MediaImage mediaKey={entry.imageKey} style={styles.photo} />}
      </Touchable>
    </CardRow>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { fontFamily: FONTS.bold },
  unreadDot: { width: 7, height: 7, borderRadius: RADII.round, backgroundColor: colors.primary },
  photo: { width: 48, height: 48, borderRadius: RADII.tag },
}));
