import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles, GUTTER, RADII, useTheme } from '@/theme/theme';

const TAB_BAR_HEIGHT = 64;
// Below this width the longest label needs the gutters' space.
const NARROW_SCREEN_WIDTH = 360;

function useTabBarOffset(): number {
  const { bottom } = useSafeAreaInsets();
  // The bar may overlap the margin of a home indicator, but not Android's taller button bar.
  return bottom > 34 ? bottom + 8 : Math.max(bottom - 8, 16);
}

/** Returns the distance from the bottom of the screen at which floating content clears the tab bar. */
export function useTabBarClearance(): number {
  return useTabBarOffset() + TAB_BAR_HEIGHT + 12;
}

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const offset = useTabBarOffset();
  const marginHorizontal = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? 6 : GUTTER;
  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.7]}
        style={[styles.fade, { height: offset + TAB_BAR_HEIGHT }]}
      />
      <View role="tablist" style={[styles.bar, { bottom: offset, marginHorizontal }]}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge, tabBarAccessibilityLabel } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const color = focused ? 'onPrimaryContainer' : 'textTertiary';

          function selectTab(): void {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!focused && !event.defaultPrevented) navigation.navigate(route.name);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={tabBarAccessibilityLabel}
              aria-selected={focused}
              // The label barely scales, so iOS shows it enlarged on a long press.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              haptic="selection"
              onPress={selectTab}
              style={[styles.tab, focused && styles.selectedTab]}
            >
              <View>
                {tabBarIcon?.({ focused, color: colors[color], size: 22 })}
                <CountBadge count={Number(tabBarBadge ?? 0)} tone="accent" style={styles.badge} />
              </View>
              <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    right: 0,
    left: 0,
    height: TAB_BAR_HEIGHT,
    padding: 4,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADII.round,
    borderColor: colors.raisedOutline,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADII.round },
  selectedTab: { backgroundColor: colors.primaryContainer },
  badge: { position: 'absolute', top: -6, left: 14, minWidth: 17, minHeight: 17 },
}));
