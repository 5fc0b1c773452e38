import { act, screen, waitFor } from '@testing-library/react-native';
import { useSessionStore } from '@/stores/session';
import { pressControl } from '@test/app/actions';
import { startSignedInApp } from '@test/app/phone';
import { createInstitution, createMember, findStoredIds } from '@test/http/httpClient';

// Only on the phone: an invalid stored name would make a trigger throw, and the emulator then ends the shared process.
function setDisplayName(displayName: unknown) {
  const account = { ...useSessionStore.getState().account!, displayName: displayName as string };
  act(() => useSessionStore.setState({ account }));
}

/** Gives the member's account a field of the wrong type, which makes the feed header throw while it renders. */
async function crashApp() {
  const member = await createMember(await createInstitution());
  jest.spyOn(console, 'error').mockImplementation();
  await startSignedInApp(member);
  setDisplayName(1);
  await screen.findByText('Something went wrong');
}

it('reports a render error', async () => {
  await crashApp();
  await waitFor(async () => expect(await findStoredIds('crashReports', 'errorName', 'TypeError')).not.toEqual([]));
});

it('recovers from the error screen', async () => {
  await crashApp();
  setDisplayName('Lena');
  await pressControl('Restart');
  expect(await screen.findByText('Hello, Lena')).toBeOnTheScreen();
});
