import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { UploadKind } from '@lichthof/domain/media/media';
import { useUploader } from '@/queries/media/uploads';
import { playHaptic } from '@/services/haptics';
import { RefusalError } from '@/services/refusalError';
import type { Draft, DraftStore } from '@/stores/createDraftStore';
import { getRetryDelayMs, isTransientError } from './retry';

interface PublisherOptions<Fields> {
  kind: UploadKind;
  /** Must be idempotent, because a transient failure repeats it. */
  send: (draft: Draft<Fields>, mediaKeys: string[]) => Promise<void>;
  onPublished: (draft: Draft<Fields>) => void;
}

/** Publishes every queued draft of `store`, waiting for the network and retrying transient failures. */
export function useDraftPublisher<Fields>(
  store: DraftStore<Fields>,
  { kind, send, onPublished }: PublisherOptions<Fields>,
): void {
  const uploader = useUploader(kind);
  const drafts = store.useStore((state) => state.drafts);
  const startedDrafts = useRef(new WeakSet<Draft<Fields>>());

  // Editing or discarding a draft, and signing out, replace or remove the stored object.
  const isCurrent = (draft: Draft<Fields>): boolean => store.getDraft(draft.id) === draft;

  async function publishDraft(draft: Draft<Fields>): Promise<void> {
    if (!isCurrent(draft)) return;
    await uploader.submitFiles(draft.files, async (mediaKeys) => {
      if (isCurrent(draft)) await send(draft, mediaKeys);
    });
    if (!isCurrent(draft)) return;
    store.removeDraft(draft.id);
    uploader.releaseFiles(draft.files);
    playHaptic('success');
    onPublished(draft);
  }

  const { mutate: startPublishing } = useMutation({
    meta: { hasInlineError: true },
    networkMode: 'online',
    mutationFn: publishDraft,
    retry: (_failureCount, error) => isTransientError(error),
    retryDelay: getRetryDelayMs,
    onError(error, draft) {
      if (error instanceof RefusalError && isCurrent(draft)) store.failDraft(draft.id, error.refusal);
    },
  });

  useEffect(() => {
    for (const draft of Object.values(drafts)) {
      if (draft.state !== 'queued' || startedDrafts.current.has(draft)) continue;
      startedDrafts.current.add(draft);
      startPublishing(draft);
    }
  }, [drafts, startPublishing]);
}
