import type { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider, type PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';
import { CACHE_MAX_AGE_MS, cachePersister } from './cachePersister';
import { useConnectivitySync } from './connectivity';
import { useWriteFailureToast } from './useWriteFailureToast';

const PERSIST_OPTIONS: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: cachePersister,
  maxAge: CACHE_MAX_AGE_MS,
  // Change it when a cached type changes shape. The cache holds only copies of server data.
  buster: '1',
  // The default would drop the data of a query whose last refetch failed.
  dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isMemoryOnly },
};

export function QueryProvider({ client, children }: { client: QueryClient; children: ReactNode }): ReactNode {
  useConnectivitySync();
  useWriteFailureToast();
  return (
    <PersistQueryClientProvider client={client} persistOptions={PERSIST_OPTIONS}>
      {children}
    </PersistQueryClientProvider>
  );
}
