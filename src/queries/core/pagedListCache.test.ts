import { QueryClient } from '@tanstack/react-query';
import { replacePagedItem } from './pagedListCache';

it('keeps the age and the invalidation of a list in which an item is replaced', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  queryClient.setQueryData(['list'], { pages: [{ items: [{ id: 'a' }] }], pageParams: [null] }, { updatedAt: 5000 });
  await queryClient.invalidateQueries();

  replacePagedItem(queryClient, ['list'], 'a', null);

  expect(queryClient.getQueryState(['list'])).toMatchObject({ dataUpdatedAt: 5000, isInvalidated: true });
});
