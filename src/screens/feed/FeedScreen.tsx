import type { ListRenderItem } from '@shopify/flash-list';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getFirstName } from '@lichthof/domain/accounts/users';
import type { Post, PostType } from '@lichthof/domain/feed/posts';
import { FeedListHeader } from '@/components/feed/FeedListHeader';
import { PostCard } from '@/components/feed/PostCard';
import { InstitutionScopeControl, type InstitutionScope } from '@/components/layout/InstitutionScopeControl';
import { TabListScreen } from '@/components/layout/TabListScreen';
import { CardListSkeleton } from '@/components/status/Skeleton';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useAccount } from '@/queries/accounts/session';
import { useFeedPosts, useHasNewerPost } from '@/queries/feed/posts';
import type { ScreenProps } from '@/screens/screenProps';
import { postDrafts } from '@/stores/postDrafts';

const renderPost: ListRenderItem<Post> = ({ item }) => <PostCard post={item} />;

export function FeedScreen({ route, navigation }: ScreenProps<'Feed'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const [scope, setScope] = useState<InstitutionScope>('institution');
  const [type, setType] = useState<PostType>();
  const tag = route.params?.tag;
  const filter = { institutionId: scope === 'institution' ? account.institutionId : undefined, type, tag };
  const feed = useFeedPosts(filter);
  const hasNewerPost = useHasNewerPost(filter, feed);
  const hasQueuedDraft = postDrafts.useHasQueuedDraft();
  const createAction = { label: t('feed.write'), icon: Plus, onPress: () => navigation.navigate('ComposePost') };
  const clearTag = (): void => navigation.setParams({ tag: undefined });

  function clearFilters(): void {
    setType(undefined);
    clearTag();
  }

  function renderEmptyState(): ReactElement {
    const isFiltered = type !== undefined || tag !== undefined;
    return (
      <StatusMessage
        icon={MessageSquareText}
        title={t(isFiltered ? 'feed.empty.filteredTitle' : 'feed.empty.title')}
        message={t(isFiltered ? 'feed.empty.filteredMessage' : 'feed.empty.message')}
        action={isFiltered ? { label: t('feed.empty.clearFilters'), onPress: clearFilters } : createAction}
        link={scope === 'institution' ? { label: t('feed.empty.showAll'), onPress: () => setScope('all') } : undefined}
      />
    );
  }

  return (
    <TabListScreen
      title={t('feed.tab')}
      expandedTitle={t('feed.greeting', { name: getFirstName(account.displayName) })}
      searchType="post"
      scopeControl={<InstitutionScopeControl value={scope} onChange={setScope} />}
      list={feed}
      listHeader={<FeedListHeader type={type} tag={tag} onTypeChange={setType} onTagClear={clearTag} />}
      renderItem={renderPost}
      skeleton={<CardListSkeleton />}
      emptyState={renderEmptyState()}
      hasQueuedItem={hasQueuedDraft}
      createAction={createAction}
      newItemsLabel={hasNewerPost ? t('feed.newPosts') : undefined}
    />
  );
}
