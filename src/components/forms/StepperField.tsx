import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { LiveText } from '@/components/ui/LiveText';
import { RADII } from '@/theme/theme';
import { Field } from './Field';

interface StepperFieldProps {
  label: string;
  value: number;
  valueLabel: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function StepperField({ label, value, valueLabel, min, max, onChange }: StepperFieldProps): ReactNode {
  const { t } = useTranslation();
  const buttonProps = { tone: 'surface', haptic: 'selection', shapeStyle: styles.button } as const;
  const buttons = (
    <Row>
      <IconButton
        {...buttonProps}
        icon={Minus}
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <IconButton
        {...buttonProps}
        icon={Plus}
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
  return (
    <Field label={label} trailing={buttons}>
      <LiveText variant="bodyStrong">{valueLabel}</LiveText>
    </Field>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: RADII.inset } });
