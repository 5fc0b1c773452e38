import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '@test/app/actions';
import { startSignedInApp } from '@test/app/phone';
import { createInstitution, createMember, findStoredIds, writeStoredFields } from '@test/http/httpClient';

/** Gives the member's account a field of the wrong type, which makes the feed header throw while it renders. */
async function crashApp() {
  const member = await createMember(await createInstitution());
  jest.spyOn(console, 'error').mockImplementation();
  await startSignedInApp(member);
  await writeStoredFields(`users/${member.id}`, { displayName: 1 });
  await screen.findByText('Something went wrong');
  return member;
}

it('reports a render error', async () => {
  await crashApp();
  await waitFor(async () => expect(await findStoredIds('crashReports', 'errorName', 'TypeError')).not.toEqual([]));
});

it('recovers from the error screen', async () => {
  const member = await crashApp();
  await writeStoredFields(`users/${member.id}`, { displayName: 'Lena' });
  await pressControl('Restart');
  expect(await screen.findByText('Hello, Lena')).toBeOnTheScreen();
});
