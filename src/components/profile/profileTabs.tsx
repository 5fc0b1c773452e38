import type { ListRenderItem } from '@shopify/flash-list';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@lichthof/domain/feed/posts';
import { PostCard } from '@/components/feed/PostCard';
import { useFeedPosts } from '@/queries/feed/posts';
import { ProfileList, type ProfileTabProps } from './ProfileList';

const renderPost: ListRenderItem<Post> = ({ item }) => <PostCard post={item} />;

function PostsTab(props: ProfileTabProps): ReactNode {
  const { t } = useTranslation();
  const posts = useFeedPosts({ authorId: props.profile.id });
  return (
    <ProfileList
      {...props}
      list={posts}
      renderItem={renderPost}
      emptyIcon={MessageSquareText}
      emptyTitle={t('profile.posts.emptyTitle')}
    />
  );
}

/** The tabs in their order. Only the selected one is mounted, so only its list is fetched. */
export const PROFILE_TABS = { posts: PostsTab } satisfies Record<string, ComponentType<ProfileTabProps>>;

export type ProfileTabName = keyof typeof PROFILE_TABS;
