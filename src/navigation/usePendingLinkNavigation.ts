import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { getPendingTarget } from '@lichthof/domain/sharing/shareLinks';
import { createOpenTargetAction, isTargetRoute } from '@/components/notifications/targetRoutes';
import { hideOverlays } from '@/stores/overlays';
import { clearPendingLink, usePendingLinkStore } from '@/stores/pendingLink';

/** Opens the target of a share link above the current screen. Only a member with a complete profile may call it. */
export function usePendingLinkNavigation(): void {
  const navigation = use(NavigationContainerRefContext);
  const link = usePendingLinkStore((state) => state.link);

  useEffect(() => {
    if (!link) return;
    clearPendingLink();
    const target = getPendingTarget(link, Date.now());
    if (!target || isTargetRoute(navigation?.getCurrentRoute(), target)) return;
    hideOverlays();
    navigation?.dispatch(createOpenTargetAction(target));
  }, [link, navigation]);
}
