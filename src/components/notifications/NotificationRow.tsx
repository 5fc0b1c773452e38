import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isUnread, type InboxEntry } from '@lichthof/domain/notifications/notifications';
import { formatNotification } from '@lichthof/domain/notifications/texts';
import { MediaImage } from '@/components/media/MediaImage';
import { Skeleton, SkeletonBar } from '@/components/status/Skeleton';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatAge, joinDetails } from '@/i18n/format';
import { getLocale } from '@/i18n/i18n';
import { useMarkNotificationRead } from '@/queries/notifications/inbox';
import { showToast } from '@/stores/toast';
import { createStyles, RADII } from '@/theme/theme';
import { NOTIFICATION_STYLES } from './notificationStyles';
import { createOpenTargetAction } from './targetRoutes';

const SKELETON_ROW_COUNT = 5;

interface NotificationRowProps {
  entry: InboxEntry;
  /** The rows of a section form one card, so its first and last row have round corners. */
  isFirst: boolean;
  isLast: boolean;
}

export const NotificationRow = memo(function NotificationRow({
  entry,
  isFirst,
  isLast,
}: NotificationRowProps): ReactNode {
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
    <View style={[styles.cardPart, isFirst && styles.firstPart, isLast && styles.lastPart]}>
      <Touchable
        aria-label={joinDetails(isUnread(entry) && t('notifications.unread'), `${title} ${body}`, age)}
        onPress={openEntry}
        style={styles.row}
      >
        <IconTile {...NOTIFICATION_STYLES[entry.type]} size={40} isRound />
        <Column fills gap={4}>
          <Text variant="bodySmall">
            <Text variant="label">{title}</Text> {body}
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
      {!isLast && <View style={styles.divider} />}
    </View>
  );
});

export function NotificationListSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      <Card style={styles.skeleton}>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Row key={index} gap={12}>
            <SkeletonBar width={40} height={40} />
            <Column fills gap={8}>
              <SkeletonBar />
              <SkeletonBar width="70%" />
              <SkeletonBar width="25%" height={10} />
            </Column>
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cardPart: { paddingHorizontal: 16, backgroundColor: colors.surface },
  firstPart: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastPart: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  row: { paddingVertical: 12, flexDirection: 'row', alignItems: 'center', gap: 12 },
  unreadDot: { width: 7, height: 7, borderRadius: RADII.round, backgroundColor: colors.primary },
  photo: { width: 48, height: 48, borderRadius: RADII.tag },
  divider: { height: 1, marginLeft: 52, backgroundColor: colors.border },
  skeleton: { marginTop: 4, gap: 28 },
}));
