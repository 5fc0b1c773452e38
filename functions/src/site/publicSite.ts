import { SIGN_IN_PATH } from '@lichthof/domain/accounts/signIn';
import { resolveLocale } from '@lichthof/domain/core/locale';
import { PUBLIC_DOCUMENT_IDS } from '@lichthof/domain/legal/types';
import { RESULT_CHECK_PATH } from '@lichthof/domain/polls/results';
import type { HttpHandler } from '@lichthof/functions/core/feature';
import { html } from '@lichthof/functions/core/html';
import { createLegalPageRenderer } from './legalPage';
import { renderDocument, type PageRenderer } from './page';
import { renderPollCheckPage } from './pollCheckPage';
import { createSharePageRenderer } from './sharePage';
import { renderSignInPage } from './signInPage';
import { WELL_KNOWN_FILES } from './wellKnownFiles';

const PAGE_RENDERERS: Record<string, PageRenderer> = {
  [`/${SIGN_IN_PATH}`]: renderSignInPage,
  [`/${RESULT_CHECK_PATH}`]: renderPollCheckPage,
  ...Object.fromEntries(PUBLIC_DOCUMENT_IDS.map((id) => [`/legal/${id}`, createLegalPageRenderer(id)])),
};

const NOT_FOUND_TEXTS = {
  de: { title: 'Seite nicht gefunden', hint: 'Prüf bitte, ob der Link vollständig ist.' },
  en: { title: 'Page not found', hint: 'Please check that the link is complete.' },
};

const renderNotFoundPage: PageRenderer = (_services, locale) => ({
  title: NOT_FOUND_TEXTS[locale].title,
  content: html`<p>${NOT_FOUND_TEXTS[locale].hint}</p>`,
  statusCode: 404,
});

export const publicSite: HttpHandler = async (services, request, response) => {
  response.set({
    'Cache-Control': 'no-store',
    'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    'Referrer-Policy': 'no-referrer',
    'X-Content-Type-Options': 'nosniff',
  });
  // The app's connectivity probe.
  if (request.path === '/health') {
    response.sendStatus(204);
    return;
  }
  const createFile = WELL_KNOWN_FILES[request.path];
  if (createFile) {
    response.json(createFile(services.site));
    return;
  }
  const locale = resolveLocale(request.query.lang ?? request.acceptsLanguages('en', 'de'));
  const renderPage = PAGE_RENDERERS[request.path] ?? createSharePageRenderer(request.path) ?? renderNotFoundPage;
  const page = await renderPage(services, locale, request.query);
  response.status(page.statusCode ?? 200).send(renderDocument(services.site, locale, page));
};
