import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LISTING_MODES } from '@lichthof/domain/market/listings';
import { DraftList } from '@/components/forms/DraftList';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { listingDrafts } from '@/stores/listingDrafts';
import { selectMarketMode, useMarketFiltersStore } from '@/stores/marketFilters';
import { CategoryFilter } from './CategoryFilter';
import { MarketToolbar } from './MarketToolbar';

/** The filters and the member's unpublished drafts. */
export function MarketListHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectedMode = useMarketFiltersStore((state) => state.mode);
  return (
    <>
      <CategoryFilter />
      <ChipRow>
        <Chip
          label={t('common.all')}
          isSelected={selectedMode === undefined}
          onPress={() => selectMarketMode(undefined)}
        />
        {LISTING_MODES.map((mode) => (
          <Chip
            key={mode}
            label={t(`market.modes.${mode}`)}
            isSelected={mode === selectedMode}
            onPress={() => selectMarketMode(mode)}
          />
        ))}
      </ChipRow>
      <MarketToolbar />
      <DraftList
        store={listingDrafts}
        kind="listing"
        onOpen={(draftId) => navigation.navigate('CreateListing', { draftId })}
      />
    </>
  );
}
