import { expect, it } from 'vitest';
import { getOptionResults, sumTallies } from './tallies';

const OPTIONS = [
  { id: 'a', label: 'A' },
  { id: 'b', label: 'B' },
];

it('sums the shards for each option', () => {
  const shards = [
    { counts: { a: 2, b: 0 }, totalVotes: 2 },
    { counts: { a: 1, b: 4 }, totalVotes: 4 },
  ];
  expect(sumTallies(OPTIONS, shards)).toEqual({ counts: { a: 3, b: 4 }, totalVotes: 6 });
});

it('computes percentages from the number of voters', () => {
  const results = getOptionResults(OPTIONS, { counts: { a: 3, b: 2 }, totalVotes: 3 });
  expect(results.map((result) => result.percentage)).toEqual([100, 67]);
});

it('marks every tied option as leading', () => {
  const results = getOptionResults(OPTIONS, { counts: { a: 1, b: 1 }, totalVotes: 2 });
  expect(results.map((result) => result.isLeading)).toEqual([true, true]);
});

it('has no leader and no share without votes', () => {
  const emptyResult = { percentage: 0, isLeading: false };
  expect(getOptionResults(OPTIONS, sumTallies(OPTIONS, []))).toMatchObject([emptyResult, emptyResult]);
});
