import { useTranslation } from 'react-i18next';
import { useSignOut } from '@/queries/accounts/session';
import { showConfirmation } from '@/stores/overlays';
import { hasUnsentContent } from '@/stores/persistedStores';

/** Returns an action that signs out after a confirmation, which warns if something is unsent. */
export function useSignOutAction(): { label: string; isBusy: boolean; onPress: () => void } {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return {
    label: t('settings.signOut.label'),
    isBusy: signOut.isPending,
    onPress: () =>
      showConfirmation({
        title: t('settings.signOut.title'),
        message: t(hasUnsentContent() ? 'settings.signOut.unsentWarning' : 'settings.signOut.message'),
        confirmLabel: t('settings.signOut.label'),
        isDestructive: hasUnsentContent(),
        onConfirm: () => signOut.mutate(),
      }),
  };
}
