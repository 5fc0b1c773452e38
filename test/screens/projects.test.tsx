import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressControl } from '@test/app/actions';
import { loseNextResponse, startSignedInApp } from '@test/app/phone';
import { applyToProject, createProject, discoverLocalProjects, openProjectsTab, PITCH } from '@test/app/projectActions';
import { createMemberPair, findStoredIds, writeStoredFields, type TestMember } from '@test/http/httpClient';

let owner: TestMember;
let applicant: TestMember;

beforeEach(async () => {
  [owner, applicant] = await createMemberPair('Jonas Weber');
});

async function openOwnProject() {
  await startSignedInApp(owner);
  await openProjectsTab('Mine');
  await pressControl(/Solar bike/);
}

async function openPitchBox() {
  await createProject(owner);
  await startSignedInApp(applicant);
  await discoverLocalProjects(applicant);
  await pressControl(`${owner.displayName} · ${owner.institution.shortName}`);
  await pressControl('Apply');
}

describe('the owner', () => {
  async function publishWithLostResponse() {
    await startSignedInApp(owner);
    await openProjectsTab('Mine');
    await screen.findByText('Your idea needs a team');
    await pressControl('Start a project');
    await fillField('Title', 'Solar bike');
    await fillField('Description', 'A cargo bike.');
    loseNextResponse('createProject');
    await pressControl('Publish project');
    await screen.findByRole('alert');
  }

  it('publishes one project although the first response is lost', async () => {
    await publishWithLostResponse();
    await pressControl('Publish project');
    await screen.findByText('Your project is online.');
    expect(await findStoredIds('projects', 'ownerId', owner.id)).toHaveLength(1);
  });

  it('publishes a change that was made after the first response was lost', async () => {
    await publishWithLostResponse();
    await fillField('Title', 'Wind bike');
    await pressControl('Publish project');
    expect(await screen.findByText('Wind bike')).toBeOnTheScreen();
  });

  it('sees markup and placeholders in a title literally', async () => {
    const title = '<b>x</b> {{count}} $t(a)';
    await createProject(owner, { title });
    await startSignedInApp(owner);
    await openProjectsTab('Mine');
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('edits a filled project', async () => {
    const applicationId = await applyToProject(applicant, await createProject(owner));
    await owner.call('acceptApplication', { applicationId });
    await openOwnProject();
    await pressControl('Edit');
    await fillField('Title', 'Cargo bike');
    await pressControl('Save');
    expect(await screen.findByRole('heading', { name: 'Cargo bike' })).toBeOnTheScreen();
  });

  it('closes a project', async () => {
    await createProject(owner);
    await openOwnProject();
    await pressControl('Options');
    await pressControl('Close project');
    await screen.findByText('Close this project?');
    await pressControl('Close project');
    expect(await screen.findByText('Your project · Closed')).toBeOnTheScreen();
  });

  it('reopens a project with more roles', async () => {
    await owner.call('setProjectStatus', { projectId: await createProject(owner), status: 'closed' });
    await openOwnProject();
    await pressControl('Options');
    await pressControl('Reopen');
    await pressControl('Increase Open roles');
    await pressControl('Reopen');

    expect(await screen.findByText('Your project · 2 open roles')).toBeOnTheScreen();
  });

  it('declines an application', async () => {
    await applyToProject(applicant, await createProject(owner));
    await openOwnProject();
    await pressControl('Decline');
    await screen.findByText('Decline Jonas Weber?');
    await pressControl('Decline');
    expect(await screen.findByText('Declined')).toBeOnTheScreen();
  });

  it('opens a chat with an applicant', async () => {
    await applyToProject(applicant, await createProject(owner));
    await openOwnProject();
    await pressControl('Actions for the application of Jonas Weber');
    await pressControl('Send a message');
    expect(await screen.findByText('Project · 1 open role')).toBeOnTheScreen();
  });

  it('deletes a project', async () => {
    await createProject(owner);
    await openOwnProject();
    await pressControl('Options');
    await pressControl('Delete');
    await screen.findByText('Delete this project?');
    await pressControl('Delete');
    expect(await screen.findByText('Your idea needs a team')).toBeOnTheScreen();
  });
});

describe('an applicant', () => {
  it('filters by a skill in any spelling', async () => {
    await createProject(owner, { title: 'Canteen radar', skills: ['UX-Design'] });
    await createProject(owner, { title: 'Lunch podcast', skills: ['Audio'] });
    await startSignedInApp(applicant);
    await discoverLocalProjects(applicant);
    await screen.findByText('Lunch podcast');

    await pressControl('Skill');
    await fillField('Skill name', 'ux design');
    await pressControl('Show projects');

    expect(await screen.findByText('Canteen radar')).toBeOnTheScreen();
    expect(screen.queryByText('Lunch podcast')).not.toBeOnTheScreen();
  });

  it('is refused a pitch of 10 emoji', async () => {
    await openPitchBox();
    await fillField('Your pitch', '😀'.repeat(10));
    await pressControl('Send application');
    expect(await screen.findByText('Too short. Write at least 20 characters.')).toBeOnTheScreen();
  });

  it('can send a pitch of 500 emoji', async () => {
    await openPitchBox();
    await fillField('Your pitch', '😀'.repeat(500));
    await pressControl('Send application');

    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  it('keeps the pitch after closing the sheet', async () => {
    await openPitchBox();
    await fillField('Your pitch', PITCH);
    await pressControl('Close');
    await waitFor(() => expect(screen.queryByLabelText('Your pitch')).not.toBeOnTheScreen());
    await pressControl('Apply');
    expect(await screen.findByDisplayValue(PITCH)).toBeOnTheScreen();
  });

  it('sees a decision arrive in the list of applications', async () => {
    const applicationId = await applyToProject(applicant, await createProject(owner));
    await startSignedInApp(applicant);
    await openProjectsTab('Applied');
    await screen.findByText('Pending');
    await owner.call('acceptApplication', { applicationId });
    expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  });

  it('withdraws and cannot apply again', async () => {
    await applyToProject(applicant, await createProject(owner));
    await startSignedInApp(applicant);
    await openProjectsTab('Applied');
    await pressControl(/Solar bike/);
    await pressControl('Withdraw');
    await screen.findByText('Withdraw your application?');
    await pressControl('Withdraw');
    expect(await screen.findByText('You withdrew your application.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
  });

  it('can withdraw while the project is hidden', async () => {
    const projectId = await createProject(owner);
    await applyToProject(applicant, projectId);
    await writeStoredFields(`projects/${projectId}`, { hidden: true });
    await startSignedInApp(applicant);
    await openProjectsTab('Applied');
    await pressControl(/Pending/);
    await pressControl('Withdraw');
    await screen.findByText('Withdraw your application?');
    await pressControl('Withdraw');
    await pressControl('Back');
    expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
  });

  it('opens a chat with the owner that shows the project', async () => {
    await applyToProject(applicant, await createProject(owner));
    await startSignedInApp(applicant);
    await openProjectsTab('Applied');
    await pressControl(/Solar bike/);
    await pressControl('Message');
    expect(await screen.findByText('Project · 1 open role')).toBeOnTheScreen();
  });
});
