import { SIGN_IN_PATH } from '@lichthof/domain/accounts/signIn';
import { html } from '@lichthof/functions/core/html';
import type { PageRenderer } from './page';

const TEXTS = {
  de: {
    title: 'Fast geschafft',
    introduction: 'Öffne die App, um deine Anmeldung abzuschließen.',
    button: 'Lichthof öffnen',
    codeHint: 'Du bist nicht am Handy? Gib den achtstelligen Code aus der E-Mail in der App ein.',
  },
  en: {
    title: 'Almost there',
    introduction: 'Open the app to finish signing in.',
    button: 'Open Lichthof',
    codeHint: 'Not on your phone? Enter the eight-digit code from the e-mail in the app.',
  },
};

/** Passes the token to the app without checking it, so a mail scanner that loads the page consumes nothing. */
export const renderSignInPage: PageRenderer = ({ site }, locale, { token }) => {
  const texts = TEXTS[locale];
  const parameters = new URLSearchParams({ token: typeof token === 'string' ? token : '' }).toString();
  return {
    title: texts.title,
    content: html`<p>${texts.introduction}</p>
      <a class="button" href="${site.appLinkPrefix}${SIGN_IN_PATH}?${parameters}">${texts.button}</a>
      <p>${texts.codeHint}</p>`,
  };
};
