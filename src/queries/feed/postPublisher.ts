import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { createPost, updatePost } from '@/api/feed';
import { getRetryDelayMs, isTransientError } from '@/queries/core/retry';
import { refreshPagedLists } from '@/queries/core/usePagedList';
import { useUploader } from '@/queries/media/uploads';
import { playHaptic } from '@/services/haptics';
import { RefusalError } from '@/services/refusalError';
import { useServices } from '@/services/services';
import { failPostDraft, getPostDraft, removePostDraft, usePostDraftsStore, type PostDraft } from '@/stores/postDrafts';
import { postKeys } from './posts';

/** Publishes every queued draft, waiting for the network and retrying transient failures. */
export function usePostPublisher(): void {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const uploader = useUploader('post');
  const drafts = usePostDraftsStore((state) => state.drafts);
  const startedDrafts = useRef(new WeakSet<PostDraft>());

  async function publishDraft(draft: PostDraft): Promise<void> {
    const { id, fields, files, submitCount } = draft;
    // Editing or discarding the draft, and signing out, replace or remove the stored object.
    const isCurrent = (): boolean => getPostDraft(id) === draft;
    if (!isCurrent()) return;
    await uploader.submit(files, async (attachmentKeys) => {
      if (!isCurrent()) return;
      await createPost(backend, { ...fields, id, attachmentKeys });
      // createPost ignores a known id, so a version whose response was lost must be overwritten.
      if (submitCount > 1) await updatePost(backend, { ...fields, postId: id, attachmentKeys });
    });
    if (!isCurrent()) return;
    removePostDraft(id);
    uploader.release(files);
    playHaptic('success');
    void refreshPagedLists(queryClient, postKeys.getListsKey());
  }

  const { mutate: startPublishing } = useMutation({
    meta: { hasInlineError: true },
    networkMode: 'online',
    mutationFn: publishDraft,
    retry: (_failureCount, error) => isTransientError(error),
    retryDelay: getRetryDelayMs,
    onError(error, draft) {
      if (error instanceof RefusalError) failPostDraft(draft.id, error.refusal);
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
