import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import { SIGN_IN_PATH } from '@lichthof/domain/accounts/signIn';
import { parseShareUrl } from '@lichthof/domain/sharing/shareLinks';
import { setPendingLink } from '@/stores/pendingLink';

export function createLinking(publicOrigin: string): LinkingOptions<ParamListBase> {
  const prefixes = [publicOrigin, createURL('/'), 'lichthof://'];
  let hasReadLaunchUrl = false;

  /**
   * Returns whether `url` is a share link, and stores it for `usePendingLinkNavigation` if so.
   * The navigator would drop it before sign-in, when the screen of its target does not exist.
   */
  function deferShareLink(url: string): boolean {
    const target = parseShareUrl(url, prefixes);
    if (target) setPendingLink(target);
    return target !== null;
  }

  return {
    prefixes,
    config: { screens: { SignInLink: SIGN_IN_PATH } },
    async getInitialURL() {
      // The navigator asks again when it restarts after a crash, which the same link may have caused.
      if (hasReadLaunchUrl) return null;
      hasReadLaunchUrl = true;
      const url = await Linking.getInitialURL();
      return url && !deferShareLink(url) ? url : null;
    },
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (!deferShareLink(url)) listener(url);
      });
      return () => subscription.remove();
    },
  };
}
