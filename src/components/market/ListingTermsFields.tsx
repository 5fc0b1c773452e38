import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DAY_MS } from '@lichthof/domain/core/time';
import { AUCTION_MAX_DURATION_MS, AUCTION_MIN_DURATION_MS } from '@lichthof/domain/market/auctions';
import { LISTING_MODES, WANTS_MAX_LENGTH } from '@lichthof/domain/market/listings';
import { DeadlineField } from '@/components/forms/DeadlineField';
import { FormTextField } from '@/components/forms/TextField';
import { SectionHeader } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { getValidationMessage } from '@/i18n/errorMessages';
import { MODE_APPEARANCES } from './appearance';
import { FieldPair } from './FieldPair';
import type { ListingControlProps } from './ListingItemFields';

const PRESET_DAY_COUNTS = [1, 3, 5, 7];

interface AmountFieldProps extends ListingControlProps {
  name: 'price' | 'startPrice' | 'increment';
  hint?: string;
}

function AmountField({ control, name, hint }: AmountFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name={name}
      label={t(`listingForm.${name}`)}
      hint={hint}
      keyboardType="decimal-pad"
      trailing={
        <Text variant="bodyStrong" color="textTertiary" style={styles.currency}>
          €
        </Text>
      }
    />
  );
}

function FixedPriceFields({ control }: ListingControlProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'isNegotiable' }).field;
  return (
    <>
      <AmountField control={control} name="price" hint={t('listingForm.priceHint')} />
      <Row style={styles.switchRow}>
        <Text variant="bodyStrong">{t('listingForm.negotiable')}</Text>
        <Switch label={t('listingForm.negotiable')} value={value} onChange={onChange} />
      </Row>
    </>
  );
}

function AuctionFields({ control }: ListingControlProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'deadline' });
  const { value, onChange } = field;
  return (
    <>
      <FieldPair
        first={<AmountField control={control} name="startPrice" />}
        second={<AmountField control={control} name="increment" />}
      />
      <DeadlineField
        label={t('listingForm.end')}
        value={value}
        onChange={onChange}
        presets={PRESET_DAY_COUNTS.map((count) => ({
          label: t('common.duration.days', { count }),
          durationMs: count * DAY_MS,
        }))}
        minDurationMs={AUCTION_MIN_DURATION_MS}
        maxDurationMs={AUCTION_MAX_DURATION_MS}
        error={getValidationMessage(fieldState.error?.message)}
      />
    </>
  );
}

/** The choice of mode, and the fields of the chosen one. */
export function ListingTermsFields({ control }: ListingControlProps): ReactNode {
  const { t } = useTranslation();
  const { value: mode, onChange: setMode } = useController({ control, name: 'mode' }).field;
  return (
    <Column gap={12}>
      <SectionHeader title={t('listingForm.mode')} />
      <SegmentedControl
        value={mode}
        onChange={setMode}
        segments={LISTING_MODES.map((value) => ({
          value,
          label: t(`market.modes.${value}`),
          icon: MODE_APPEARANCES[value].icon,
        }))}
      />
      {mode === 'fixed' && <FixedPriceFields control={control} />}
      {mode === 'auction' && <AuctionFields control={control} />}
      {mode === 'swap' && (
        <FormTextField
          control={control}
          name="wants"
          label={t('listingForm.wants')}
          characterLimit={WANTS_MAX_LENGTH}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  currency: { flexShrink: 0 },
  switchRow: { minHeight: 44, paddingLeft: 14, justifyContent: 'space-between' },
});
