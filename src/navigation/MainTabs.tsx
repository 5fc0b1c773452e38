import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '@/components/layout/TabBar';
import { FEED_TAB } from './feedRoutes';

export type TabParams = {
  Feed: { tag?: string } | undefined;
};

const TABS = [FEED_TAB];
const { Navigator, Screen } = createBottomTabNavigator();
const renderTabBar = (props: BottomTabBarProps): ReactNode => <TabBar {...props} />;

export function MainTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, titleKey, icon: Glyph, getComponent }) => (
        <Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{ title: t(titleKey), tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} /> }}
        />
      ))}
    </Navigator>
  );
}
