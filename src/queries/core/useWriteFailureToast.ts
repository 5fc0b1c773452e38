import { useEffect } from 'react';
import { i18n } from '@/i18n/i18n';
import { useHasWriteFailure } from '@/stores/storage';
import { showToast } from '@/stores/toast';

/** Tells the member once, not at every keystroke, that drafts and unsent messages are no longer being stored. */
export function useWriteFailureToast(): void {
  const hasWriteFailure = useHasWriteFailure();
  useEffect(() => {
    if (hasWriteFailure) showToast(i18n.t('common.storageFailed'));
  }, [hasWriteFailure]);
}
