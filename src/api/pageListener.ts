import { PAGE_SIZE, type Cursor, type QuerySpec } from '@lichthof/domain/core/querySpec';
import type { Backend } from '@/services/backend';
import { listenToItems, type Observer, type Unsubscribe } from './firestore';

/** Bounds a page that lies between two cursors and grows as items are inserted. */
const CLOSED_PAGE_MAX_SIZE = 10 * PAGE_SIZE;

export interface LivePages<Item> {
  items: Item[];
  pageCount: number;
  hasNextPage: boolean;
  /** A closed page reached its bound, so items after it may be missing. */
  hasOverflowed: boolean;
}

/**
 * Listens to consecutive pages. Each entry of `boundaries` closes a page at a fixed position,
 * so an insertion or deletion never moves an item to another page. The last page is open and holds `PAGE_SIZE` items.
 */
export function listenToPages<Item>(
  backend: Backend,
  spec: QuerySpec,
  boundaries: Cursor[],
  observer: Observer<LivePages<Item>>,
): Unsubscribe {
  const ranges = [...boundaries, undefined].map((until, index) => ({
    after: boundaries[index - 1],
    until,
    maxCount: until ? CLOSED_PAGE_MAX_SIZE : PAGE_SIZE,
  }));
  const pages: (Item[] | null)[] = ranges.map(() => null);

  function updatePage(index: number, items: Item[]): void {
    pages[index] = items;
    if (!pages.every((page) => page !== null)) return;
    observer.onValue({
      items: pages.flat(),
      pageCount: pages.length,
      hasNextPage: pages.at(-1)?.length === PAGE_SIZE,
      hasOverflowed: pages.some((page) => page.length === CLOSED_PAGE_MAX_SIZE),
    });
  }

  const unsubscribers = ranges.map((range, index) =>
    listenToItems<Item>(backend, spec, range, { ...observer, onValue: (items) => updatePage(index, items) }),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
