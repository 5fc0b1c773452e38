import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '@test/app/actions';
import { startSignedInApp } from '@test/app/phone';
import { applyToProject, createProject, openProjectsTab } from '@test/app/projectActions';
import { createInstitution, createMember } from '@test/http/httpClient';

it('check 7: accepting for the last role closes the project, declines the others and opens the team chat', async () => {
  const institution = await createInstitution();
  const [owner, jonas, mira] = await Promise.all([
    createMember(institution),
    createMember(institution, 'Jonas Weber'),
    createMember(institution, 'Mira Schneider'),
  ]);
  const projectId = await createProject(owner, { openRoles: 1 });
  await applyToProject(jonas, projectId);
  await applyToProject(mira, projectId);
  await startSignedInApp(owner);
  await openProjectsTab('Mine');
  await pressControl(/Solar bike/);
  await screen.findByText('Last role. Accepting closes the project and declines everyone else.');

  fireEvent.press((await screen.findAllByRole('button', { name: 'Accept' }))[0]!);
  await screen.findByText('Give the last role to Jonas Weber?');
  await pressControl('Fill the role');

  expect(await screen.findByText('Your project · Closed')).toBeOnTheScreen();
  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  expect(await screen.findByText('Declined')).toBeOnTheScreen();
  await pressControl('Open team chat');
  expect(await screen.findByText('Project · Closed')).toBeOnTheScreen();
});
