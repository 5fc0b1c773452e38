import Newspaper from 'lucide-react-native/icons/newspaper';
import type { UpdateCommentRequest } from '@lichthof/domain/feed/comments';
import type { Post } from '@lichthof/domain/feed/posts';
import { FORM_OPTIONS, type Routes, type Tab } from './routeTypes';

export interface FeedParams {
  PostDetail: { postId: string };
  ComposePost: { draftId: string } | undefined;
  EditPost: { post: Post };
  EditComment: UpdateCommentRequest;
}

export const FEED_TAB: Tab = {
  name: 'Feed',
  titleKey: 'feed.tab',
  icon: Newspaper,
  getComponent: () => require('@/screens/feed/FeedScreen').FeedScreen,
};

export const FEED_ROUTES: Routes<FeedParams> = {
  PostDetail: { getComponent: () => require('@/screens/feed/PostDetailScreen').PostDetailScreen },
  ComposePost: {
    getComponent: () => require('@/screens/feed/ComposePostScreen').ComposePostScreen,
    options: FORM_OPTIONS,
  },
  EditPost: { getComponent: () => require('@/screens/feed/EditPostScreen').EditPostScreen, options: FORM_OPTIONS },
  EditComment: {
    getComponent: () => require('@/screens/feed/EditCommentScreen').EditCommentScreen,
    options: FORM_OPTIONS,
  },
};
