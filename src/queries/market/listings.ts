import { useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type { InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import { HOUR_MS } from '@lichthof/domain/core/time';
import type { MarketFilter } from '@lichthof/domain/market/filters';
import type { ListingAction } from '@lichthof/domain/market/listingActions';
import type { Listing } from '@lichthof/domain/market/listings';
import { getMarketQuery, getOwnListingsQuery, getSellerListingsQuery } from '@lichthof/domain/market/queries';
import { deleteContent } from '@/api/content';
import { fetchDocument } from '@/api/firestore';
import { changeListingState } from '@/api/market';
import { useAccount } from '@/queries/accounts/session';
import type { ListState } from '@/queries/core/listState';
import { useListedDocument } from '@/queries/core/useListedDocument';
import { refreshPagedLists, replacePagedItem } from '@/queries/core/pagedListCache';
import { usePagedList } from '@/queries/core/usePagedList';
import { useServices } from '@/services/services';
import { useMarketFiltersStore } from '@/stores/marketFilters';

const listingKeys = {
  getListsKey: () => ['listings', 'list'] as const,
  getMarketKey: (filter: MarketFilter) => ['listings', 'list', 'market', filter] as const,
  getSellerKey: (sellerId: string) => ['listings', 'list', 'seller', sellerId] as const,
  getOwnKey: () => ['listings', 'list', 'own'] as const,
  getCoverKey: (listingId: string) => ['listings', 'cover', listingId] as const,
  getDetailKey: (listingId: string) => ['listings', 'detail', listingId] as const,
};

export const getSellerId = (listing: Listing): string => listing.sellerId;

/** Returns the institution and the city that the scope control offers. */
export function useMarketLocation(): { institution: InstitutionSummary; city: string } {
  const { institution } = useAccount();
  const otherInstitution = useMarketFiltersStore((state) => state.otherInstitution);
  const otherCity = useMarketFiltersStore((state) => state.otherCity);
  return { institution: otherInstitution ?? institution, city: otherCity ?? institution.city };
}

/** Returns the listings that match the remembered filters. */
export function useMarketListings(): ListState<Listing> {
  const { scope, category, mode, sort } = useMarketFiltersStore();
  const { institution, city } = useMarketLocation();
  const location = { institution: { institutionId: institution.id }, city: { city }, all: {} }[scope];
  const filter = { ...location, category, mode, sort };
  return usePagedList({
    queryKey: listingKeys.getMarketKey(filter),
    spec: getMarketQuery(filter),
    getOwnerId: getSellerId,
  });
}

/** Returns what `userId` currently offers. */
export function useSellerListings(userId: string): ListState<Listing> {
  return usePagedList({
    queryKey: listingKeys.getSellerKey(userId),
    spec: getSellerListingsQuery(userId),
    getOwnerId: getSellerId,
  });
}

/** Returns the member's listings in every state. */
export function useOwnListings(): ListState<Listing> {
  return usePagedList({ queryKey: listingKeys.getOwnKey(), spec: getOwnListingsQuery(useAccount().id) });
}

export function useListing(listingId: string): Listing | null | undefined {
  return useListedDocument({
    collection: 'listings',
    id: listingId,
    detailKey: listingKeys.getDetailKey(listingId),
    listsKey: listingKeys.getListsKey(),
    getOwnerId: getSellerId,
  });
}

/** Reads the media key of a cover without a listener, for rows of other lists. Null while unknown or gone. */
export function useListingCoverKey(listingId: string): string | null {
  const { backend } = useServices();
  const { data = null, isError } = useQuery({
    queryKey: listingKeys.getCoverKey(listingId),
    queryFn: async () => (await fetchDocument<Listing>(backend, `listings/${listingId}`))?.photoKeys[0] ?? null,
    staleTime: HOUR_MS,
  });
  return isError ? null : data;
}

export function useRefreshListings(): () => void {
  const queryClient = useQueryClient();
  return () => void refreshPagedLists(queryClient, listingKeys.getListsKey());
}

export function useChangeListingState(listingId: string): UseMutationResult<void, Error, ListingAction> {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (action) => changeListingState(backend, { listingId, action }),
    onSuccess: useRefreshListings(),
  });
}

/** `onDeleted` also runs if the caller has unmounted, which it does when the listener reports the deletion first. */
export function useDeleteListing(listingId: string, onDeleted: () => void): UseMutationResult<void, Error, void> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteContent(backend, { targetType: 'listing', targetId: listingId }),
    onSuccess() {
      replacePagedItem(queryClient, listingKeys.getListsKey(), listingId, null);
      onDeleted();
    },
  });
}
