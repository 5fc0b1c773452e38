import { SIGN_IN_LIFETIME_MS, SIGN_IN_PATH } from '@lichthof/domain/accounts/signIn';
import type { Locale } from '@lichthof/domain/core/locale';
import { MINUTE_MS } from '@lichthof/domain/core/time';
import { html } from '@lichthof/functions/core/html';
import type { Mail } from '@lichthof/functions/services/mailer';
import type { SiteSettings } from '@lichthof/functions/services/services';
import type { Credentials } from './credentials';

const LIFETIME_MINUTES = SIGN_IN_LIFETIME_MS / MINUTE_MS;

const TEXTS = {
  de: {
    subject: 'Dein Anmeldelink für Lichthof',
    heading: 'Willkommen im Lichthof',
    linkIntroduction: 'Öffne diesen Link auf deinem Handy, um dich anzumelden:',
    button: 'Bei Lichthof anmelden',
    codeIntroduction: 'Du liest das am Laptop? Gib diesen Code in der App ein:',
    validity: `Link und Code gelten ${LIFETIME_MINUTES} Minuten und nur einmal. Gib sie nicht weiter. Wenn du dich nicht anmelden wolltest, kannst du diese E-Mail ignorieren.`,
  },
  en: {
    subject: 'Your sign-in link for Lichthof',
    heading: 'Welcome to Lichthof',
    linkIntroduction: 'Open this link on your phone to sign in:',
    button: 'Sign in to Lichthof',
    codeIntroduction: 'Reading this on a laptop? Enter this code in the app:',
    validity: `The link and the code last ${LIFETIME_MINUTES} minutes and work once. Do not share them. If you did not try to sign in, you can ignore this e-mail.`,
  },
};

export function createSignInMail(site: SiteSettings, to: string, locale: Locale, { token, code }: Credentials): Mail {
  const texts = TEXTS[locale];
  const link = `${site.publicOrigin}/${SIGN_IN_PATH}?lang=${locale}&token=${token}`;
  const footer = `${site.operator.name} · ${site.operator.address} · ${site.operator.email}`;
  const body = html`<!doctype html>
    <html lang="${locale}">
      <body style="margin:0;padding:24px;background:#F1F4F2;color:#12201A;font:16px/1.5 sans-serif">
        <div style="max-width:440px;margin:auto;padding:32px;background:#FFFFFF;border-radius:16px">
          <h1 style="margin:0;font-size:24px">${texts.heading}</h1>
          <p>${texts.linkIntroduction}</p>
          <a
            href="${link}"
            style="display:block;padding:14px;border-radius:16px;background:#0A7548;color:#FFFFFF;font-weight:bold;text-align:center;text-decoration:none"
            >${texts.button}</a
          >
          <p style="margin-top:28px">${texts.codeIntroduction}</p>
          <p style="font:bold 30px monospace;letter-spacing:4px;text-align:center">${code}</p>
          <p style="color:#47564F;font-size:14px">${texts.validity}</p>
        </div>
        <p style="color:#5E6C65;font-size:12px;text-align:center">${footer}</p>
      </body>
    </html>`;
  const text = [texts.heading, texts.linkIntroduction, link, texts.codeIntroduction, code, texts.validity, footer];
  return { to, subject: texts.subject, text: text.join('\n\n'), html: body.markup };
}
