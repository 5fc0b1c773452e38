import type { ListRenderItem } from '@shopify/flash-list';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Rocket from 'lucide-react-native/icons/rocket';
import Store from 'lucide-react-native/icons/store';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Post } from '@lichthof/domain/feed/posts';
import type { Listing } from '@lichthof/domain/market/listings';
import type { Project } from '@lichthof/domain/projects/projects';
import { PostCard } from '@/components/feed/PostCard';
import { LISTING_GRID_PROPS, ListingGridSkeleton } from '@/components/market/ListingGrid';
import { ProjectCard } from '@/components/projects/ProjectCard';
import { useAccount } from '@/queries/accounts/session';
import type { ListState } from '@/queries/core/listState';
import { useFeedPosts } from '@/queries/feed/posts';
import { useOwnListings, useSellerListings } from '@/queries/market/listings';
import { useOwnerProjects } from '@/queries/projects/projects';
import { ProfileList, type ProfileTabProps } from './ProfileList';

const renderPost: ListRenderItem<Post> = ({ item }) => <PostCard post={item} />;
const renderProject: ListRenderItem<Project> = ({ item }) => <ProjectCard project={item} />;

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

function ListingsList({ listings, ...props }: ProfileTabProps & { listings: ListState<Listing> }): ReactNode {
  const { t } = useTranslation();
  return (
    <ProfileList
      {...props}
      {...LISTING_GRID_PROPS}
      skeleton={<ListingGridSkeleton />}
      list={listings}
      emptyIcon={Store}
      emptyTitle={t('profile.listings.emptyTitle')}
    />
  );
}

function OwnListingsTab(props: ProfileTabProps): ReactNode {
  return <ListingsList {...props} listings={useOwnListings()} />;
}

function SellerListingsTab(props: ProfileTabProps): ReactNode {
  return <ListingsList {...props} listings={useSellerListings(props.profile.id)} />;
}

/** The own profile also lists what is sold or has ended. */
function ListingsTab(props: ProfileTabProps): ReactNode {
  return props.profile.id === useAccount().id ? <OwnListingsTab {...props} /> : <SellerListingsTab {...props} />;
}

function ProjectsTab(props: ProfileTabProps): ReactNode {
  const { t } = useTranslation();
  const projects = useOwnerProjects(props.profile.id);
  return (
    <ProfileList
      {...props}
      list={projects}
      renderItem={renderProject}
      emptyIcon={Rocket}
      emptyTitle={t('profile.projects.emptyTitle')}
    />
  );
}

/** The tabs in their order. Only the selected one is mounted, so only its list is fetched. */
export const PROFILE_TABS = { posts: PostsTab, listings: ListingsTab, projects: ProjectsTab } satisfies Record<
  string,
  ComponentType<ProfileTabProps>
>;

export type ProfileTabName = keyof typeof PROFILE_TABS;
