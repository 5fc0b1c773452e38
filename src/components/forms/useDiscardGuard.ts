import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { i18n } from '@/i18n/i18n';
import { showConfirmation } from '@/stores/overlays';

function confirmDiscard(onConfirm: () => void): void {
  showConfirmation({
    title: i18n.t('common.discardChanges.title'),
    message: i18n.t('common.discardChanges.message'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.discardChanges.keepEditing'),
    isDestructive: true,
    onConfirm,
  });
}

/**
 * Asks before a button or gesture leaves a form with unsaved changes.
 * Returns a function that leaves without asking, for use after a save.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  usePreventRemove(hasChanges && !isSaved, ({ data }) =>
    confirmDiscard(() => {
      onDiscard?.();
      navigation.dispatch(data.action);
    }),
  );
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
  return () => setIsSaved(true);
}
