import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { screen, waitFor } from '@testing-library/react-native';
import { startOfMinute } from 'date-fns/startOfMinute';
import { HOUR_MS, MINUTE_MS } from '@lichthof/domain/core/time';
import { fillField, pressControl } from '@test/app/actions';
import { loseNextResponse, restartApp, setOnline, startSignedInApp, waitUntilStored } from '@test/app/phone';
import { castVote, createPoll, expirePoll, openPoll, POLL_CONTENT, startVote } from '@test/app/pollActions';
import { createMemberPair, findStoredIds, writeStoredFields, type TestMember } from '@test/http/httpClient';

let creator: TestMember;
let voter: TestMember;

beforeEach(async () => {
  [creator, voter] = await createMemberPair();
});

async function showPoll(member: TestMember, fields?: object) {
  const pollId = await createPoll(creator, fields);
  await startSignedInApp(member);
  await openPoll();
  await screen.findByLabelText('Monday, 0 votes, 0%');
  return pollId;
}

describe('the form', () => {
  async function fillForm(...optionLabels: string[]) {
    await startSignedInApp(creator);
    await pressControl(/Polls/, 'tab');
    await pressControl('Create a poll');
    await fillField('Question', 'Where to?');
    for (const [index, label] of optionLabels.entries()) {
      if (index >= 2) await pressControl('Add an option');
      await fillField(`Option ${index + 1}`, label);
    }
  }

  it('shows markup in an option of the new poll literally', async () => {
    await fillForm('Rostock', 'Spandau', '<b>x</b> {{count}} $t(a)');
    await pressControl('Start poll');
    expect(await screen.findByLabelText('<b>x</b> {{count}} $t(a), 0 votes, 0%')).toBeOnTheScreen();
  });

  it('names a duplicate option', async () => {
    await fillForm('Rostock', 'rostock');
    await pressControl('Start poll');
    expect(await screen.findByText('This option already exists.')).toBeOnTheScreen();
  });

  async function startPollWithLostResponse() {
    await fillForm('Rostock', 'Spandau');
    loseNextResponse('createPoll');
    await pressControl('Start poll');
    await screen.findByRole('alert');
    return findStoredIds('polls', 'creatorId', creator.id);
  }

  it('keeps the poll whose response was lost if nothing has changed', async () => {
    const firstIds = await startPollWithLostResponse();
    await pressControl('Start poll');
    await screen.findByRole('radio', { name: 'Rostock' });
    expect(await findStoredIds('polls', 'creatorId', creator.id)).toEqual(firstIds);
  });

  it('replaces the poll whose response was lost after a change', async () => {
    await startPollWithLostResponse();
    await fillField('Option 2', 'Weimar');
    await pressControl('Start poll');
    await screen.findByRole('radio', { name: 'Weimar' });
    expect(await findStoredIds('polls', 'creatorId', creator.id)).toHaveLength(1);
  });

  async function pickClosingTime(date: Date) {
    jest
      .mocked(DateTimePickerAndroid)
      .open.mockImplementation(({ onValueChange }) => onValueChange?.({} as never, date));
    await pressControl(/Closes at/);
  }

  it('stores the instant from the native picker', async () => {
    const closesAt = startOfMinute(Date.now() + 30 * HOUR_MS);
    await fillForm('Rostock', 'Spandau');
    await pickClosingTime(closesAt);
    await pressControl('Start poll');
    await screen.findByRole('radio', { name: 'Rostock' });
    expect(await findStoredIds('polls', 'closesAt', closesAt)).toEqual(
      await findStoredIds('polls', 'creatorId', creator.id),
    );
  });

  it('names a closing time in the past', async () => {
    await fillForm('Rostock', 'Spandau');
    await pickClosingTime(new Date(Date.now() - HOUR_MS));
    await pressControl('Start poll');
    expect(await screen.findByText('Choose a closing time in the future.')).toBeOnTheScreen();
  });

  it('edits a poll without votes', async () => {
    await showPoll(creator);
    await pressControl('Options');
    await pressControl('Edit');
    await fillField('Option 2', 'Sunday');
    await pressControl('Save');
    expect(await screen.findByRole('radio', { name: 'Sunday' })).toBeOnTheScreen();
  });
});

describe('voting', () => {
  it('remembers an anonymous choice across a restart, although the response was lost', async () => {
    await showPoll(voter);
    loseNextResponse('castVote');
    await castVote('Friday');
    await waitUntilStored('isCounted\\":true');
    await restartApp();
    await openPoll();
    expect(await screen.findByLabelText('Friday, 1 vote, 100%, your choice')).toBeOnTheScreen();
  });

  it('says that an anonymous choice from another phone is not known here', async () => {
    const pollId = await showPoll(voter);
    await voter.call('castVote', { pollId, optionIds: ['a'] });
    expect(await screen.findByText('Your anonymous choice is not stored on this device.')).toBeOnTheScreen();
  });

  it('lists the voter under each choice of a named poll', async () => {
    await showPoll(voter, { anonymous: false, multi: true });
    await pressControl('Monday', 'checkbox');
    await pressControl('Friday', 'checkbox');
    await pressControl('Vote');
    await pressControl('Cast vote');
    await screen.findByLabelText('Monday, 1 vote, 100%, your choice');
    await pressControl('Who voted?');
    await pressControl('Answer: Monday');
    await pressControl('Friday', 'radio');
    expect(await screen.findByText('Elif Yılmaz')).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    await showPoll(voter);
    await pressControl('Friday', 'radio');
    await setOnline(false);
    await screen.findByText('You need a connection to vote.');
    expect(screen.getByRole('button', { name: 'Vote' })).toBeDisabled();
  });

  it('is refused if the poll was edited during the confirmation', async () => {
    const pollId = await showPoll(voter);
    await startVote('Friday');
    await creator.call('updatePoll', {
      ...POLL_CONTENT,
      pollId,
      question: 'When not?',
      closesAtMs: Date.now() + HOUR_MS,
    });
    await pressControl('Cast vote');
    expect(await screen.findByText(/The poll was just changed/)).toBeOnTheScreen();
  });

  it("follows the server's clock if the phone's is 7 minutes ahead", async () => {
    await createPoll(creator, { closesAtMs: Date.now() + 5 * MINUTE_MS });
    const getRealTimeMs = Date.now;
    const phoneClock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + 7 * MINUTE_MS);
    try {
      await startSignedInApp(voter);
      await openPoll();
      await screen.findByText(/^(5:00|4:\d\d) left$/);
      await castVote('Friday');
      expect(await screen.findByText('You have voted')).toBeOnTheScreen();
    } finally {
      phoneClock.mockRestore();
    }
  });
});

describe('a closed poll', () => {
  it('offers no export to a member who did not create it', async () => {
    await expirePoll(await showPoll(voter));
    await screen.findByRole('button', { name: 'Verify' });
    expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
  });

  it('cannot be edited', async () => {
    await expirePoll(await showPoll(creator));
    await screen.findByRole('button', { name: 'Verify' });
    await pressControl('Options');
    await screen.findByRole('button', { name: 'Delete' });
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('reports a mismatch if a count was altered', async () => {
    const pollId = await createPoll(creator);
    await expirePoll(pollId);
    await creator.call('closePoll', { pollId });
    await writeStoredFields(`polls/${pollId}`, { totalVotes: 7 });
    await startSignedInApp(voter);
    await openPoll('Closed');
    await pressControl('Verify');
    expect(await screen.findByText('Hash does not match')).toBeOnTheScreen();
  });
});

it('offers no ballot to the creator of a hidden poll', async () => {
  await writeStoredFields(`polls/${await showPoll(creator)}`, { hidden: true });
  await screen.findByText(/The moderators have hidden this content/);
  expect(screen.queryByRole('button', { name: 'Vote' })).toBeNull();
});

it('removes a deleted poll from the list', async () => {
  await showPoll(creator);
  await pressControl('Options');
  await pressControl('Delete');
  await pressControl('Delete');
  await screen.findByText('Poll deleted');
  await waitFor(() => expect(screen.getByText('No open polls right now')).toBeOnTheScreen());
});
