import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@lichthof/domain/feed/posts';
import { CommentThread } from '@/components/feed/CommentThread';
import { KeyboardLayout, Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ReportButton } from '@/components/moderation/ReportButton';
import { ShareButton } from '@/components/sharing/ShareButton';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { IconButton } from '@/components/ui/IconButton';
import { useAccount } from '@/queries/accounts/session';
import { useDeletePost, usePost } from '@/queries/feed/posts';
import type { ScreenProps } from '@/screens/screenProps';
import { showActionMenu, showConfirmation } from '@/stores/overlays';
import { showToast } from '@/stores/toast';

export function PostDetailScreen({ route, navigation }: ScreenProps<'PostDetail'>): ReactNode {
  const { postId } = route.params;
  const { t } = useTranslation();
  const account = useAccount();
  const post = usePost(postId);
  const { mutate: deletePost } = useDeletePost();

  function leaveDeletedPost(): void {
    showToast(t('feed.post.deleted'));
    navigation.goBack();
  }

  function confirmDeletion(): void {
    showConfirmation({
      title: t('feed.post.deleteTitle'),
      message: t('feed.post.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => deletePost(postId, { onSuccess: leaveDeletedPost }),
    });
  }

  function openMenu(ownPost: Post): void {
    showActionMenu({
      title: t('feed.post.title'),
      actions: [
        { label: t('common.edit'), icon: Pencil, onPress: () => navigation.navigate('EditPost', { post: ownPost }) },
        { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ],
    });
  }

  return (
    <Screen>
      <KeyboardLayout>
        <TopBar
          quickActions={post && <ShareButton type="post" item={post} />}
          title={t('feed.post.title')}
          trailing={
            post?.authorId === account.id ? (
              <IconButton icon={Ellipsis} label={t('common.options')} onPress={() => openMenu(post)} />
            ) : (
              post && <ReportButton target={{ type: 'post', item: post }} />
            )
          }
        />
        <OfflineBanner />
        {post ? <CommentThread post={post} /> : <DocumentStatus document={post} />}
      </KeyboardLayout>
    </Screen>
  );
}
