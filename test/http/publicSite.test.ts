import { expect, it } from 'vitest';
import { DEV_OPERATOR, getPublicOrigin } from '@lichthof/dev/backendSettings';
import { getSignInLink, getSignInToken } from '@lichthof/dev/seed/signInMail';
import { backendSettings } from '@test/backendSettings';
import { callFunction, createInstitution, fetchWithoutKeepAlive, readMails } from './httpClient';

async function fetchPage(path: string) {
  return (await fetchWithoutKeepAlive(`${getPublicOrigin(backendSettings)}${path}`)).text();
}

it('keeps a link valid after a mail scanner has fetched it', async () => {
  const email = `lena@${(await createInstitution()).domain}`;
  await callFunction('requestSignup', { email, locale: 'de' });
  const [mailText = ''] = await readMails(email);

  await fetchWithoutKeepAlive(getSignInLink(mailText), { method: 'HEAD' });
  await fetchWithoutKeepAlive(getSignInLink(mailText));

  expect(await callFunction('verifyLink', { token: getSignInToken(mailText) })).toMatchObject({ status: 'ok' });
});

it('passes the token to the app', async () => {
  expect(await fetchPage('/sign-in?token=abc')).toContain('href="lichthof://sign-in?token=abc"');
});

it('does not render markup from the token', async () => {
  expect(await fetchPage(`/sign-in?token=${encodeURIComponent('"><b>x</b>')}`)).not.toContain('<b>');
});

it('names the configured operator in the Impressum', async () => {
  expect(await fetchPage('/legal/imprint?lang=de')).toContain(DEV_OPERATOR.address);
});

it('serves the Universal Links file', async () => {
  const { applinks } = JSON.parse(await fetchPage('/.well-known/apple-app-site-association'));
  expect(applinks.details[0].appIDs).toEqual(['DEVTEAM.de.lichthof.app']);
});

it('serves the App Links file', async () => {
  expect(JSON.parse(await fetchPage('/.well-known/assetlinks.json'))).toMatchObject([
    { target: { package_name: 'de.lichthof.app' } },
  ]);
});
