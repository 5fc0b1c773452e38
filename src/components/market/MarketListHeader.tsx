import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LISTING_MODES } from '@lichthof/domain/market/listings';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { selectMarketMode, useMarketFiltersStore } from '@/stores/marketFilters';
import { CategoryFilter } from './CategoryFilter';
import { ListingDraftList } from './ListingDraftList';
import { MarketToolbar } from './MarketToolbar';

function ModeFilter(): ReactNode {
  const { t } = useTranslation();
  const selectedMode = useMarketFiltersStore((state) => state.mode);
  return (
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
  );
}

/** The filters and the member's unpublished drafts. */
export function MarketListHeader({ hasFilters }: { hasFilters: boolean }): ReactNode {
  return (
    <>
      {hasFilters && <CategoryFilter />}
      {hasFilters && <ModeFilter />}
      <MarketToolbar />
      <ListingDraftList />
    </>
  );
}
