import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useBlockedUserIds } from '@/stores/blocks';
import { findPagedItem, replacePagedItem } from './pagedListCache';
import { useLiveDocument } from './useLiveQuery';

interface ListedDocumentOptions<Item> {
  collection: string;
  id: string;
  detailKey: QueryKey;
  listsKey: QueryKey;
  getOwnerId: (item: Item) => string;
}

/** Listens to a document and copies each change into the paged lists that show it. A blocked owner's item is null. */
export function useListedDocument<Item extends { id: string }>(
  options: ListedDocumentOptions<Item>,
): Item | null | undefined {
  const { collection, id, detailKey, listsKey, getOwnerId } = options;
  const queryClient = useQueryClient();
  const blockedUserIds = useBlockedUserIds();
  const item = useLiveDocument<Item>(`${collection}/${id}`, {
    queryKey: detailKey,
    getPlaceholder: () => findPagedItem<Item>(queryClient, listsKey, id),
    onValue: (value) => replacePagedItem(queryClient, listsKey, id, value),
  });
  return item && blockedUserIds.includes(getOwnerId(item)) ? null : item;
}
