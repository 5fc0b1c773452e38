import { screen } from '@testing-library/react-native';
import { getSignInLink } from '@lichthof/dev/seed/signInMail';
import { fillField, pressControl } from '@test/app/actions';
import { openLink, startApp } from '@test/app/phone';
import { createInstitution, readMails } from '@test/http/httpClient';

it('check 1: refuses an unsupported domain and sends no mail', async () => {
  await startApp();

  await fillField('University e-mail', 'lena@unlisted.example');
  await pressControl('Send verification link');

  expect(await screen.findByText('Institution not supported')).toBeOnTheScreen();
  expect(await readMails('lena@unlisted.example')).toEqual([]);
});

it('check 2: opens profile setup with the institution prefilled after the mailed link', async () => {
  const institution = await createInstitution();
  const email = `lena@campus.${institution.domain}`;
  await startApp();

  await fillField('University e-mail', email);
  await pressControl('Send verification link');
  await screen.findByText('Check your inbox');
  const [mailText = ''] = await readMails(email);
  openLink(getSignInLink(mailText));

  expect(await screen.findByText('Introduce yourself')).toBeOnTheScreen();
  expect(screen.getByText(institution.name)).toBeOnTheScreen();
});
