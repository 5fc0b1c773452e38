import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Attachment } from '@lichthof/domain/media/media';
import type { AccountParams } from './accountRoutes';
import { CHAT_ROUTES, type ChatParams } from './chatRoutes';
import { FEED_ROUTES, type FeedParams } from './feedRoutes';
import { MainTabs, type TabParams } from './MainTabs';
import { MARKET_ROUTES, type MarketParams } from './marketRoutes';
import { MODERATION_ROUTES, type ModerationParams } from './moderationRoutes';
import { POLL_ROUTES, type PollParams } from './pollRoutes';
import { PROFILE_ROUTES, type ProfileParams } from './profileRoutes';
import { PROJECT_ROUTES, type ProjectParams } from './projectRoutes';
import type { Routes } from './routeTypes';
import { SAVED_ROUTES, type SavedParams } from './savedRoutes';
import { SEARCH_ROUTES, type SearchParams } from './searchRoutes';
import { SHARING_ROUTES, type SharingParams } from './sharingRoutes';

interface MemberParams
  extends
    ChatParams,
    FeedParams,
    MarketParams,
    ModerationParams,
    PollParams,
    ProfileParams,
    ProjectParams,
    SavedParams,
    SearchParams,
    SharingParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  PhotoViewer: { photos: Pick<Attachment, 'key' | 'aspectRatio'>[]; initialIndex: number };
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AccountParams, MemberParams, TabParams {}
  }
}

/** The screens of a member with a complete profile. The first is the initial route. */
export const MEMBER_ROUTES: Routes<MemberParams> = {
  Tabs: { getComponent: () => MainTabs },
  Settings: { getComponent: () => require('@/screens/settings/SettingsScreen').SettingsScreen },
  PhotoViewer: {
    getComponent: () => require('@/screens/media/PhotoViewerScreen').PhotoViewerScreen,
    options: { animation: 'fade' },
  },
  ...CHAT_ROUTES,
  ...FEED_ROUTES,
  ...MARKET_ROUTES,
  ...MODERATION_ROUTES,
  ...POLL_ROUTES,
  ...PROFILE_ROUTES,
  ...PROJECT_ROUTES,
  ...SAVED_ROUTES,
  ...SEARCH_ROUTES,
  ...SHARING_ROUTES,
};
