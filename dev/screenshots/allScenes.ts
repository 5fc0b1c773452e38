import type { Scene } from './scene';
import { ACCOUNT_DATA_SCENES } from './scenes/accountDataScenes';
import { ACCOUNT_SCENES } from './scenes/accountScenes';
import { BLOCKING_SCENES } from './scenes/blockingScenes';
import { CHAT_GROUP_SCENES } from './scenes/chatGroupScenes';
import { CHAT_SCENES } from './scenes/chatScenes';
import { COMPOSE_SCENES } from './scenes/composeScenes';
import { FEED_SCENES } from './scenes/feedScenes';
import { HIDDEN_CONTENT_SCENES } from './scenes/hiddenContentScenes';
import { INSTITUTION_SCENES } from './scenes/institutionScenes';
import { LISTING_SCENES } from './scenes/listingScenes';
import { MARKET_SCENES } from './scenes/marketScenes';
import { MODERATION_SCENES } from './scenes/moderationScenes';
import { NOTIFICATION_SCENES } from './scenes/notificationScenes';
import { POLL_SCENES } from './scenes/pollScenes';
import { PROFILE_SCENES } from './scenes/profileScenes';
import { PROJECT_SCENES } from './scenes/projectScenes';
import { SAVED_SCENES } from './scenes/savedScenes';
import { SEARCH_SCENES } from './scenes/searchScenes';
import { SETTINGS_SCENES } from './scenes/settingsScenes';
import { SHARING_SCENES } from './scenes/sharingScenes';

export const ALL_SCENES: Scene[] = [
  ...ACCOUNT_DATA_SCENES,
  ...ACCOUNT_SCENES,
  ...FEED_SCENES,
  ...COMPOSE_SCENES,
  ...INSTITUTION_SCENES,
  ...CHAT_SCENES,
  ...CHAT_GROUP_SCENES,
  ...LISTING_SCENES,
  ...MARKET_SCENES,
  ...HIDDEN_CONTENT_SCENES,
  ...MODERATION_SCENES,
  ...POLL_SCENES,
  ...PROFILE_SCENES,
  ...BLOCKING_SCENES,
  ...NOTIFICATION_SCENES,
  ...SETTINGS_SCENES,
  ...PROJECT_SCENES,
  ...SAVED_SCENES,
  ...SEARCH_SCENES,
  ...SHARING_SCENES,
];
