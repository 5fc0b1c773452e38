import { expect, it } from 'vitest';
import { getCanonicalResult } from './results';

it('serializes a result as RFC 8785 JSON, with the options in poll order', () => {
  const json = getCanonicalResult({
    id: 'poll',
    question: 'Київ 🎉\n"x"',
    options: [
      { label: 'Zwei', id: 'b' },
      { label: 'Eins', id: 'a' },
    ],
    counts: { b: 0, a: 3 },
    totalVotes: 3,
    closesAtMs: Date.UTC(2027, 2, 28, 16),
  });

  expect(json).toBe(
    '{"closesAt":"2027-03-28T16:00:00.000Z","counts":{"a":3,"b":0},' +
      '"options":[{"id":"b","label":"Zwei"},{"id":"a","label":"Eins"}],' +
      '"pollId":"poll","question":"Київ 🎉\\n\\"x\\"","totalVotes":3}',
  );
});
