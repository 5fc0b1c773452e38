import { onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ServicesContext, type AppServices } from '@/services/services';
import { MediaImage } from './MediaImage';

const services = { mediaStore: { urlFor: (key) => `https://lichthof.example/${key}` } } as AppServices;

afterEach(async () => {
  await cleanupAsync();
  onlineManager.setOnline(true);
});

it('keeps an image that loaded after a failure when the connection is lost', () => {
  render(
    <ServicesContext value={services}>
      <MediaImage mediaKey="photo" />
    </ServicesContext>,
  );
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  fireEvent(screen.UNSAFE_getByType(Image), 'load');

  act(() => onlineManager.setOnline(false));

  expect(screen.UNSAFE_queryByType(Image)).not.toBeNull();
});
