import { useEffect } from 'react';
import type { DraftStore } from '@/stores/createDraftStore';

/**
 * Takes the draft `draftId` out of the queue while its form is open, and queues it again if it is left unchanged.
 * If it were published behind the form, the server would ignore the later edit as a repeated request.
 */
export function usePausedDraft<Fields>(store: DraftStore<Fields>, draftId: string): void {
  useEffect(() => {
    const queuedDraft = store.getDraft(draftId);
    if (queuedDraft?.state !== 'queued') return undefined;
    store.saveDraft(draftId, queuedDraft);
    const pausedDraft = store.getDraft(draftId);
    return () => {
      if (store.getDraft(draftId) === pausedDraft) store.queueDraft(draftId, queuedDraft);
    };
  }, [store, draftId]);
}
