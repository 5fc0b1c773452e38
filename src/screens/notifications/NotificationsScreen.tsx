import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUnread, type InboxEntry } from '@lichthof/domain/notifications/notifications';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { useContentPadding } from '@/components/layout/useContentPadding';
import { NOTIFICATION_ICON_SIZE, NotificationRow } from '@/components/notifications/NotificationRow';
import { CardRowsSkeleton } from '@/components/status/CardRowsSkeleton';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useListProps } from '@/components/status/useListProps';
import { TextButton } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useInbox, useMarkAllNotificationsRead } from '@/queries/notifications/inbox';
import type { ScreenProps } from '@/screens/screenProps';

function InboxSectionHeader({ isUnreadSection }: { isUnreadSection: boolean }): ReactNode {
  const { t } = useTranslation();
  const { mutate: markAllRead } = useMarkAllNotificationsRead();
  return (
    <View style={!isUnreadSection && styles.readSectionHeader}>
      <SectionHeader title={t(isUnreadSection ? 'notifications.unreadSection' : 'notifications.readSection')}>
        {isUnreadSection && <TextButton label={t('notifications.markAllRead')} onPress={markAllRead} />}
      </SectionHeader>
    </View>
  );
}

function isSameSection(entry: InboxEntry, neighbor: InboxEntry | undefined): boolean {
  return neighbor !== undefined && isUnread(neighbor) === isUnread(entry);
}

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const inbox = useInbox();
  const listProps = useListProps(inbox, {
    skeleton: <CardRowsSkeleton leadingWidth={NOTIFICATION_ICON_SIZE} />,
    emptyState: (
      <StatusMessage icon={Bell} title={t('notifications.empty.title')} message={t('notifications.empty.message')} />
    ),
  });

  const renderEntry: ListRenderItem<InboxEntry> = ({ item, index }) => {
    const isFirst = !isSameSection(item, inbox.items[index - 1]);
    return (
      <>
        {isFirst && <InboxSectionHeader isUnreadSection={isUnread(item)} />}
        <NotificationRow entry={item} isFirst={isFirst} isLast={!isSameSection(item, inbox.items[index + 1])} />
      </>
    );
  };

  return (
    <Screen>
      <TopBar
        title={t('notifications.title')}
        trailing={
          <IconButton icon={Settings} label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
        }
      />
      <OfflineBanner />
      <FlashList
        {...listProps}
        renderItem={renderEntry}
        ItemSeparatorComponent={null}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ readSectionHeader: { paddingTop: 18, paddingBottom: 10 } });
