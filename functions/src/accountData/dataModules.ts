import type { DataModule } from './dataModule';
import { accountsData } from './modules/accounts';
import { blockingData } from './modules/blocking';
import { chatData } from './modules/chat';
import { feedData } from './modules/feed';
import { marketData } from './modules/market';
import { mediaData } from './modules/media';
import { moderationData } from './modules/moderation';
import { notificationsData } from './modules/notifications';
import { pollsData } from './modules/polls';
import { projectsData } from './modules/projects';
import { savedData } from './modules/saved';

/**
 * In the order of deletion. The market is early, because its auctions are running. Chat precedes blocking, because it
 * reads the blocks. Media is last, so that no content points to a missing file.
 */
export const DATA_MODULES: DataModule[] = [
  accountsData,
  marketData,
  feedData,
  projectsData,
  pollsData,
  chatData,
  savedData,
  blockingData,
  moderationData,
  notificationsData,
  mediaData,
];
