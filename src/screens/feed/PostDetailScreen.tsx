import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentThread } from '@/components/feed/CommentThread';
import { PostArticle } from '@/components/feed/PostArticle';
import { usePostActions } from '@/components/feed/usePostActions';
import { KeyboardLayout } from '@/components/layout/KeyboardLayout';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TopBar } from '@/components/layout/TopBar';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { ReportButton } from '@/components/moderation/ReportButton';
import { ShareButton } from '@/components/sharing/ShareButton';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { IconButton } from '@/components/ui/IconButton';
import { useAccount } from '@/queries/accounts/session';
import { usePost } from '@/queries/feed/posts';
import type { ScreenProps } from '@/screens/screenProps';
import { showActionMenu } from '@/stores/overlays';

export function PostDetailScreen({ route, navigation }: ScreenProps<'PostDetail'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const post = usePost(route.params.postId);
  const getActions = usePostActions(() => navigation.goBack());

  function renderPost(): ReactNode {
    if (!post) return <DocumentStatus document={post} />;
    if (!post.hidden) return <CommentThread post={post} />;
    return (
      <ScreenScrollView>
        <HiddenNotice />
        <PostArticle post={post} />
      </ScreenScrollView>
    );
  }

  return (
    <Screen>
      <KeyboardLayout>
        <TopBar
          quickActions={post && <ShareButton type="post" item={post} />}
          title={t('feed.post.title')}
          trailing={
            post?.authorId === account.id ? (
              <IconButton
                icon={Ellipsis}
                label={t('common.options')}
                onPress={() => showActionMenu({ title: t('feed.post.title'), actions: getActions(post) })}
              />
            ) : (
              post && <ReportButton target={{ type: 'post', item: post }} />
            )
          }
        />
        <OfflineBanner />
        {renderPost()}
      </KeyboardLayout>
    </Screen>
  );
}
