import type { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider, type PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';
import { DAY_MS } from '@lichthof/domain/core/time';
import { cachePersister } from './cachePersister';
import { useConnectivitySync } from './connectivity';

const PERSIST_OPTIONS: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: cachePersister,
  maxAge: 30 * DAY_MS,
  // Change it when a cached type changes shape. The cache holds only copies of server data.
  buster: '1',
  // The default would drop the data of a query whose last refetch failed.
  dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isMemoryOnly },
};

export function QueryProvider({ client, children }: { client: QueryClient; children: ReactNode }): ReactNode {
  useConnectivitySync();
  return (
    <PersistQueryClientProvider client={client} persistOptions={PERSIST_OPTIONS}>
      {children}
    </PersistQueryClientProvider>
  );
}
