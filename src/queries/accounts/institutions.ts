import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import { DAY_MS } from '@lichthof/domain/core/time';
import { fetchInstitutionDirectory } from '@/api/accounts';
import { useServices } from '@/services/services';

/** Returns every institution, sorted by name. It costs one read. */
export function useInstitutionDirectory(): UseQueryResult<InstitutionSummary[]> {
  const { backend } = useServices();
  return useQuery({
    queryKey: ['institutionDirectory'],
    queryFn: () => fetchInstitutionDirectory(backend),
    staleTime: DAY_MS,
  });
}
