import { expect, it } from 'vitest';
import { castVoteRequestSchema, evaluateVote } from './votes';

const POLL = {
  state: 'open' as const,
  closesAtMs: 1000,
  version: 2,
  multi: false,
  options: [
    { id: 'a', label: 'A' },
    { id: 'b', label: 'B' },
  ],
};

it('accepts a vote 1 ms before the closing time', () => {
  expect(evaluateVote(POLL, { optionIds: ['a'] }, 999)).toEqual({ status: 'ok' });
});

it('refuses a vote at the closing time', () => {
  expect(evaluateVote(POLL, { optionIds: ['a'] }, 1000)).toEqual({ status: 'pollClosed' });
});

it('refuses a vote for an earlier version', () => {
  expect(evaluateVote(POLL, { optionIds: ['a'], version: 1 }, 0)).toEqual({ status: 'pollChanged' });
});

it('refuses an unknown option', () => {
  expect(evaluateVote(POLL, { optionIds: ['c'] }, 0)).toEqual({ status: 'unknownOption' });
});

it('refuses two choices in a single-choice poll', () => {
  expect(evaluateVote(POLL, { optionIds: ['a', 'b'] }, 0)).toEqual({ status: 'singleChoiceOnly' });
});

it('accepts two choices in a multiple-choice poll', () => {
  expect(evaluateVote({ ...POLL, multi: true }, { optionIds: ['a', 'b'] }, 0)).toEqual({ status: 'ok' });
});

it.each([
  [[], 'emptyVote'],
  [['a', 'a'], 'duplicateOption'],
])('refuses the option ids %j with %s', (optionIds, message) => {
  expect(castVoteRequestSchema.safeParse({ pollId: 'poll', optionIds }).error?.issues).toMatchObject([{ message }]);
});
