import { usePostPublisher } from '@/queries/feed/postPublisher';

/** Runs the work of a signed-in member that belongs to no screen. */
export function MemberTasks(): null {
  usePostPublisher();
  return null;
}
