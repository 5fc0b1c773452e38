import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LISTING_CATEGORIES, LISTING_MODES } from '@lichthof/domain/market/listings';
import { CityPickerSheet, InstitutionPickerSheet } from '@/components/institutions/InstitutionPickers';
import { ChipRow } from '@/components/ui/Chip';
import { showChoiceMenu } from '@/stores/overlays';
import { FilterChip } from './FilterChip';
import type { ListingSelection } from './listingSelection';

interface ListingFilterChipsProps {
  selection: ListingSelection;
  onChange: (selection: ListingSelection) => void;
}

export function ListingFilterChips({ selection, onChange }: ListingFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const [openPicker, setOpenPicker] = useState<'institution' | 'city' | null>(null);
  const { institution, city, category, mode } = selection;
  const updateSelection = (changes: ListingSelection): void => onChange({ ...selection, ...changes });
  const closePicker = (): void => setOpenPicker(null);

  const openCategoryMenu = (): void =>
    showChoiceMenu({
      title: t('search.filters.category'),
      values: LISTING_CATEGORIES,
      getLabel: (value) => t(`market.categories.${value}`),
      onSelect: (value) => updateSelection({ category: value }),
    });
  const openModeMenu = (): void =>
    showChoiceMenu({
      title: t('search.filters.mode'),
      values: LISTING_MODES,
      getLabel: (value) => t(`market.modes.${value}`),
      onSelect: (value) => updateSelection({ mode: value }),
    });

  return (
    <>
      <ChipRow>
        <FilterChip
          name={t('common.institution')}
          selectedLabel={institution?.shortName}
          onOpen={() => setOpenPicker('institution')}
          onClear={() => updateSelection({ institution: undefined })}
        />
        <FilterChip
          name={t('common.city')}
          selectedLabel={city}
          onOpen={() => setOpenPicker('city')}
          onClear={() => updateSelection({ city: undefined })}
        />
        <FilterChip
          name={t('search.filters.category')}
          selectedLabel={category && t(`market.categories.${category}`)}
          onOpen={openCategoryMenu}
          onClear={() => updateSelection({ category: undefined })}
        />
        <FilterChip
          name={t('search.filters.mode')}
          selectedLabel={mode && t(`market.modes.${mode}`)}
          onOpen={openModeMenu}
          onClear={() => updateSelection({ mode: undefined })}
        />
      </ChipRow>
      {openPicker === 'institution' && (
        <InstitutionPickerSheet
          selected={institution?.id}
          onSelect={(value) => updateSelection({ institution: value, city: undefined })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'city' && (
        <CityPickerSheet
          selected={city}
          onSelect={(value) => updateSelection({ city: value, institution: undefined })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
