import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabListScreen } from '@/components/layout/TabListScreen';
import { LISTING_GRID_PROPS, ListingGridSkeleton } from '@/components/market/ListingGrid';
import { MarketListHeader } from '@/components/market/MarketListHeader';
import { MarketScopeControl } from '@/components/market/MarketScopeControl';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useMarketListings } from '@/queries/market/listings';
import type { ScreenProps } from '@/screens/screenProps';
import { listingDrafts } from '@/stores/listingDrafts';
import { selectMarketMode, setMarketFilters, useMarketFiltersStore } from '@/stores/marketFilters';

function clearFilters(): void {
  setMarketFilters({ category: undefined });
  selectMarketMode(undefined);
}

export function MarketScreen({ navigation }: ScreenProps<'Market'>): ReactNode {
  const { t } = useTranslation();
  const listings = useMarketListings();
  const scope = useMarketFiltersStore((state) => state.scope);
  const isFiltered = useMarketFiltersStore((state) => state.category !== undefined || state.mode !== undefined);
  // With nothing to filter, the filters would only push the status message's button behind the tab bar.
  const hasFilters = isFiltered || listings.items.length > 0 || listings.status === 'loading';
  const hasQueuedDraft = listingDrafts.useHasQueuedDraft();
  const createAction = { label: t('market.create'), icon: Plus, onPress: () => navigation.navigate('CreateListing') };

  function renderEmptyState(): ReactElement {
    const showAllLink = { label: t('market.empty.showAll'), onPress: () => setMarketFilters({ scope: 'all' }) };
    return (
      <StatusMessage
        icon={Store}
        title={t(isFiltered ? 'market.empty.filteredTitle' : 'market.empty.title')}
        message={t(isFiltered ? 'market.empty.filteredMessage' : 'market.empty.message')}
        action={isFiltered ? { label: t('market.empty.clearFilters'), onPress: clearFilters } : createAction}
        link={scope === 'all' ? undefined : showAllLink}
      />
    );
  }

  return (
    <TabListScreen
      {...LISTING_GRID_PROPS}
      title={t('market.tab')}
      searchType="listing"
      scopeControl={<MarketScopeControl />}
      list={listings}
      listHeader={<MarketListHeader hasFilters={hasFilters} />}
      skeleton={<ListingGridSkeleton />}
      emptyState={renderEmptyState()}
      hasQueuedItem={hasQueuedDraft}
      createAction={createAction}
    />
  );
}
