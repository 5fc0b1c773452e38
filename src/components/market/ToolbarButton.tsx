import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/theme/colors';

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel?: string;
  color?: ColorName;
  onPress: () => void;
}

export function ToolbarButton({
  icon,
  label,
  accessibilityLabel,
  color = 'textSecondary',
  onPress,
}: ToolbarButtonProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, minWidth: 44, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
