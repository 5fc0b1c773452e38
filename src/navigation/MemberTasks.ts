import { useBlocksSync } from '@/queries/blocking/blocks';
import { usePostPublisher } from '@/queries/feed/postPublisher';
import { usePushRegistration } from '@/queries/notifications/push';

/** Runs the work of a signed-in member that belongs to no screen. */
export function MemberTasks(): null {
  useBlocksSync();
  usePushRegistration();
  usePostPublisher();
  return null;
}
