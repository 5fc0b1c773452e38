import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, useTheme, type ToneName } from '@/theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { getTargetStyle } from './touchTarget';

const MAX_SHOWN_COUNT = 99;
const TAG_HEIGHT = 28;
const TEXT_PROPS = { maxFontSizeMultiplier: 1.6 };
const ON_PHOTO_TEXT_PROPS = { maxFontSizeMultiplier: 1.3, numberOfLines: 1, adjustsFontSizeToFit: true };

export function formatCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

interface BadgeProps {
  label: string;
  tone?: ToneName;
  icon?: LucideIcon;
  /** Keeps the label on one line, so that it covers little of a small photo. */
  isOnPhoto?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'tonal', icon: Glyph, isOnPhoto, style }: BadgeProps): ReactNode {
  const { fill, foreground } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }, style]}>
      {Glyph && <Glyph size={13} color={foreground} />}
      <Text variant="captionStrong" {...(isOnPhoto ? ON_PHOTO_TEXT_PROPS : TEXT_PROPS)} style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}

export function Tag({ tone = 'neutral', ...props }: Omit<BadgeProps, 'isOnPhoto' | 'style'>): ReactNode {
  return <Badge {...props} tone={tone} style={styles.tag} />;
}

export function TagButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.tagTarget}>
      <Tag label={label} />
    </Touchable>
  );
}

/** Shows a positive `count`, and nothing for 0. */
export function CountBadge({
  count,
  tone = 'primary',
  style,
}: Pick<BadgeProps, 'tone' | 'style'> & { count: number }): ReactNode {
  const { fill, foreground } = useTheme().tones[tone];
  if (count <= 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: fill }, style]}>
      <Text variant="micro" maxFontSizeMultiplier={1.3} style={{ color: foreground }}>
        {formatCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADII.round,
  },
  tagTarget: { ...getTargetStyle({ height: TAG_HEIGHT }), maxWidth: '100%' },
  tag: { minHeight: TAG_HEIGHT, justifyContent: 'center', paddingHorizontal: 10, borderRadius: RADII.tag },
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
});
