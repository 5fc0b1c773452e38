import { dehydrate, QueryClient } from '@tanstack/react-query';
import { CACHE_MAX_AGE_MS, serializeCache } from './cachePersister';

function serializeQueries(queries: unknown[], nowMs = 0) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queries.forEach((data, index) => queryClient.setQueryData([index], data, { updatedAt: index + 1 }));
  return serializeCache({ timestamp: nowMs, buster: '', clientState: dehydrate(queryClient) });
}

const longTexts = Array.from({ length: 5000 }, (_, index) => `${index}:${'語'.repeat(4000)}`);

it('stays far below the 2 MB row limit of Android', () => {
  expect(Buffer.byteLength(serializeQueries(longTexts))).toBeLessThan(1_300_000);
});

it('keeps the most recent query when the cache is full', () => {
  expect(serializeQueries(longTexts)).toContain('"4999:');
});

it('stores only the first page of a list', () => {
  const stored = JSON.parse(serializeQueries([{ pages: ['first', 'second'], pageParams: [null, 'cursor'] }]));
  expect(stored.clientState.queries[0].state.data).toEqual({ pages: ['first'], pageParams: [null] });
});

it('drops a query that has not been updated within the maximum age', () => {
  const stored = JSON.parse(serializeQueries(['older', 'newer'], CACHE_MAX_AGE_MS + 2));
  expect(stored.clientState.queries).toMatchObject([{ state: { data: 'newer' } }]);
});
