import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  clamp,
  FadeIn,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import type { SearchType } from '@lichthof/domain/search/search';
import { SEARCH_CARD_HEIGHT, SearchCard } from '@/components/search/SearchCard';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { IconButton } from '@/components/ui/IconButton';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/queries/core/connectivity';
import { createStyles, GUTTER } from '@/theme/theme';
import { HEADER_MAX_FONT_SCALE, TYPOGRAPHY } from '@/theme/typography';
import { HeaderActions } from './HeaderActions';
import { HeaderGradient } from './HeaderGradient';

const ROW_GAP = 12;
const CARD_OVERLAP = SEARCH_CARD_HEIGHT / 2;
const TOP_PADDING = 4;
const TITLE_ROW_HEIGHT = 40;
const SCOPE_CONTROL_HEIGHT = 36;

/** The height below the status bar, at the default text size and without the offline banner. */
export const TAB_HEADER_DEFAULT_HEIGHT =
  TOP_PADDING + TITLE_ROW_HEIGHT + SCOPE_CONTROL_HEIGHT + SEARCH_CARD_HEIGHT + 2 * ROW_GAP;

interface TabHeaderProps {
  title: string;
  /** Replaces `title` until the header collapses and the search button takes its space. */
  expandedTitle?: string;
  scopeControl: ReactNode;
  /** The type that the search screen opens on. */
  searchType: SearchType;
  scrollOffset: SharedValue<number>;
  onHeightChange: (height: number) => void;
  /** Floats below the header, wherever that has scrolled to. */
  floatingAction?: ReactNode;
}

/** Lies over a list. As the list scrolls, the controls fade out; the title row stays and gains a search button. */
export function TabHeader(props: TabHeaderProps): ReactNode {
  const {
    title,
    expandedTitle = title,
    scopeControl,
    searchType,
    scrollOffset,
    onHeightChange,
    floatingAction,
  } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const bannerGap = useIsOffline() ? ROW_GAP : 0;
  const [controlsHeight, setControlsHeight] = useState(1);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const openSearch = (): void => navigation.navigate('Search', { scope: searchType });

  const collapsedHeight = useDerivedValue(() => clamp(scrollOffset.get(), 0, controlsHeight));
  const controlsOpacity = useDerivedValue(() => Math.max(0, 1 - (2 * collapsedHeight.get()) / controlsHeight));
  const headerStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -collapsedHeight.get() }] }));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: collapsedHeight.get() }] }));
  const controlsStyle = useAnimatedStyle(() => ({ opacity: controlsOpacity.get() }));
  // Closes the gap that the lower half of the search card leaves below the gradient.
  const footerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -clamp(scrollOffset.get() - controlsHeight, 0, CARD_OVERLAP + bannerGap) }],
  }));
  useAnimatedReaction(
    () => controlsOpacity.get() === 0,
    (isInvisible, wasInvisible) => {
      if (isInvisible !== wasInvisible) scheduleOnRN(setIsCollapsed, isInvisible);
    },
  );

  return (
    <Animated.View style={[styles.header, headerStyle]}>
      <View style={styles.passThrough} onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
        <View style={styles.gradientArea}>
          <Animated.View style={[styles.gradient, pinnedStyle]}>
            <HeaderGradient />
          </Animated.View>
          <Animated.View style={[styles.titleRow, { paddingTop: insets.top + TOP_PADDING }, pinnedStyle]}>
            <Logo />
            <Text
              variant={isCollapsed ? 'title2' : 'title1'}
              color="onHeader"
              role="heading"
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.7}
              maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
              style={styles.title}
            >
              {isCollapsed ? title : expandedTitle}
            </Text>
            {isCollapsed && (
              <Animated.View entering={FadeIn.duration(180)}>
                <IconButton icon={Search} tone="header" label={t('common.search')} onPress={openSearch} />
              </Animated.View>
            )}
            <HeaderActions />
          </Animated.View>
          <Animated.View
            aria-hidden={isCollapsed}
            style={[styles.controls, isCollapsed && styles.untouchable, controlsStyle]}
            onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
          >
            {scopeControl}
          </Animated.View>
        </View>
        <Animated.View
          aria-hidden={isCollapsed}
          style={[styles.searchCard, isCollapsed && styles.untouchable, controlsStyle]}
        >
          <SearchCard type={searchType} onPress={openSearch} />
        </Animated.View>
        <Animated.View style={[{ marginTop: bannerGap }, footerStyle]}>
          <OfflineBanner />
        </Animated.View>
      </View>
      <Animated.View style={[styles.floatingAction, footerStyle]}>{floatingAction}</Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyles(() => ({
  header: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  gradientArea: { overflow: 'hidden' },
  gradient: { position: 'absolute', inset: 0 },
  titleRow: {
    zIndex: 1,
    paddingHorizontal: GUTTER,
    paddingBottom: ROW_GAP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  // Both text variants give the row the same height.
  title: { flex: 1, lineHeight: TYPOGRAPHY.title1.lineHeight },
  controls: { paddingHorizontal: GUTTER, paddingBottom: ROW_GAP + CARD_OVERLAP },
  searchCard: { marginTop: -CARD_OVERLAP, marginHorizontal: GUTTER },
  floatingAction: { paddingTop: ROW_GAP, alignItems: 'center', pointerEvents: 'box-none' },
}));
