import { useBlocksSync } from '@/queries/blocking/blocks';
import { useRecentConversationsSync } from '@/queries/chat/conversations';
import { useOutboxSender } from '@/queries/chat/outboxSender';
import { useReadPositionsSync } from '@/queries/chat/readPositions';
import { usePostPublisher } from '@/queries/feed/postPublisher';
import { usePushRegistration } from '@/queries/notifications/push';

/** Runs the work of a signed-in member that belongs to no screen. */
export function MemberTasks(): null {
  useBlocksSync();
  useRecentConversationsSync();
  useReadPositionsSync();
  useOutboxSender();
  usePushRegistration();
  usePostPublisher();
  return null;
}
