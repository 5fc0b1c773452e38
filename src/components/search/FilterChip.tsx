import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Chip } from '@/components/ui/Chip';

interface FilterChipProps {
  name: string;
  selectedLabel: string | undefined;
  onOpen: () => void;
  onClear: () => void;
}

/** Opens the options of an unset filter, and clears a set one. */
export function FilterChip({ name, selectedLabel, onOpen, onClear }: FilterChipProps): ReactNode {
  const { t } = useTranslation();

  function openOptions(): void {
    Keyboard.dismiss();
    onOpen();
  }

  if (selectedLabel === undefined) return <Chip label={name} trailingIcon={ChevronDown} onPress={openOptions} />;
  return (
    <Chip
      isSelected
      label={selectedLabel}
      accessibilityLabel={t('common.remove', { label: selectedLabel })}
      trailingIcon={X}
      onPress={onClear}
    />
  );
}
