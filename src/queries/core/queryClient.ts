import { MutationCache, QueryClient } from '@tanstack/react-query';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import { showErrorToast } from '@/stores/toast';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The data is not persisted, so it cannot displace what the member needs offline. */
      isMemoryOnly?: boolean;
    };
    mutationMeta: {
      /** The caller shows the error beside its cause, so no toast appears. */
      hasInlineError?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Garbage collection would also remove a query from the persisted cache, which has its own limits.
      queries: { gcTime: Infinity, staleTime: MINUTE_MS, retry: 1, refetchOnWindowFocus: false },
      // The default network mode would send an offline mutation on reconnect, long after the member's tap.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        if (!mutation.meta?.hasInlineError) showErrorToast(error);
      },
    }),
  });
}
