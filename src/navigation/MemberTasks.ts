import { useBlocksSync } from '@/queries/blocking/blocks';
import { useChatCacheEviction } from '@/queries/chat/cache';
import { useRecentConversationsSync } from '@/queries/chat/conversations';
import { useOutboxSender } from '@/queries/chat/outboxSender';
import { useReadPositionsSync } from '@/queries/chat/readPositions';
import { usePostPublisher } from '@/queries/feed/postPublisher';
import { useListingPublisher } from '@/queries/market/publishing';
import { useUnreadNotificationsSync } from '@/queries/notifications/inbox';
import { usePushRegistration } from '@/queries/notifications/push';
import { useLocaleUpload } from '@/queries/notifications/settings';
import { usePendingLinkNavigation } from './usePendingLinkNavigation';
import { usePushNavigation } from './usePushNavigation';

/** Runs the work of a signed-in member that belongs to no screen. */
export function MemberTasks(): null {
  useBlocksSync();
  useRecentConversationsSync();
  useChatCacheEviction();
  useReadPositionsSync();
  useOutboxSender();
  useUnreadNotificationsSync();
  useLocaleUpload();
  usePushRegistration();
  usePushNavigation();
  usePendingLinkNavigation();
  usePostPublisher();
  useListingPublisher();
  return null;
}
