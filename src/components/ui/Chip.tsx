import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, RADII, useTheme, type ToneName } from '@/theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { getTargetStyle } from './touchTarget';

const CHIP_HEIGHT = 36;

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isSelected?: boolean;
  tone?: ToneName;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, accessibilityLabel, isSelected, tone, icon: Glyph, trailingIcon: TrailingGlyph } = props;
  const { colors, tones } = useTheme();
  const selectionTone = isSelected
    ? { fill: colors.textPrimary, foreground: colors.surface }
    : { fill: colors.surface, foreground: colors.textSecondary };
  const { fill, foreground } = tone ? tones[tone] : selectionTone;
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: fill, borderColor: tone || isSelected ? fill : colors.border }]}>
        {Glyph && <Glyph size={16} color={foreground} />}
        <Text variant="label" style={{ color: foreground }}>
          {label}
        </Text>
        {TrailingGlyph && <TrailingGlyph size={16} color={foreground} />}
      </View>
    </Touchable>
  );
}

/** Scrolls its chips from edge to edge of a parent that is padded by `GUTTER`. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { ...getTargetStyle({ height: CHIP_HEIGHT }), maxWidth: '100%' },
  chip: {
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: RADII.round,
  },
  row: { flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -4 },
  rowContent: { paddingHorizontal: GUTTER, paddingVertical: 4, gap: 8 },
});
