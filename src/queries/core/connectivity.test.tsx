import { refresh } from '@react-native-community/netinfo';
import { cleanupAsync, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ServicesContext, type AppServices } from '@/services/services';
import { useConnectivitySync } from './connectivity';

afterEach(cleanupAsync);

it('reads the network state again on return from the background', () => {
  const services = { publicOrigin: 'https://lichthof.example' } as AppServices;
  renderHook(useConnectivitySync, {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });

  jest.mocked(AppState).addEventListener.mock.lastCall?.[1]('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});
