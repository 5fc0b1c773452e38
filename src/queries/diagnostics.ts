import { reportCrash } from '@/api/diagnostics';
import { useServices } from '@/services/services';

export function useCrashReporter(): (error: unknown) => void {
  const { backend } = useServices();
  return (error) => void reportCrash(backend, error);
}
