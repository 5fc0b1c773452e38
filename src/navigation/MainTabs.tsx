import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '@/components/layout/TabBar';
import { useTotalUnreadCount } from '@/queries/chat/readPositions';
import { CHATS_TAB } from './chatRoutes';
import { FEED_TAB } from './feedRoutes';
import { MARKET_TAB } from './marketRoutes';
import { POLLS_TAB } from './pollRoutes';
import { PROJECTS_TAB } from './projectRoutes';

export type TabParams = {
  Chats: undefined;
  Feed: { tag?: string } | undefined;
  Market: undefined;
  Polls: undefined;
  Projects: { scope?: 'discover' | 'mine' | 'applied'; skill?: string } | undefined;
};

export const TABS = [FEED_TAB, MARKET_TAB, PROJECTS_TAB, POLLS_TAB, CHATS_TAB];
const { Navigator, Screen } = createBottomTabNavigator();
const renderTabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useTotalUnreadCount();
  return (
    <Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, titleKey, icon: Glyph, getComponent }) => (
        <Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            title: t(titleKey),
            ...(name === CHATS_TAB.name &&
              unreadCount > 0 && {
                tabBarBadge: unreadCount,
                tabBarAccessibilityLabel: t('common.unreadTab', { title: t(titleKey), count: unreadCount }),
              }),
            tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} />,
          }}
        />
      ))}
    </Navigator>
  );
}
