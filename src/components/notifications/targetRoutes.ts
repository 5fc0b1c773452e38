import { StackActions, type StackActionType } from '@react-navigation/native';
import type { NotificationTarget } from '@lichthof/domain/notifications/notifications';

const TARGET_ROUTES: Record<
  NotificationTarget['type'],
  { name: keyof ReactNavigation.RootParamList; idParam: string }
> = {
  post: { name: 'PostDetail', idParam: 'postId' },
  conversation: { name: 'ChatRoom', idParam: 'conversationId' },
  listing: { name: 'ListingDetail', idParam: 'listingId' },
  project: { name: 'ProjectDetail', idParam: 'projectId' },
  poll: { name: 'PollDetail', idParam: 'pollId' },
  moderationCase: { name: 'ModerationCase', idParam: 'caseId' },
  moderationNotice: { name: 'ModerationNotice', idParam: 'notificationId' },
};

/** Pushes a new screen, because `navigate` would reuse an open screen of the same name with its state. */
export function createOpenTargetAction({ type, id }: NotificationTarget): StackActionType {
  const { name, idParam } = TARGET_ROUTES[type];
  return StackActions.push(name, { [idParam]: id });
}

export function isTargetRoute(
  route: { name: string; params?: object } | undefined,
  { type, id }: NotificationTarget,
): boolean {
  const { name, idParam } = TARGET_ROUTES[type];
  const params: Record<string, unknown> = { ...route?.params };
  return route?.name === name && params[idParam] === id;
}
