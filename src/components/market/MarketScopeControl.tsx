import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useMarketLocation } from '@/queries/market/listings';
import { setMarketFilters, useMarketFiltersStore, type MarketScope } from '@/stores/marketFilters';

export function MarketScopeControl(): ReactNode {
  const { t } = useTranslation();
  const { institution, city } = useMarketLocation();
  return (
    <SegmentedControl<MarketScope>
      isOnHeader
      value={useMarketFiltersStore((state) => state.scope)}
      onChange={(scope) => setMarketFilters({ scope })}
      segments={[
        { value: 'institution', label: institution.shortName, canShrink: true },
        { value: 'city', label: city, maxWidth: '36%' },
        { value: 'all', label: t('market.filters.everywhere') },
      ]}
    />
  );
}
