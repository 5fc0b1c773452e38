import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import type { NotificationTarget } from '@lichthof/domain/notifications/notifications';
import type { PushData } from '@lichthof/domain/notifications/push';
import { isTargetRoute } from '@/components/notifications/targetRoutes';
import { useAccount } from '@/queries/accounts/session';
import { useMarkNotificationRead } from '@/queries/notifications/inbox';
import { useServices } from '@/services/services';
import { useOpenTarget } from './useOpenTarget';

function getTarget({ targetType, targetId }: PushData): NotificationTarget {
  return { type: targetType, id: targetId };
}

/** Opens the target of a tapped push, and suppresses the banner of a push whose target is on screen. */
export function usePushNavigation(): void {
  const { pushGateway } = useServices();
  const userId = useAccount().id;
  const navigation = use(NavigationContainerRefContext);
  const openTarget = useOpenTarget();
  const markRead = useMarkNotificationRead();

  useEffect(() => {
    const isOnScreen = (data: PushData): boolean => isTargetRoute(navigation?.getCurrentRoute(), getTarget(data));
    const removeReceiveHandler = pushGateway.onReceive((data) => data.userId === userId && !isOnScreen(data));
    const removeOpenHandler = pushGateway.onOpen((data) => {
      if (data.userId !== userId) return;
      if (data.notificationId) markRead(data.notificationId);
      openTarget(getTarget(data));
    });
    return () => {
      removeReceiveHandler();
      removeOpenHandler();
    };
  }, [pushGateway, userId, navigation, openTarget, markRead]);
}
