import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { deleteAccount } from '@/api/accountData';
import { i18n } from '@/i18n/i18n';
import { endSession } from '@/queries/accounts/session';
import { getAuthorizationHeaders } from '@/services/backend';
import { useServices } from '@/services/services';
import { showToast } from '@/stores/toast';

const EXPORT_FILE = { fileName: 'lichthof-export.json', contentType: 'application/json' };

/** Downloads the export straight to a file, so its size does not affect the app's memory, and opens the share sheet. */
export function useExportAccountData(): UseMutationResult<void, Error, void> {
  const { backend, deviceFiles, functionsOrigin } = useServices();
  return useMutation({
    mutationFn: async () =>
      deviceFiles.shareDownload(
        `${functionsOrigin}/exportAccountData`,
        await getAuthorizationHeaders(backend),
        EXPORT_FILE,
      ),
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteAccount(services.backend),
    async onSuccess() {
      await endSession(services, queryClient);
      showToast(i18n.t('accountData.deletion.done'));
    },
  });
}
