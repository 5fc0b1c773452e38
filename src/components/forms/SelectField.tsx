import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { Field } from './Field';

interface SelectFieldProps {
  label: string;
  valueLabel: string;
  /** Opens the choice, such as with `showChoiceMenu`. */
  onPress: () => void;
  error?: string;
  icon?: LucideIcon;
}

export function SelectField({ label, valueLabel, onPress, error, icon = ChevronDown }: SelectFieldProps): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${valueLabel}`} accessibilityHint={error} onPress={onPress}>
      <View pointerEvents="none">
        <Field label={label} error={error} trailing={<Icon icon={icon} size={18} color="textTertiary" />}>
          <Text variant="bodyStrong">{valueLabel}</Text>
        </Field>
      </View>
    </Touchable>
  );
}
