import { onlineManager } from '@tanstack/react-query';

/** Guards a direct write. Offline, Firestore would queue it in memory only, and a restart would silently drop it. */
export function assertOnline(): void {
  if (!onlineManager.isOnline()) throw new Error('A direct Firestore write needs a network connection.');
}
