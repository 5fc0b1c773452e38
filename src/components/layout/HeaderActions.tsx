import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/members/Avatar';
import { CountBadge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { getTargetStyle } from '@/components/ui/touchTarget';
import { useAccount } from '@/queries/accounts/session';
import { useUnreadNotifications } from '@/queries/notifications/inbox';

const AVATAR_SIZE = 40;

/** The buttons at the end of every tab's title row. */
export function HeaderActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const unreadCount = useUnreadNotifications().length;
  const bellLabel =
    unreadCount > 0 ? t('notifications.bellWithCount', { count: unreadCount }) : t('notifications.title');
  return (
    <>
      <IconButton icon={Bell} tone="header" label={bellLabel} onPress={() => navigation.navigate('Notifications')}>
        <CountBadge count={unreadCount} tone="accent" style={styles.count} />
      </IconButton>
      <Touchable
        aria-label={t('profile.own')}
        style={styles.avatarTarget}
        onPress={() => navigation.navigate('MemberProfile', { userId: account.id })}
      >
        <Avatar profile={account} size={AVATAR_SIZE} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  avatarTarget: getTargetStyle({ width: AVATAR_SIZE, height: AVATAR_SIZE }),
  count: { position: 'absolute', top: -4, right: -4, minWidth: 17, minHeight: 17, paddingHorizontal: 4 },
});
