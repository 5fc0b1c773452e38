import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { createStyles, RADII } from '@/theme/theme';
import { HEADER_MAX_FONT_SCALE } from '@/theme/typography';
import { CountBadge, formatCount } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { getTargetStyle } from './touchTarget';

const SEGMENT_HEIGHT = 38;
const HEADER_SEGMENT_HEIGHT = 30;

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  /** A badge for what needs attention. */
  count?: number;
  /** The plain size of the segment's list. */
  itemCount?: number;
  /** For a name of any length. The control then stays on one row, and truncates this label first. */
  canShrink?: boolean;
  maxWidth?: DimensionValue;
}

interface SegmentedControlProps<Value> {
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The translucent scope control on the green header. */
  isOnHeader?: boolean;
  /** The card that overlaps the edge of the green header. */
  isRaised?: boolean;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>): ReactNode {
  const { segments, value, onChange, isOnHeader, isRaised } = props;
  const styles = useStyles();
  const selectedStyle = isOnHeader ? styles.selectedHeaderSegment : styles.selectedSegment;
  const isSingleRow = segments.some(({ canShrink }) => canShrink);

  function getColor(isSelected: boolean): ColorName {
    if (isOnHeader) return isSelected ? 'onHeader' : 'onHeaderMuted';
    if (isRaised && isSelected) return 'onPrimaryContainer';
    return isSelected ? 'textPrimary' : 'textSecondary';
  }

  return (
    <View
      role="tablist"
      style={[
        styles.track,
        !isSingleRow && styles.wrappingTrack,
        isOnHeader && styles.headerTrack,
        isRaised && styles.raisedTrack,
      ]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            haptic="selection"
            onPress={() => onChange(segment.value)}
            style={[
              getTargetStyle({ height: isOnHeader ? HEADER_SEGMENT_HEIGHT : SEGMENT_HEIGHT }),
              { flexGrow: 1, flexShrink: segment.canShrink ? 1 : 0, maxWidth: segment.maxWidth ?? '100%' },
            ]}
          >
            <View
              style={[
                styles.segment,
                isOnHeader && styles.headerSegment,
                isSelected && (isRaised ? styles.selectedRaisedSegment : selectedStyle),
              ]}
            >
              {segment.icon && <Icon icon={segment.icon} size={16} color={getColor(isSelected)} />}
              <Text
                variant="label"
                color={getColor(isSelected)}
                isCentered
                numberOfLines={isSingleRow ? 1 : undefined}
                maxFontSizeMultiplier={isOnHeader ? HEADER_MAX_FONT_SCALE : undefined}
              >
                {segment.label}
              </Text>
              {segment.itemCount ? (
                <Text variant="caption" color="textSecondary" style={styles.itemCount}>
                  {formatCount(segment.itemCount)}
                </Text>
              ) : null}
              <CountBadge count={segment.count ?? 0} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, isDark }) => ({
  track: {
    padding: 3,
    flexDirection: 'row',
    borderRadius: RADII.field,
    backgroundColor: isDark ? colors.surfaceMuted : colors.border,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  headerTrack: { borderRadius: RADII.bubble, backgroundColor: colors.headerTrack },
  raisedTrack: { padding: 5, backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
  segment: {
    flexGrow: 1,
    minHeight: SEGMENT_HEIGHT,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: 11,
    borderColor: 'transparent',
  },
  headerSegment: { minHeight: HEADER_SEGMENT_HEIGHT, borderRadius: 15 },
  itemCount: { flexShrink: 0 },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.card },
  selectedRaisedSegment: { backgroundColor: colors.primaryContainer },
  selectedHeaderSegment: { borderColor: colors.headerControlOutline, backgroundColor: colors.headerControl },
}));
