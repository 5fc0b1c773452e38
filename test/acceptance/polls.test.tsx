import { execFileSync } from 'node:child_process';
import { screen, waitFor } from '@testing-library/react-native';
import { createMemoryFiles } from '@lichthof/dev/app/memoryFiles';
import { pressControl } from '@test/app/actions';
import { startSignedInApp } from '@test/app/phone';
import { createPoll, expirePoll, openPoll, startVote } from '@test/app/pollActions';
import { createMemberPair, findStoredIds, type TestMember } from '@test/http/httpClient';

let creator: TestMember;
let voter: TestMember;
let pollId: string;

beforeEach(async () => {
  [creator, voter] = await createMemberPair();
  pollId = await createPoll(creator);
});

/** Runs in another process, because pdf.js is an ES module that Jest cannot load. */
async function extractPdfText(pdf: Blob) {
  const script = `
    const { extractText } = await import('unpdf');
    const bytes = new Uint8Array(await new Response(process.stdin).arrayBuffer());
    console.log((await extractText(bytes)).text.join('\\n'));`;
  const input = Buffer.from(await pdf.arrayBuffer());
  return execFileSync(process.execPath, ['--input-type=module', '--eval', script], { input, encoding: 'utf8' });
}

it('check 8: updates the bar within 3 s of a vote on another phone', async () => {
  await startSignedInApp(creator);
  await openPoll();
  await screen.findByLabelText('Friday, 0 votes, 0%');

  await voter.call('castVote', { pollId, optionIds: ['b'] });

  expect(await screen.findByLabelText('Friday, 1 vote, 100%', {}, { timeout: 3000 })).toBeOnTheScreen();
});

it('check 9: answers a vote after the closing time with "Poll closed" and keeps the counts', async () => {
  await creator.call('castVote', { pollId, optionIds: ['a'] });
  await startSignedInApp(voter);
  await openPoll();
  await startVote('Friday');
  await expirePoll(pollId);

  await pressControl('Cast vote');

  // The state badge and the server's refusal.
  await waitFor(() => expect(screen.getAllByText('Poll closed')).toHaveLength(2));
  await screen.findByRole('button', { name: 'Verify' });
  expect(screen.getByLabelText('Monday, 1 vote, 100%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Friday, 0 votes, 0%')).toBeOnTheScreen();
  expect(await findStoredIds('votes', 'userId', voter.id)).toEqual([]);
});

it('check 10: verifies the hash that the exported PDF prints', async () => {
  const sharedFiles: Blob[] = [];
  const deviceFiles = createMemoryFiles((file) => sharedFiles.push(file));
  await voter.call('castVote', { pollId, optionIds: ['b'] });
  await expirePoll(pollId);
  await startSignedInApp(creator, { overrideServices: () => ({ deviceFiles }) });
  await openPoll('Mine');

  await pressControl('Export PDF');
  await pressControl('Verify');

  expect(await screen.findByText('Result unchanged')).toBeOnTheScreen();
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  const shownHash = screen
    .getAllByText(/^[0-9a-f]{8}$/)
    .map((group) => group.props.children)
    .join('');
  expect(shownHash).toHaveLength(64);
  expect((await extractPdfText(sharedFiles[0]!)).split('\n')).toContain(shownHash);
});
