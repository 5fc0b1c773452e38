import { expect, it } from 'vitest';
import type { QuerySpec } from '@lichthof/domain/core/querySpec';
import { getStoredFieldName } from '@lichthof/domain/core/storedFields';
import indexFile from '../../firebase/firestore.indexes.json';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

/** Names an index field as `path`, or as `path[]` if it serves `array-contains`. */
function getFieldKey(path: string, isArray: boolean) {
  return isArray ? `${path}[]` : path;
}

function hasSingleFieldIndex(collection: string, fieldKey: string) {
  const [topLevelField] = fieldKey.replace('[]', '').split('.');
  return !indexFile.fieldOverrides.some(
    ({ collectionGroup, fieldPath, indexes }) =>
      collectionGroup === collection && fieldPath === topLevelField && indexes.length === 0,
  );
}

/** Applies Firestore's index selection, including its merging of indexes that end in the same sort field. */
export function isIndexed({ collection, filters, orderBy }: QuerySpec) {
  const equalityFilters = filters.filter(([, operator]) => ['==', 'in', 'array-contains'].includes(operator));
  const rangeFilters = filters.filter((filter) => !equalityFilters.includes(filter));
  const fieldKeys = equalityFilters.map(([field, operator]) =>
    getFieldKey(getStoredFieldName(field), operator === 'array-contains'),
  );
  if (rangeFilters.some(([field]) => field !== orderBy?.[0])) return false;
  if (!orderBy) return fieldKeys.every((fieldKey) => hasSingleFieldIndex(collection, fieldKey));

  const sortField = getStoredFieldName(orderBy[0]);
  if (fieldKeys.length === 0) return hasSingleFieldIndex(collection, sortField);
  const sortOrder = orderBy[1] === 'asc' ? 'ASCENDING' : 'DESCENDING';
  const coveredKeys = indexFile.indexes
    .filter((index) => index.collectionGroup === collection)
    .map((index): IndexField[] => index.fields)
    .filter((fields) => fields.at(-1)?.fieldPath === sortField && fields.at(-1)?.order === sortOrder)
    .map((fields) => fields.slice(0, -1).map((field) => getFieldKey(field.fieldPath, field.arrayConfig !== undefined)))
    .filter((prefixKeys) => prefixKeys.every((key) => fieldKeys.includes(key)))
    .flat();
  return fieldKeys.every((key) => coveredKeys.includes(key));
}

/** Adds tests that every function of a `queries.ts` module has examples, and that an index serves each example. */
export function testQueryIndexes<Queries extends Record<string, (...parameters: never[]) => QuerySpec>>(
  queries: Queries,
  examples: { [Name in keyof Queries]: Parameters<Queries[Name]>[] },
) {
  it('has examples for every query', () => {
    expect(Object.keys(examples).sort()).toEqual(Object.keys(queries).sort());
  });

  it.each(Object.keys(examples))('has an index for every shape of %s', (name) => {
    const specs = examples[name]!.map((parameters) => queries[name]!(...parameters));
    expect(specs.filter((spec) => !isIndexed(spec))).toEqual([]);
  });
}

/** Returns every object that takes one of the listed values for each key. */
export function combineValues<Options extends object>(values: { [Key in keyof Options]: Options[Key][] }) {
  let combinations: object[] = [{}];
  for (const [key, keyValues] of Object.entries<unknown[]>(values)) {
    combinations = combinations.flatMap((combination) => keyValues.map((value) => ({ ...combination, [key]: value })));
  }
  return combinations as Options[];
}
