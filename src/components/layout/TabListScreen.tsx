import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SearchType } from '@lichthof/domain/search/search';
import { useListProps } from '@/components/status/useListProps';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import type { ListState } from '@/queries/core/listState';
import { createStyles, GUTTER, RADII } from '@/theme/theme';
import { Screen } from './Screen';
import { useTabBarClearance } from './TabBar';
import { TAB_HEADER_DEFAULT_HEIGHT, TabHeader } from './TabHeader';

// createAnimatedComponent drops the item type parameter.
const AnimatedFlashList = Animated.createAnimatedComponent(FlashList) as unknown as typeof FlashList;
const CREATE_BUTTON_SIZE = 56;

interface TabListScreenProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'numColumns' | 'ItemSeparatorComponent' | 'getItemType'
> {
  title: string;
  expandedTitle?: string;
  scopeControl: ReactNode;
  searchType: SearchType;
  list: ListState<Item>;
  /** Filters and other content above the first row. */
  listHeader?: ReactNode;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** Suppresses the empty state, because `listHeader` shows an item that is about to be published. */
  hasQueuedItem?: boolean;
  /** Hidden while the empty state, which has its own button, shows. */
  createAction: { label: string; icon?: LucideIcon; onPress: () => void };
  /** Shows a button that scrolls to the top and refreshes the list. */
  newItemsLabel?: string;
}

/** The layout of every tab: collapsing header, list with all its states, and create button. */
export function TabListScreen<Item extends { id: string }>(props: TabListScreenProps<Item>): ReactNode {
  const {
    title,
    expandedTitle,
    scopeControl,
    searchType,
    list,
    listHeader,
    skeleton,
    emptyState,
    hasQueuedItem = false,
    createAction,
    newItemsLabel,
    ...rowProps
  } = props;
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Item>>(null);
  const insets = useSafeAreaInsets();
  // Cached rows render before the header is measured, and must not move under a finger when it is.
  const [headerHeight, setHeaderHeight] = useState(insets.top + TAB_HEADER_DEFAULT_HEIGHT);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const listProps = useListProps(list, {
    skeleton,
    emptyState: hasQueuedItem ? <View /> : emptyState,
    refreshOffset: headerHeight,
  });
  const tabBarClearance = useTabBarClearance();
  const isEmpty = list.status === 'ready' && list.items.length === 0 && !hasQueuedItem;
  const isMotionReduced = useReducedMotion();
  useScrollToTop(listRef);

  function showNewItems(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
    void list.refresh?.();
  }

  return (
    <Screen hasHeaderGradient>
      <TabHeader
        title={title}
        expandedTitle={expandedTitle}
        scopeControl={scopeControl}
        searchType={searchType}
        scrollOffset={scrollOffset}
        onHeightChange={setHeaderHeight}
        floatingAction={
          newItemsLabel !== undefined && (
            <Chip label={newItemsLabel} icon={ArrowUp} tone="accent" onPress={showNewItems} />
          )
        }
      />
      <AnimatedFlashList
        ref={listRef}
        {...listProps}
        {...rowProps}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        // Rows change only on the member's request, and then the new first row must be visible.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={[styles.listHeader, { paddingTop: headerHeight + 12 }, !listHeader && styles.bareListHeader]}>
            {listHeader}
          </View>
        }
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: tabBarClearance + CREATE_BUTTON_SIZE + 12 }}
      />
      {!isEmpty && (
        <IconButton
          icon={createAction.icon ?? Plus}
          label={createAction.label}
          tone="primary"
          size={CREATE_BUTTON_SIZE}
          haptic="impact"
          onPress={createAction.onPress}
          style={[styles.createButton, { bottom: tabBarClearance }]}
          shapeStyle={styles.createButtonShape}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  listHeader: { paddingBottom: 12, gap: 12 },
  bareListHeader: { paddingBottom: 0 },
  createButton: { position: 'absolute', right: GUTTER },
  createButtonShape: { borderRadius: RADII.bubble, boxShadow: shadows.createButton },
}));
