import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getSavedSearchesQuery } from '@lichthof/domain/saved/queries';
import type { SavedSearch, SearchCriteria } from '@lichthof/domain/saved/savedSearches';
import { deleteSavedSearch, saveSearch } from '@/api/saved';
import { i18n } from '@/i18n/i18n';
import { useAccount } from '@/queries/accounts/session';
import { assertOnline } from '@/queries/core/assertOnline';
import type { ListState } from '@/queries/core/listState';
import { useLiveList } from '@/queries/core/useLiveList';
import { useRequestPushPermission } from '@/queries/notifications/push';
import { useServices } from '@/services/services';
import { showToast } from '@/stores/toast';

const savedSearchKeys = { getListKey: () => ['savedSearches', 'list'] as const };

/** The first page holds every saved search of the member. */
export function useSavedSearches(): ListState<SavedSearch> {
  return useLiveList({ queryKey: savedSearchKeys.getListKey(), spec: getSavedSearchesQuery(useAccount().id) });
}

export function useSaveSearch(): UseMutationResult<void, Error, SearchCriteria> {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (criteria) => saveSearch(backend, criteria),
    onSuccess: useRequestPushPermission(),
  });
}

export function useDeleteSavedSearch(): UseMutationResult<void, Error, string> {
  const { backend } = useServices();
  return useMutation({
    mutationFn(id) {
      assertOnline();
      return deleteSavedSearch(backend, id);
    },
    onSuccess: () => showToast(i18n.t('saved.searches.deleted')),
  });
}
