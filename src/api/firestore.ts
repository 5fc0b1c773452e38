import {
  collection,
  doc,
  documentId,
  endAt,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
  type Query,
  type QueryConstraint,
  type QuerySnapshot,
} from 'firebase/firestore';
import { getCursor, getCursorValues, PAGE_SIZE, type Cursor, type QuerySpec } from '@lichthof/domain/core/querySpec';
import { fromStoredFields, getStoredFieldName, toStoredValue } from '@lichthof/domain/core/storedFields';
import type { Backend } from '@/services/backend';

export interface Page<Item> {
  items: Item[];
  nextCursor: Cursor | null;
}

export interface QueryRange {
  after?: Cursor | null;
  /** Inclusive. */
  until?: Cursor;
  maxCount: number;
}

export interface Observer<Value> {
  /** Receives only values that the server confirmed, so an empty cache never replaces stored data. */
  onValue: (value: Value) => void;
  /** Reports that the listener is not in sync with the server. It recovers by itself. */
  onStale?: () => void;
  /** Reports that the listener has ended. */
  onError: () => void;
}

export type Unsubscribe = () => void;

const LISTEN_OPTIONS = { includeMetadataChanges: true };

function buildQuery({ firestore }: Backend, spec: QuerySpec, range: QueryRange): Query {
  const constraints: QueryConstraint[] = spec.filters.map(([field, operator, value]) =>
    where(getStoredFieldName(field), operator, toStoredValue(field, value)),
  );
  if (spec.orderBy) constraints.push(orderBy(getStoredFieldName(spec.orderBy[0]), spec.orderBy[1]));
  constraints.push(orderBy(documentId(), spec.orderBy?.[1] ?? 'asc'));
  if (range.after) constraints.push(startAfter(...getCursorValues(spec, range.after)));
  if (range.until) constraints.push(endAt(...getCursorValues(spec, range.until)));
  return query(collection(firestore, spec.collection), ...constraints, limit(range.maxCount));
}

function getItems<Item>(snapshot: QuerySnapshot): Item[] {
  return snapshot.docs.map((document) => fromStoredFields<Item>(document.id, document.data()));
}

export async function fetchItems<Item>(backend: Backend, spec: QuerySpec, range: QueryRange): Promise<Item[]> {
  // Offline, getDocs resolves with an empty snapshot. getDocsFromServer rejects instead.
  return getItems(await getDocsFromServer(buildQuery(backend, spec, range)));
}

/** Counts the matches of `spec` up to `maxCount`, without loading them. */
export async function countItems(backend: Backend, spec: QuerySpec, maxCount: number): Promise<number> {
  return (await getCountFromServer(buildQuery(backend, spec, { maxCount }))).data().count;
}

export async function fetchDocument<Item>({ firestore }: Backend, path: string): Promise<Item | null> {
  const snapshot = await getDocFromServer(doc(firestore, path));
  return snapshot.exists() ? fromStoredFields<Item>(snapshot.id, snapshot.data()) : null;
}

export async function fetchPage<Item extends { id: string }>(
  backend: Backend,
  spec: QuerySpec,
  after: Cursor | null,
): Promise<Page<Item>> {
  const items = await fetchItems<Item>(backend, spec, { after, maxCount: PAGE_SIZE });
  const lastItem = items[PAGE_SIZE - 1];
  return { items, nextCursor: lastItem ? getCursor(spec, lastItem) : null };
}

export function listenToItems<Item>(
  backend: Backend,
  spec: QuerySpec,
  range: QueryRange,
  { onValue, onStale, onError }: Observer<Item[]>,
): Unsubscribe {
  return onSnapshot(
    buildQuery(backend, spec, range),
    LISTEN_OPTIONS,
    (snapshot) => (snapshot.metadata.fromCache ? onStale?.() : onValue(getItems(snapshot))),
    onError,
  );
}

/** Emits null if the document is missing or withheld. The rules answer both cases with `permission-denied`. */
export function listenToDocument<Item>(
  { firestore }: Backend,
  path: string,
  { onValue, onStale, onError }: Observer<Item | null>,
): Unsubscribe {
  return onSnapshot(
    doc(firestore, path),
    LISTEN_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache) onStale?.();
      else onValue(snapshot.exists() ? fromStoredFields<Item>(snapshot.id, snapshot.data()) : null);
    },
    (error) => (error.code === 'permission-denied' ? onValue(null) : onError()),
  );
}
