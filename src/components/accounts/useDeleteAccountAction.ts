import { useTranslation } from 'react-i18next';
import { useDeleteAccount } from '@/queries/accountData/accountData';
import { useAccount } from '@/queries/accounts/session';
import { showConfirmation } from '@/stores/overlays';

/** Returns an action that deletes the account after a confirmation. */
export function useDeleteAccountAction(): { label: string; isBusy: boolean; onPress: () => void } {
  const { t } = useTranslation();
  const { status, email } = useAccount();
  const deletion = useDeleteAccount();
  return {
    label: t('accountData.deletion.label'),
    isBusy: deletion.isPending,
    onPress: () =>
      showConfirmation({
        title: t('accountData.deletion.confirmTitle'),
        message: t(
          status === 'suspended' ? 'accountData.deletion.suspendedMessage' : 'accountData.deletion.confirmMessage',
          { email },
        ),
        confirmLabel: t('accountData.deletion.confirmLabel'),
        isDestructive: true,
        onConfirm: () => deletion.mutate(),
      }),
  };
}
