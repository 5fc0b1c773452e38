import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { RADII, useTheme, type ToneName } from '@/theme/theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { getTargetStyle, MIN_TARGET_SIZE } from './touchTarget';

const SMALL_HEIGHT = 40;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  tone?: ToneName;
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Positions the button in its parent. */
  style?: StyleProp<ViewStyle>;
  /** Overrides the radius or padding of the visible shape. */
  shapeStyle?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const {
    label,
    onPress,
    icon: Glyph,
    tone = 'primary',
    isSmall,
    isBusy = false,
    isDisabled = false,
    style,
    shapeStyle,
  } = props;
  const { colors, tones } = useTheme();
  const { fill, foreground } = isDisabled ? { fill: colors.skeleton, foreground: colors.textSecondary } : tones[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[isSmall && styles.smallTarget, style]}
    >
      <View style={[styles.button, isSmall && styles.small, { backgroundColor: fill }, shapeStyle]}>
        <Row style={[styles.content, isBusy && styles.hidden]}>
          {Glyph && <Glyph size={isSmall ? 16 : 20} color={foreground} />}
          <Text variant={isSmall ? 'label' : 'bodyStrong'} isCentered style={{ color: foreground }}>
            {label}
          </Text>
        </Row>
        {isBusy && (
          <View style={styles.spinner}>
            <ActivityIndicator size={20} color={foreground} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

export function TextButton({
  label,
  onPress,
  isSmall,
  style,
}: Pick<ButtonProps, 'label' | 'onPress' | 'isSmall' | 'style'>): ReactNode {
  return (
    <Touchable onPress={onPress} style={[styles.textButton, style]}>
      <Text variant={isSmall ? 'captionStrong' : 'label'} color="primary" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 52,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADII.card,
    justifyContent: 'center',
  },
  smallTarget: getTargetStyle({ height: SMALL_HEIGHT }),
  small: { minHeight: SMALL_HEIGHT, paddingHorizontal: 12, borderRadius: RADII.inset },
  content: { justifyContent: 'center' },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  textButton: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
});
