import { act, screen, waitFor } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { setStringAsync } from 'expo-clipboard';
import { Linking, NativeModules, Share } from 'react-native';
import { getShareUrl, type ShareTarget } from '@lichthof/domain/sharing/shareLinks';
import { getPublicOrigin } from '@lichthof/dev/backendSettings';
import { getSignInLink } from '@lichthof/dev/seed/signInMail';
import { fillField, PHOTO_BYTES, pressControl } from '@test/app/actions';
import { createPost } from '@test/app/feedActions';
import { createListing, createTraders } from '@test/app/marketActions';
import { nativeState } from '@test/app/nativeState';
import { openLink, recreateActivity, restartApp, startApp, startSignedInApp, waitUntilStored } from '@test/app/phone';
import { createPoll, POLL_CONTENT } from '@test/app/pollActions';
import { createProject } from '@test/app/projectActions';
import { backendSettings } from '@test/backendSettings';
import { readMails, type TestMember } from '@test/http/httpClient';

const CREATORS: Record<ShareTarget['type'], (owner: TestMember) => Promise<string>> = {
  post: (owner) => createPost(owner, { title: 'Shared post' }),
  listing: createListing,
  project: createProject,
  poll: createPoll,
};

async function createSharedItem(type: ShareTarget['type']) {
  const { seller: owner, buyer: recipient, institution } = await createTraders();
  const url = getShareUrl(getPublicOrigin(backendSettings), { type, id: await CREATORS[type](owner) });
  return { url, recipient, institution };
}

function setLaunchUrl(url: string) {
  jest.mocked(Linking).getInitialURL.mockResolvedValueOnce(url);
}

it.each(['post', 'listing', 'project'] as const)('shares the link that opened a %s', async (type) => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { url, recipient } = await createSharedItem(type);
  await startSignedInApp(recipient);

  act(() => openLink(url));
  await pressControl('Share');

  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: url }));
});

async function openQrCode() {
  const { url, recipient } = await createSharedItem('poll');
  await startSignedInApp(recipient);
  act(() => openLink(url));
  await pressControl('Share');
  await pressControl('QR code for slides');
  await screen.findByRole('img', { name: 'QR code with the link to the poll' });
  return url;
}

it('copies the link of a poll from its QR code', async () => {
  const url = await openQrCode();
  await pressControl('Copy link');
  expect(setStringAsync).toHaveBeenCalledWith(url);
});

it('shares the QR code as an image', async () => {
  jest
    .spyOn(NativeModules.RNSVGSvgViewModule, 'toDataURL')
    .mockImplementation((_viewTag, _options, onRender) =>
      (onRender as (base64: string) => void)(PHOTO_BYTES.toString('base64')),
    );
  await openQrCode();
  await pressControl('Share image');
  await waitFor(() => expect(nativeState.sharedFileNames).toEqual(['Lichthof-poll-QR-code']));
});

it('opens a link from a cold start, above the tabs', async () => {
  const { url, recipient } = await createSharedItem('poll');
  await startSignedInApp(recipient);
  await waitUntilStored(recipient.displayName);

  setLaunchUrl(url);
  await restartApp();
  await screen.findByText(POLL_CONTENT.question);
  await pressControl('Back');

  expect(await screen.findByRole('tab', { name: /Feed/ })).toBeOnTheScreen();
});

it('opens the link that starts a new activity in a running process', async () => {
  const { url } = await createSharedItem('poll');
  await startApp();
  await screen.findByLabelText('University e-mail');

  setLaunchUrl(url);
  recreateActivity();

  expect(await screen.findByText('Sign in, and the shared poll will open.')).toBeOnTheScreen();
});

it('opens a link after a member signs in', async () => {
  const { url, recipient } = await createSharedItem('poll');
  setLaunchUrl(url);
  const { backend } = await startApp();
  await screen.findByText('Sign in, and the shared poll will open.');

  await signInWithCustomToken(backend.auth, recipient.customToken);

  expect(await screen.findByText(POLL_CONTENT.question)).toBeOnTheScreen();
});

it('opens a link after a sign-up, a restart and the profile setup', async () => {
  const { url, institution } = await createSharedItem('poll');
  const email = `noah@${institution.domain}`;
  setLaunchUrl(url);
  await startApp();
  await fillField('University e-mail', email);
  await pressControl('Send verification link');
  await screen.findByText('Check your inbox');
  const [mailText = ''] = await readMails(email);

  setLaunchUrl(getSignInLink(mailText));
  await restartApp();
  await fillField('Display name', 'Noah Klein');
  await fillField('Study program', 'Physik');
  await pressControl('Let’s go');

  expect(await screen.findByText(POLL_CONTENT.question)).toBeOnTheScreen();
});
