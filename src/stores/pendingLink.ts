import type { PendingLink, ShareTarget } from '@lichthof/domain/sharing/shareLinks';
import { createPersistedStore } from './createPersistedStore';

/**
 * A device store, because signing in erases the account stores.
 * It is persisted, because the system may end the app while the member reads the sign-in mail.
 */
export const usePendingLinkStore = createPersistedStore<{ link: PendingLink | null }>('pendingLink', { link: null });

export function setPendingLink(target: ShareTarget): void {
  usePendingLinkStore.setState({ link: { target, receivedAtMs: Date.now() } });
}

export function clearPendingLink(): void {
  usePendingLinkStore.setState({ link: null });
}
