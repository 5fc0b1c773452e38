import { expect, it } from 'vitest';
import { containsAllWords } from './folding';

it.each(['münchen', 'MUENCHEN', 'munchen', 'mu\u0308nchen', ' münchen  technische '])(
  'finds München by %j',
  (query) => {
    expect(containsAllWords('Technische Universität München', query)).toBe(true);
  },
);

it('requires every word', () => {
  expect(containsAllWords('Technische Universität München', 'technische berlin')).toBe(false);
});
