import { useQueryClient } from '@tanstack/react-query';
import { createPost, updatePost } from '@/api/feed';
import { useDraftPublisher } from '@/queries/core/useDraftPublisher';
import { refreshPagedLists } from '@/queries/core/pagedListCache';
import { useServices } from '@/services/services';
import { postDrafts } from '@/stores/postDrafts';
import { postKeys } from './posts';

export function usePostPublisher(): void {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  useDraftPublisher(postDrafts, {
    kind: 'post',
    async send({ id, fields, submitCount }, attachmentKeys) {
      await createPost(backend, { ...fields, id, attachmentKeys });
      // createPost ignores a known id, so a version whose response was lost must be overwritten.
      if (submitCount > 1) await updatePost(backend, { ...fields, postId: id, attachmentKeys });
    },
    onPublished: () => void refreshPagedLists(queryClient, postKeys.getListsKey()),
  });
}
