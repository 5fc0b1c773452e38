import type { Locale } from '@lichthof/domain/core/locale';
import { createPersistedStore } from './createPersistedStore';

interface PushState {
  /** The last token that this phone sent to the server. Sign-out removes it there. */
  token: string | null;
  /** Android would show its dialog again after a denial. The app asks once; Settings offers it afterwards. */
  hasRequestedPermission: boolean;
  /** The language that this phone last wrote to `settings/{uid}`. */
  savedLocale: Locale | null;
}

export const usePushStore = createPersistedStore<PushState>('push', {
  token: null,
  hasRequestedPermission: false,
  savedLocale: null,
});
