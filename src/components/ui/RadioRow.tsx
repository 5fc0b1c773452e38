import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, RADII } from '@/theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RadioRowProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function RadioRow({ label, isSelected, onPress, role = 'radio' }: RadioRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <Text variant="bodyStrong" color={isSelected ? 'onPrimaryContainer' : 'textPrimary'}>
        {label}
      </Text>
      <SelectionMark role={role} isSelected={isSelected} />
    </Touchable>
  );
}

export function SelectionMark({ role, isSelected }: Pick<RadioRowProps, 'role' | 'isSelected'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.mark, role === 'checkbox' && styles.squareMark, isSelected && styles.selectedMark]}>
      {isSelected && <Icon icon={Check} size={14} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    borderRadius: RADII.field,
  },
  selectedRow: { backgroundColor: colors.primaryContainer },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: 11,
    borderColor: colors.borderStrong,
  },
  squareMark: { borderRadius: 7 },
  selectedMark: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
