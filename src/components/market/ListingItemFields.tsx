import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ListingFields } from '@lichthof/domain/market/listingForm';
import {
  LISTING_CATEGORIES,
  LISTING_CONDITIONS,
  LISTING_DESCRIPTION_MAX_LENGTH,
} from '@lichthof/domain/market/listings';
import { SelectField } from '@/components/forms/SelectField';
import { TitleAndBodyFields } from '@/components/forms/TitleAndBodyFields';
import { CityPickerSheet } from '@/components/institutions/InstitutionPickers';
import { getValidationMessage } from '@/i18n/errorMessages';
import { showChoiceMenu } from '@/stores/overlays';
import { FieldPair } from './FieldPair';

export interface ListingControlProps {
  control: Control<ListingFields>;
}

function CategoryField({ control }: ListingControlProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'category' });
  const { value, onChange } = field;
  const title = t('listingForm.category');
  const getLabel = (category: ListingFields['category']): string =>
    category ? t(`market.categories.${category}`) : t('listingForm.choose');
  return (
    <SelectField
      label={title}
      valueLabel={getLabel(value)}
      error={getValidationMessage(fieldState.error?.message)}
      onPress={() =>
        showChoiceMenu({ title, values: LISTING_CATEGORIES, selectedValue: value, getLabel, onSelect: onChange })
      }
    />
  );
}

function ConditionField({ control }: ListingControlProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'condition' }).field;
  const title = t('listingForm.condition');
  const getLabel = (condition: ListingFields['condition']): string => t(`market.conditions.${condition}`);
  return (
    <SelectField
      label={title}
      valueLabel={getLabel(value)}
      onPress={() =>
        showChoiceMenu({ title, values: LISTING_CONDITIONS, selectedValue: value, getLabel, onSelect: onChange })
      }
    />
  );
}

function CityField({ control }: ListingControlProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'city' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField label={t('listingForm.city')} valueLabel={value} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && <CityPickerSheet selected={value} onSelect={onChange} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

/** The fields that describe the item, whatever the mode. */
export function ListingItemFields({ control }: ListingControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TitleAndBodyFields
        control={control}
        title={{ name: 'title', label: t('listingForm.title'), placeholder: t('listingForm.titlePlaceholder') }}
        body={{
          name: 'description',
          label: t('listingForm.description'),
          placeholder: t('listingForm.descriptionPlaceholder'),
          characterLimit: LISTING_DESCRIPTION_MAX_LENGTH,
          style: styles.description,
        }}
      />
      <FieldPair first={<CategoryField control={control} />} second={<ConditionField control={control} />} />
      <CityField control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: 66 },
});
