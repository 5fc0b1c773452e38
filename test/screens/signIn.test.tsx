import { screen } from '@testing-library/react-native';
import { getSignInCode } from '@lichthof/dev/seed/signInMail';
import { fillField, pressControl } from '@test/app/actions';
import { nativeState } from '@test/app/nativeState';
import { openLink, restartApp, setOnline, startApp, startSignedInApp } from '@test/app/phone';
import { createInstitution, createMember, readMails, writeStoredFields } from '@test/http/httpClient';

async function requestMail() {
  const email = `lena@${(await createInstitution()).domain}`;
  await startApp();
  await fillField('University e-mail', email);
  await pressControl('Send verification link');
  await screen.findByText('Check your inbox');
  const [mailText = ''] = await readMails(email);
  return { email, code: getSignInCode(mailText) };
}

it('names the institution while the address is typed', async () => {
  const institution = await createInstitution();
  await startApp();
  await fillField('University e-mail', ` Lena@Campus.${institution.domain}`);
  expect(await screen.findByText(institution.name)).toBeOnTheScreen();
});

it('keeps the address when the request fails', async () => {
  await setOnline(false);
  await startApp();
  await fillField('University e-mail', 'lena@tum.de');
  await pressControl('Send verification link');
  await screen.findByText(/Check your connection/);
  expect(screen.getByLabelText('University e-mail')).toHaveDisplayValue('lena@tum.de');
});

it.each([
  ['de', 'Bestätigungslink senden'],
  ['fr', 'Send verification link'],
])('chooses its language from the device language %s', async (languageCode, label) => {
  nativeState.languageCode = languageCode;
  await startApp();
  expect(await screen.findByRole('button', { name: label })).toBeOnTheScreen();
});

it('switches the language on Welcome', async () => {
  await startApp();
  await pressControl('Deutsch');
  expect(await screen.findByText('Starte mit deiner Uni-Adresse')).toBeOnTheScreen();
});

it('opens the Impressum from Welcome', async () => {
  const { operator } = await startApp();
  await pressControl('Legal notice');
  expect(await screen.findByText(new RegExp(operator.address))).toBeOnTheScreen();
});

it('counts down to the resend after a restart', async () => {
  await requestMail();
  await restartApp();
  expect(await screen.findByText(/^Resend in \d:\d\d$/)).toBeOnTheScreen();
});

it('reaches the feed with a pasted code and a profile', async () => {
  const { code } = await requestMail();
  await fillField('Code from the e-mail', `${code.slice(0, 4)} ${code.slice(4)}`);
  await fillField('Display name', ' Lena  Hoffmann ');
  await fillField('Study program', 'Physik');
  await pressControl('Let’s go');
  expect(await screen.findByText('Hello, Lena')).toBeOnTheScreen();
});

it('shows a wrong code beside the input', async () => {
  const { code } = await requestMail();
  await fillField('Code from the e-mail', code === '00000000' ? '11111111' : '00000000');
  expect(await screen.findByText(/This code is not correct/)).toBeOnTheScreen();
});

it('replaces a partly typed code with a pasted one', async () => {
  const { code } = await requestMail();
  await fillField('Code from the e-mail', '123');
  await fillField('Code from the e-mail', `123${code}`);
  expect(await screen.findByText('Introduce yourself')).toBeOnTheScreen();
});

it('offers a new link for one that was used', async () => {
  await startApp();
  await screen.findByLabelText('University e-mail');
  openLink('lichthof://sign-in?token=used');
  expect(await screen.findByRole('button', { name: 'Send a new link' })).toBeOnTheScreen();
});

it('shows a suspension as soon as it happens', async () => {
  const member = await createMember(await createInstitution());
  await startSignedInApp(member);
  await writeStoredFields(`users/${member.id}`, { status: 'suspended' });
  expect(await screen.findByText('Your account is suspended')).toBeOnTheScreen();
});
