import { describe, expect, it } from 'vitest';
import { evaluateClosingTime, POLL_MAX_DURATION_MS, pollFieldsSchema } from './polls';

const FIELDS = {
  question: 'When?',
  options: createOptions('Monday', 'Friday'),
  closesAtMs: 1,
  multi: false,
  anonymous: true,
  visibility: 'all',
};

function createOptions(...labels: string[]) {
  return labels.map((label, index) => ({ id: String(index), label }));
}

function getIssues(fields: object) {
  const issues = pollFieldsSchema.safeParse({ ...FIELDS, ...fields }).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')} ${message}`);
}

describe('pollFieldsSchema', () => {
  it('keeps a line break in the question', () => {
    expect(pollFieldsSchema.parse({ ...FIELDS, question: 'Çağrı,\r\nКиїв 🎉' }).question).toBe('Çağrı,\nКиїв 🎉');
  });

  it('counts an emoji as one character', () => {
    expect(getIssues({ question: '😀'.repeat(200) })).toEqual([]);
  });

  it.each([
    ['a question over the limit', { question: '😀'.repeat(201) }, 'question tooLong:200'],
    ['a lone surrogate, which RFC 8785 forbids', { question: '\uD83D?' }, 'question invalidCharacter'],
    ['one option', { options: createOptions('A') }, 'options tooFewOptions:2'],
    ['eleven options', { options: createOptions(...'ABCDEFGHIJK'.split('')) }, 'options tooManyItems:10'],
    ['a blank option', { options: createOptions('A', ' ') }, 'options.1.label required'],
    [
      'labels that differ only in case and spacing',
      { options: createOptions('Ja', ' ja ') },
      'options.1.label duplicateOption',
    ],
    [
      'a repeated option id',
      {
        options: [
          { id: 'a', label: 'A' },
          { id: 'a', label: 'B' },
        ],
      },
      'options.1.id duplicateOption',
    ],
  ])('refuses %s', (_title, fields, expectedIssue) => {
    expect(getIssues(fields)).toEqual([expectedIssue]);
  });
});

it.each([
  [0, 'closingTimeInPast'],
  [1, 'ok'],
  [POLL_MAX_DURATION_MS, 'ok'],
  [POLL_MAX_DURATION_MS + 1, 'closingTimeTooLate'],
])('evaluates a closing time %i ms ahead as %s', (durationMs, status) => {
  expect(evaluateClosingTime(1000 + durationMs, 1000)).toEqual({ status });
});
