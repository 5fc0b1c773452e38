import type { Request } from 'firebase-functions/https';
import type { Locale } from '@lichthof/domain/core/locale';
import { LOGO_WINGS_PATH } from '@lichthof/domain/core/logo';
import { getLegalDocument } from '@lichthof/domain/legal/legalDocuments';
import { PUBLIC_DOCUMENT_IDS } from '@lichthof/domain/legal/types';
import { html, type Html } from '@lichthof/functions/core/html';
import type { Services, SiteSettings } from '@lichthof/functions/services/services';

export interface Page {
  title: string;
  content: Html;
  statusCode?: number;
}

export type PageRenderer = (services: Services, locale: Locale, query: Request['query']) => Page | Promise<Page>;

const STYLE: Html = {
  markup: `
    :root { color-scheme: light dark; --background: #F1F4F2; --surface: #FFFFFF; --text: #12201A; --muted: #47564F; --primary: #0A7548; --on-primary: #FFFFFF }
    @media (prefers-color-scheme: dark) { :root { --background: #0C1210; --surface: #1A231F; --text: #EDF3EF; --muted: #B7C3BC; --primary: #5AD69A; --on-primary: #042617 } }
    body { margin: 0; background: var(--background); color: var(--text); font: 16px/1.5 Manrope, system-ui, sans-serif }
    header { padding: 32px 16px 64px; background: linear-gradient(#05402B, #0A7548); color: #FFFFFF; font-size: 22px; font-weight: 800; display: flex; gap: 10px; justify-content: center; align-items: center }
    main { box-sizing: border-box; width: min(560px, 100% - 32px); margin: -36px auto 0; padding: 24px; border-radius: 16px; background: var(--surface); overflow-wrap: anywhere }
    h1 { margin: 0; font-size: 24px; line-height: 1.25 } h2 { margin: 24px 0 0; font-size: 17px }
    p { margin: 8px 0; color: var(--muted); white-space: pre-line } a { color: var(--primary) }
    .button { display: block; margin: 20px 0; padding: 14px; border-radius: 16px; background: var(--primary); color: var(--on-primary); font-weight: 700; text-align: center; text-decoration: none }
    footer { padding: 20px; display: flex; flex-wrap: wrap; gap: 8px 20px; justify-content: center; font-size: 14px }`,
};

export function renderDocument(site: SiteSettings, locale: Locale, { title, content }: Page): string {
  const legalLinks = PUBLIC_DOCUMENT_IDS.map((id) => {
    const label = getLegalDocument(id, locale, site.operator).title;
    return html`<a href="${site.publicOrigin}/legal/${id}?lang=${locale}">${label}</a>`;
  });
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Lichthof</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <header>
          <svg width="24" height="24" viewBox="22 22 56 56" aria-hidden="true">
            <path fill="#FFFFFF" d="${LOGO_WINGS_PATH}" />
            <circle fill="#FFD25E" cx="62" cy="38" r="16" />
          </svg>
          Lichthof
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>${legalLinks}</footer>
      </body>
    </html>`.markup;
}
