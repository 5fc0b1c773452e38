import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import { DirectorySheet, type Option } from './DirectorySheet';

interface PickerProps<Value> {
  /** The id of the selected institution, or the name of the selected city. */
  selected: string | null | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function InstitutionPickerSheet({ selected, onSelect, onClose }: PickerProps<InstitutionSummary>): ReactNode {
  const { t } = useTranslation();
  const getOptions = (institutions: InstitutionSummary[]): Option[] =>
    institutions.map((institution) => ({
      label: institution.name,
      searchText: `${institution.name} ${institution.shortName} ${institution.city}`,
      isSelected: institution.id === selected,
      onSelect: () => onSelect(institution),
    }));
  return <DirectorySheet title={t('common.institution')} getOptions={getOptions} onClose={onClose} />;
}

/** Offers the cities that have an institution. */
export function CityPickerSheet({ selected, onSelect, onClose }: PickerProps<string>): ReactNode {
  const { t } = useTranslation();
  const getOptions = (institutions: InstitutionSummary[]): Option[] =>
    [...new Set(institutions.map(({ city }) => city))]
      .sort((a, b) => a.localeCompare(b, 'de'))
      .map((city) => ({
        label: city,
        searchText: city,
        isSelected: city === selected,
        onSelect: () => onSelect(city),
      }));
  return <DirectorySheet title={t('common.city')} getOptions={getOptions} onClose={onClose} />;
}
