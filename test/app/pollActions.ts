import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@lichthof/domain/core/time';
import { writeStoredFields, type TestMember } from '@test/http/httpClient';
import { pressControl } from './actions';

export const POLL_CONTENT = {
  question: 'When shall we meet?',
  options: [
    { id: 'a', label: 'Monday' },
    { id: 'b', label: 'Friday' },
  ],
};

export async function createPoll(creator: TestMember, fields: object = {}) {
  const id = randomUUID();
  const settings = { multi: false, anonymous: true, visibility: 'institution', closesAtMs: Date.now() + HOUR_MS };
  await creator.call('createPoll', { ...POLL_CONTENT, ...settings, id, ...fields });
  return id;
}

/** Moves the closing time into the past. The poll stays open until something closes it. */
export function expirePoll(pollId: string) {
  return writeStoredFields(`polls/${pollId}`, { closesAt: new Date(Date.now() - 1000) });
}

export async function openPoll(scope: 'Open' | 'Closed' | 'Mine' = 'Open') {
  await pressControl(/Polls/, 'tab');
  await pressControl(scope, 'tab');
  await pressControl(/When shall we meet/);
  await screen.findByRole('heading', { name: 'Poll' });
}

/** Selects `label` and opens the confirmation. */
export async function startVote(label: string) {
  await pressControl(label, 'radio');
  await pressControl('Vote');
}

export async function castVote(label: string) {
  await startVote(label);
  await pressControl('Cast vote');
}
