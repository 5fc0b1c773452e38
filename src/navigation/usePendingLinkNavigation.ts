import { useEffect } from 'react';
import { getPendingTarget } from '@lichthof/domain/sharing/shareLinks';
import { clearPendingLink, usePendingLinkStore } from '@/stores/pendingLink';
import { useOpenTarget } from './useOpenTarget';

/** Opens the target of a share link. Only a member with a complete profile may call it. */
export function usePendingLinkNavigation(): void {
  const openTarget = useOpenTarget();
  const link = usePendingLinkStore((state) => state.link);

  useEffect(() => {
    if (!link) return;
    clearPendingLink();
    const target = getPendingTarget(link, Date.now());
    if (target) openTarget(target);
  }, [link, openTarget]);
}
