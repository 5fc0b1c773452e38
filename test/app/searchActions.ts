import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { findStoredIds } from '@test/http/httpClient';
import { fillField, pressControl } from './actions';

/** Search covers every institution, so a test finds only its own items by a word that no other test has. */
export function createUniqueWord() {
  return `x${randomUUID().slice(0, 8)}`;
}

export function waitUntilIndexed(itemId: string) {
  return waitFor(async () => expect(await findStoredIds('searchIndex', 'itemId', itemId)).toHaveLength(1));
}

export function openSearch() {
  return pressControl(/^Search: /);
}

export function typeQuery(query: string) {
  return fillField('Search term', query);
}
