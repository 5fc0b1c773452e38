import { toStoredValue } from './storedFields';

export const PAGE_SIZE = 20;

/** A field name as in the domain type (`createdAtMs`), an operator and a value. */
export type QueryFilter = [
  field: string,
  operator: '==' | 'in' | 'array-contains' | '<' | '<=' | '>' | '>=',
  value: unknown,
];

/**
 * Describes a Firestore query as data. App and functions build every query from a spec in a `queries.ts` file,
 * so tests can check each one against `firestore.indexes.json`.
 */
export interface QuerySpec {
  collection: string;
  filters: QueryFilter[];
  /** The document id is the implicit second sort key, in the same direction. */
  orderBy?: [field: string, direction: 'asc' | 'desc'];
}

/** Identifies a position in the result of a query. It is JSON, so the query cache can persist it. */
export interface Cursor {
  id: string;
  sortValue: unknown;
}

export function getCursor(spec: QuerySpec, item: { id: string }): Cursor {
  const fields: Record<string, unknown> = item;
  return { id: item.id, sortValue: spec.orderBy ? fields[spec.orderBy[0]] : null };
}

/** Returns the arguments of `startAfter` and `endAt` for `cursor`. */
export function getCursorValues(spec: QuerySpec, cursor: Cursor): unknown[] {
  return spec.orderBy ? [toStoredValue(spec.orderBy[0], cursor.sortValue), cursor.id] : [cursor.id];
}

/** Returns one equality filter for each entry of `values` that is neither null nor undefined. */
export function createEqualityFilters(values: Record<string, unknown>): QueryFilter[] {
  return Object.entries(values)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([field, value]) => [field, '==', value]);
}

/** Selects by one field. Firestore's automatic single-field index serves it. */
export function createFieldQuery(collection: string, ...filter: QueryFilter): QuerySpec {
  const [field, operator] = filter;
  const isRange = ['<', '<=', '>', '>='].includes(operator);
  return { collection, filters: [filter], orderBy: isRange ? [field, 'asc'] : undefined };
}

export function createCollectionQuery(collection: string): QuerySpec {
  return { collection, filters: [] };
}
