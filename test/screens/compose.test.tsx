import { screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { FILE_MAX_BYTE_COUNT } from '@lichthof/domain/media/media';
import { postDrafts } from '@/stores/postDrafts';
import { createFakeMediaStore, type FakeMediaStore, type FakeMediaStoreMode } from '@lichthof/dev/fakeMediaStore';
import { fillField, PDF_BYTES, PHOTO_BYTES, pressControl } from '@test/app/actions';
import { attachFiles, startPost } from '@test/app/feedActions';
import { nativeState } from '@test/app/nativeState';
import { loseNextResponse, restartApp, setOnline, startSignedInApp, waitUntilStored } from '@test/app/phone';
import { createInstitution, createMember, findStoredIds, type TestMember } from '@test/http/httpClient';

let member: TestMember;

beforeEach(async () => {
  member = await createMember(await createInstitution());
});

async function startComposing(mode: FakeMediaStoreMode = 'working') {
  const { mediaStore } = await startSignedInApp(member, {
    overrideServices: (services) => ({ mediaStore: createFakeMediaStore(services.mediaStore, mode) }),
  });
  await startPost('My question');
  return mediaStore as FakeMediaStore;
}

const findUploadKeys = () => findStoredIds('media', 'ownerId', member.id);
const waitForUploadCount = (count: number) => waitFor(async () => expect(await findUploadKeys()).toHaveLength(count));

it('names the limit of a long title and keeps the text', async () => {
  await startComposing();
  await fillField('Title', 'a'.repeat(121));
  await pressControl('Publish');
  expect(await screen.findByText('Too long. The limit is 120 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('a'.repeat(121));
});

it('publishes a tag that was typed but not confirmed', async () => {
  await startComposing();
  await fillField('Add a tag', '#Labor');
  await pressControl('Publish');
  expect(await screen.findByRole('button', { name: '#labor' })).toBeOnTheScreen();
});

it('restores what was typed after a restart', async () => {
  await startComposing();
  await restartApp();
  await pressControl(/My question/);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('My question');
});

it('shows the progress of an upload', async () => {
  await startComposing('slow');
  await attachFiles('Choose a photo', { 'plot.png': PHOTO_BYTES });
  expect(await screen.findByRole('progressbar', { name: 'Uploading plot.png', value: { now: 50 } })).toBeOnTheScreen();
});

it('repeats a failed upload from its retry chip', async () => {
  const mediaStore = await startComposing('failing');
  await attachFiles('Choose a photo', { 'plot.png': PHOTO_BYTES });
  await screen.findByText('Upload failed');
  mediaStore.setMode('working');
  await pressControl('Retry');
  await waitFor(async () => expect(await findUploadKeys()).toHaveLength(1));
});

it('does not publish with a refused file', async () => {
  await startComposing('refusing');
  await attachFiles('Choose a photo', { 'plot.png': PHOTO_BYTES });
  await screen.findByText('This file format is not supported.');
  await pressControl('Publish');
  expect(await screen.findByText('Remove the refused files first.')).toBeOnTheScreen();
});

it('rejects a file over 10 MB before upload and uploads the other', async () => {
  await startComposing();
  await attachFiles('Choose a PDF', { 'large.pdf': Buffer.alloc(FILE_MAX_BYTE_COUNT + 1), 'small.pdf': PDF_BYTES });
  expect(await screen.findByText('large.pdf: The file is larger than 10 MB.')).toBeOnTheScreen();
  await waitForUploadCount(1);
});

it('links to the system settings if photo access is denied', async () => {
  nativeState.isPhotoAccessGranted = false;
  await startComposing();
  await attachFiles('Choose a photo', {});
  await screen.findByText(/needs access to your photos/);
  await pressControl('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

it('does not ask for a first post while one waits to be published', async () => {
  await startComposing();
  await setOnline(false);
  await pressControl('Publish');
  await screen.findByText('Draft · will be published when you are online');
  expect(screen.queryByText(/No posts yet/)).not.toBeOnTheScreen();
});

it('publishes an offline draft with its photo after a restart', async () => {
  await startComposing();
  await setOnline(false);
  await attachFiles('Choose a photo', { 'plot.png': PHOTO_BYTES });
  await screen.findByLabelText('Waiting for a connection');
  await pressControl('Publish');
  await screen.findByText('Draft · will be published when you are online');

  await restartApp();
  await setOnline(true);

  await pressControl('0 comments');
  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

async function reopenQueuedDraft() {
  await startComposing();
  await setOnline(false);
  await pressControl('Publish');
  await pressControl(/My question/);
  await screen.findByLabelText('Title');
}

it('holds a queued draft back while its form is open', async () => {
  await reopenQueuedDraft();
  expect(Object.values(postDrafts.useStore.getState().drafts)).toMatchObject([{ state: 'editing' }]);
});

it('queues a draft again that was opened and left unchanged', async () => {
  await reopenQueuedDraft();
  await pressControl('Close');
  expect(await screen.findByText('Draft · will be published when you are online')).toBeOnTheScreen();
});

it('uploads a photo again if the server has purged it', async () => {
  await startComposing();
  await attachFiles('Choose a photo', { 'plot.png': PHOTO_BYTES });
  await waitForUploadCount(1);
  const [key = ''] = await findUploadKeys();
  await waitUntilStored(key);
  await member.call('deleteMedia', { key });

  await pressControl('Publish');

  await pressControl('0 comments');
  expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

it('publishes once if the response is lost', async () => {
  await startComposing();
  loseNextResponse('createPost');
  await pressControl('Publish');
  await screen.findByRole('button', { name: '0 comments' });
  expect(await findStoredIds('posts', 'authorId', member.id)).toHaveLength(1);
});
