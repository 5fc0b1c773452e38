import { useIsFocused } from '@react-navigation/native';
import { hashKey, replaceEqualDeep, skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { getCursor, type Cursor, type QuerySpec } from '@lichthof/domain/core/querySpec';
import { listenToPages, type LivePages } from '@/api/pageListener';
import { useServices } from '@/services/services';
import { useUnblockedList, type ListState, type OwnerIdGetter } from './listState';
import { useListener } from './useListener';

interface LiveListOptions<Item> {
  queryKey: QueryKey;
  spec: QuerySpec;
  getOwnerId?: OwnerIdGetter<Item>;
  isEnabled?: boolean;
  /** Keeps listening while another screen covers this one. */
  isLiveWhenCovered?: boolean;
}

const NO_ITEMS: never[] = [];

/** Keeps the identity of each unchanged item by id. The default compares by index, which an insertion shifts. */
export function shareItemsById(previous: unknown, next: unknown): unknown {
  type Pages = LivePages<{ id: string }>;
  const previousItems = new Map((previous as Pages | undefined)?.items.map((item) => [item.id, item]));
  const items = (next as Pages).items.map((item) => replaceEqualDeep(previousItems.get(item.id), item));
  return { ...(next as Pages), items };
}

/** Listens to a list by cursor while the screen is focused. Every loaded page stays current. */
export function useLiveList<Item extends { id: string }>(options: LiveListOptions<Item>): ListState<Item> {
  const { queryKey, spec, getOwnerId, isEnabled = true, isLiveWhenCovered = false } = options;
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const keyHash = hashKey(queryKey);
  const [paging, setPaging] = useState<{ keyHash: string; boundaries: Cursor[] } | null>(null);
  const [confirmedKeyHash, setConfirmedKeyHash] = useState<string | null>(null);
  const boundaries = paging?.keyHash === keyHash ? paging.boundaries : NO_ITEMS;
  const { data } = useQuery<LivePages<Item>>({ queryKey, queryFn: skipToken, structuralSharing: shareItemsById });

  useListener<LivePages<Item>>({
    key: [queryKey, boundaries],
    isEnabled: (useIsFocused() || isLiveWhenCovered) && isEnabled,
    listen: (observer) => listenToPages(backend, spec, boundaries, observer),
    onValue(pages) {
      if (pages.hasOverflowed) setPaging(null);
      else queryClient.setQueryData(queryKey, pages);
      setConfirmedKeyHash(keyHash);
    },
  });

  function getNextPageStatus(): ListState<Item>['nextPageStatus'] {
    if (!data?.hasNextPage) return 'none';
    // The last item of cached data is no valid boundary: any number of items may have arrived since.
    return confirmedKeyHash === keyHash && data.pageCount === boundaries.length + 1 ? 'available' : 'loading';
  }

  const nextPageStatus = getNextPageStatus();
  return useUnblockedList(
    {
      items: data?.items ?? NO_ITEMS,
      status: data ? 'ready' : 'loading',
      nextPageStatus,
      loadNextPage() {
        const lastItem = data?.items.at(-1);
        if (nextPageStatus !== 'available' || !lastItem) return;
        setPaging({ keyHash, boundaries: [...boundaries, getCursor(spec, lastItem)] });
      },
    },
    getOwnerId,
  );
}
