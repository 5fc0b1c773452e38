import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import type { Post } from '@lichthof/domain/feed/posts';
import { createDeleteAction } from '@/components/forms/deleteAction';
import { createReportAction } from '@/components/moderation/reportAction';
import { useAccount } from '@/queries/accounts/session';
import { useDeletePost } from '@/queries/feed/posts';
import type { MenuAction } from '@/stores/overlays';

/** Returns a function that lists the menu of a post: edit and delete for its author, and report for other members. */
export function usePostActions(onDeleted?: () => void): (post: Post) => MenuAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useAccount().id;
  const { mutate: deletePost } = useDeletePost();

  return (post) => {
    if (post.authorId !== userId) return [createReportAction({ type: 'post', item: post })];
    const editAction = {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditPost', { post }),
    };
    const deleteAction = createDeleteAction({
      title: t('feed.post.deleteTitle'),
      message: t('feed.post.deleteMessage'),
      onConfirm: () => deletePost(post.id, { onSuccess: onDeleted }),
    });
    return post.hidden ? [deleteAction] : [editAction, deleteAction];
  };
}
