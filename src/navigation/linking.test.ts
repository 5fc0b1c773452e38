import { Linking } from 'react-native';
import { createLinking } from './linking';

it('does not open the launch link again when the navigator restarts after a crash', async () => {
  const url = 'https://lichthof.example/sign-in?token=abc';
  jest.mocked(Linking).getInitialURL.mockResolvedValue(url);
  const linking = createLinking('https://lichthof.example');
  expect([await linking.getInitialURL?.(), await linking.getInitialURL?.()]).toEqual([url, null]);
});
