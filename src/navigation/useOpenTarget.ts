import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback } from 'react';
import type { NotificationTarget } from '@lichthof/domain/notifications/notifications';
import { createOpenTargetAction, isTargetRoute } from '@/components/notifications/targetRoutes';
import { dismissModals } from '@/components/ui/modalStack';

/** Returns a function that opens the target of a link or push above the current screen, unless it is that screen. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = use(NavigationContainerRefContext);
  return useCallback(
    (target) => {
      if (isTargetRoute(navigation?.getCurrentRoute(), target)) return;
      // A modal renders above every screen, so it would cover the target.
      dismissModals();
      navigation?.dispatch(createOpenTargetAction(target));
    },
    [navigation],
  );
}
