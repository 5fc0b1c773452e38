import { skipToken, useMutation, useQuery, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { compareInboxEntries, hasKnownType, type InboxEntry } from '@lichthof/domain/notifications/notifications';
import { getInboxQuery, getUnreadNotificationsQuery } from '@lichthof/domain/notifications/queries';
import { listenToItems } from '@/api/firestore';
import { markAllNotificationsRead, markNotificationRead } from '@/api/notifications';
import { useAccount } from '@/queries/accounts/session';
import type { ListState } from '@/queries/core/listState';
import { useListener } from '@/queries/core/useListener';
import { useLiveList } from '@/queries/core/useLiveList';
import { useServices } from '@/services/services';
import { useBlockedUserIds } from '@/stores/blocks';

// The bell shows "99+" from here on.
const UNREAD_MAX_COUNT = 100;

const inboxKeys = {
  getListKey: () => ['notifications', 'list'] as const,
  getUnreadKey: () => ['notifications', 'unread'] as const,
};

const getActorId = (entry: InboxEntry): string | null => entry.actorId;

/** Feeds `useUnreadNotifications` from one listener for the whole app. */
export function useUnreadNotificationsSync(): void {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const spec = getUnreadNotificationsQuery(useAccount().id);
  useListener<InboxEntry[]>({
    key: inboxKeys.getUnreadKey(),
    isEnabled: true,
    listen: (observer) => listenToItems(backend, spec, { maxCount: UNREAD_MAX_COUNT }, observer),
    onValue: (entries) => queryClient.setQueryData(inboxKeys.getUnreadKey(), entries),
  });
}

export function useUnreadNotifications(): InboxEntry[] {
  const blockedUserIds = useBlockedUserIds();
  const { data } = useQuery<InboxEntry[]>({ queryKey: inboxKeys.getUnreadKey(), queryFn: skipToken });
  return useMemo(
    () => data?.filter((entry) => hasKnownType(entry) && !blockedUserIds.includes(entry.actorId ?? '')) ?? [],
    [data, blockedUserIds],
  );
}

/** Returns the unread entries, even those whose page is not loaded, and then the read ones. Each part is newest first. */
export function useInbox(): ListState<InboxEntry> {
  const list = useLiveList({
    queryKey: inboxKeys.getListKey(),
    spec: getInboxQuery(useAccount().id),
    getOwnerId: getActorId,
  });
  const unreadEntries = useUnreadNotifications();
  const items = useMemo(() => {
    const loadedIds = new Set(list.items.map((entry) => entry.id));
    return [...list.items.filter(hasKnownType), ...unreadEntries.filter((entry) => !loadedIds.has(entry.id))].sort(
      compareInboxEntries,
    );
  }, [list.items, unreadEntries]);
  return { ...list, items };
}

/** Returns a function that marks one entry as read. If that fails, the entry stays unread and no error shows. */
export function useMarkNotificationRead(): (notificationId: string) => void {
  const { backend } = useServices();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (notificationId: string) => markNotificationRead(backend, notificationId),
  }).mutate;
}

export function useMarkAllNotificationsRead(): UseMutationResult<void, Error, void> {
  const { backend } = useServices();
  const userId = useAccount().id;
  return useMutation({ mutationFn: () => markAllNotificationsRead(backend, userId) });
}
