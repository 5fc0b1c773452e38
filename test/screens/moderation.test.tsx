import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakePushGateway } from '@lichthof/dev/fakePushGateway';
import { fillField, pressControl } from '@test/app/actions';
import { createPost } from '@test/app/feedActions';
import { createModerator, createReport, openCase, sendReport } from '@test/app/moderationActions';
import { loseNextResponse, startSignedInApp } from '@test/app/phone';
import { createMemberPair, findStoredIds } from '@test/http/httpClient';

const EXPLANATION = 'This insults another member.';

async function createOffendingPost() {
  const [lena, marc] = await createMemberPair('Marc Lindner');
  const title = `Insult ${lena.institution.id}`;
  return { lena, marc, title, postId: await createPost(marc, { title }) };
}

async function createOpenCase() {
  const fields = await createOffendingPost();
  const [moderator, reportId] = await Promise.all([
    createModerator(fields.lena.institution),
    createReport(fields.lena, 'post', fields.postId),
  ]);
  const decideCase = (action: string) =>
    moderator.call('resolveReport', { reportId, action, explanation: EXPLANATION });
  return { ...fields, moderator, decideCase };
}

describe('the report sheet', () => {
  async function openReportSheet() {
    const fields = await createOffendingPost();
    await startSignedInApp(fields.lena);
    fireEvent.press(await screen.findByText(fields.title));
    await pressControl('Report post');
    return fields;
  }

  it('asks for a reason', async () => {
    await openReportSheet();
    await pressControl('Send report');
    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  it('offers to block the author', async () => {
    await openReportSheet();
    await sendReport();
    await pressControl('Block Marc');
    expect(await screen.findByText('Marc Lindner is blocked.')).toBeOnTheScreen();
  });

  it('stores one report when it is sent again after a lost response', async () => {
    const { postId } = await openReportSheet();
    loseNextResponse('createReport');
    await pressControl('Spam or advertising', 'radio');
    await pressControl('Send report');
    await screen.findByRole('alert');
    await sendReport();
    expect(await findStoredIds('reports', 'targetId', postId)).toHaveLength(1);
  });
});

describe('the queue', () => {
  it('hides content only with an explanation', async () => {
    const { moderator, title } = await createOpenCase();
    await startSignedInApp(moderator);
    await openCase(/Open/, title);
    await pressControl('Hide');
    await pressControl('Hide content');
    await screen.findByText('Please fill in this field.');
    await fillField('Explanation', EXPLANATION);
    await pressControl('Hide content');
    expect(await screen.findByRole('button', { name: 'Restore' })).toBeOnTheScreen();
  });

  it('lifts a suspension from the history', async () => {
    const { moderator, title, decideCase } = await createOpenCase();
    await decideCase('suspend');
    await startSignedInApp(moderator);
    await openCase(/History/, title);
    await pressControl('Lift suspension');
    await screen.findByText('Lift the suspension?');
    await pressControl('Lift suspension');
    expect(await screen.findByText('Suspension lifted')).toBeOnTheScreen();
  });
});

it('leads a moderator from the push of a new report to its case', async () => {
  const { lena, postId } = await createOffendingPost();
  const moderator = await createModerator(lena.institution);
  const caseId = await createReport(lena, 'post', postId);
  const pushGateway = createFakePushGateway();
  await startSignedInApp(moderator, { overrideServices: () => ({ pushGateway }) });
  act(() => pushGateway.tapPush({ userId: moderator.id, targetType: 'moderationCase', targetId: caseId }));
  expect(await screen.findByRole('heading', { name: '1 report' })).toBeOnTheScreen();
});

describe('a decision', () => {
  it('reaches the author with the explanation and the contact', async () => {
    const { marc, decideCase } = await createOpenCase();
    await decideCase('hide');
    const { operator } = await startSignedInApp(marc);
    await pressControl(/^Notifications/);
    await pressControl(/Your post was hidden/);
    expect(await screen.findByText(EXPLANATION)).toBeOnTheScreen();
    expect(screen.getByText(operator.email)).toBeOnTheScreen();
  });

  it('takes a suspended member to the explanation, export, deletion and sign-out at once', async () => {
    const { marc, decideCase } = await createOpenCase();
    await startSignedInApp(marc);
    await decideCase('suspend');
    expect(await screen.findByText(EXPLANATION)).toBeOnTheScreen();
    for (const name of ['Export my data', 'Delete account', 'Sign out'])
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});
