import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Cursor } from '@lichthof/domain/core/querySpec';
import type { Page } from '@/api/firestore';

type PagedData<Item> = InfiniteData<Page<Item>, Cursor | null>;

/** An item whose sort value changed between two fetches can be on two pages; the first copy is kept. */
export function flattenPages<Item extends { id: string }>(data: { pages: { items: Item[] }[] }): Item[] {
  const seenIds = new Set<string>();
  return data.pages.flatMap((page) => page.items).filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}

/** Reloads the lists under `keyPrefix`. It drops their later pages first, so each reload is one query. */
export function refreshPagedLists(queryClient: QueryClient, keyPrefix: QueryKey): Promise<void> {
  queryClient.setQueriesData<PagedData<unknown>>(
    { queryKey: keyPrefix },
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );
  return queryClient.invalidateQueries({ queryKey: keyPrefix });
}

export function findPagedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<PagedData<Item>>({ queryKey: keyPrefix })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find((item) => item.id === id);
}

/** Replaces the item `id` in every list under `keyPrefix`. A null `replacement` removes it. */
export function replacePagedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  keyPrefix: QueryKey,
  id: string,
  replacement: Item | null,
): void {
  for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: keyPrefix })) {
    const data = queryClient.getQueryData<PagedData<Item>>(queryKey);
    if (!data) continue;
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.flatMap((item) => (item.id === id ? (replacement ?? []) : item)),
    }));
    // One current item does not make the list current, so its age and invalidation carry over.
    queryClient.setQueryData(queryKey, { ...data, pages }, { updatedAt: state.dataUpdatedAt });
    if (state.isInvalidated) void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }
}
