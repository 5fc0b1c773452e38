import { screen, waitFor } from '@testing-library/react-native';
import { useSessionStore } from '@/stores/session';
import { pressControl } from '@test/app/actions';
import { startSignedInApp } from '@test/app/phone';
import { createInstitution, createMember, findStoredIds } from '@test/http/httpClient';

/** Gives the phone's copy of the account a field of the wrong type, which makes the feed header throw while it renders. */
async function crashApp() {
  jest.spyOn(console, 'error').mockImplementation();
  await startSignedInApp(await createMember(await createInstitution()));
  useSessionStore.setState({ account: { ...useSessionStore.getState().account!, displayName: 1 as never } });
  await screen.findByText('Something went wrong');
}

it('reports a render error', async () => {
  await crashApp();
  await waitFor(async () => expect(await findStoredIds('crashReports', 'errorName', 'TypeError')).not.toEqual([]));
});

it('recovers from the error screen', async () => {
  await crashApp();
  await pressControl('Restart');
  expect(await screen.findByText('Hello, Lena')).toBeOnTheScreen();
});
