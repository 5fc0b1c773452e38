import { fireEvent, screen } from '@testing-library/react-native';
import { PHOTO_BYTES, pressControl } from '@test/app/actions';
import { attachFiles, startPost } from '@test/app/feedActions';
import { startSignedInApp } from '@test/app/phone';
import { createInstitution, createMember } from '@test/http/httpClient';

it('lets a screen reader page to the next photo', async () => {
  await startSignedInApp(await createMember(await createInstitution()));
  await startPost('Two plots');
  await attachFiles('Choose a photo', { 'first.png': PHOTO_BYTES, 'second.png': PHOTO_BYTES });
  await pressControl('Publish');
  await pressControl('0 comments');
  await pressControl('Photo 1 of 2');

  fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(await screen.findByRole('adjustable', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});
