import { getSharePath, parseSharePath } from '@lichthof/domain/sharing/shareLinks';
import { html } from '@lichthof/functions/core/html';
import type { PageRenderer } from './page';

const TEXTS = {
  de: {
    titles: {
      post: 'Ein Beitrag für dich',
      listing: 'Ein Inserat für dich',
      project: 'Ein Projekt für dich',
      poll: 'Eine Umfrage für dich',
    },
    introduction: 'Inhalte auf Lichthof sehen nur bestätigte Studierende in der App.',
    button: 'In Lichthof öffnen',
    installHint:
      'Du hast die App noch nicht? Installier Lichthof auf deinem Handy und öffne diesen Link dann noch einmal.',
  },
  en: {
    titles: {
      post: 'A post for you',
      listing: 'A listing for you',
      project: 'A project for you',
      poll: 'A poll for you',
    },
    introduction: 'Only verified students can see content on Lichthof, in the app.',
    button: 'Open in Lichthof',
    installHint: 'No app yet? Install Lichthof on your phone, then open this link again.',
  },
};

/** Returns null unless `path` is a share link. The page reads nothing, so it does not reveal whether the item exists. */
export function createSharePageRenderer(path: string): PageRenderer | null {
  const target = parseSharePath(path);
  if (!target) return null;
  return ({ site }, locale) => {
    const texts = TEXTS[locale];
    return {
      title: texts.titles[target.type],
      content: html`<p>${texts.introduction}</p>
        <a class="button" href="${site.appLinkPrefix}${getSharePath(target)}">${texts.button}</a>
        <p>${texts.installHint}</p>`,
    };
  };
}
