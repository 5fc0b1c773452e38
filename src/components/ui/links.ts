import { openURL } from 'expo-linking';
import { tokenize } from 'linkifyjs';
import { i18n } from '@/i18n/i18n';
import { showToast } from '@/stores/toast';

const OPENABLE_URL_PATTERN = /^(https?|mailto):/i;

export interface TextPart {
  text: string;
  /** Set for a web or e-mail address. */
  url?: string;
}

export function splitAtLinks(text: string): TextPart[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    return { text: token.toString(), url: token.isLink && OPENABLE_URL_PATTERN.test(url) ? url : undefined };
  });
}

export function openLink(url: string): void {
  openURL(url).catch(() => showToast(i18n.t('common.linkFailed')));
}
