import fc from 'fast-check';
import { expect, it } from 'vitest';
import { assertProperty } from '@test/randomness';
import { getCanonicalResult } from './results';

// JavaScript objects list integer keys first and in numeric order, unlike RFC 8785.
const anyOptionId = fc.oneof(
  fc.constantFrom('1', '2', '10', 'toJSON', 'constructor'),
  fc.stringMatching(/^[aB9][aB9_-]{0,3}$/),
);
const anyText = fc.string({
  unit: fc.oneof(fc.constantFrom('"', '\\', '\n', '\u2028'), fc.string({ unit: 'binary', maxLength: 1 })),
});

const anyResult = fc
  .record({
    id: fc.uuid(),
    question: anyText,
    rows: fc.uniqueArray(fc.record({ id: anyOptionId, label: anyText, count: fc.nat() }), {
      selector: ({ id }) => id,
      minLength: 2,
      maxLength: 10,
    }),
    totalVotes: fc.nat(),
    closesAtMs: fc.integer({ min: 0, max: Date.UTC(2100, 0) }),
  })
  .map(({ rows, ...fields }) => ({
    ...fields,
    options: rows.map(({ id, label }) => ({ label, id })),
    counts: Object.fromEntries(rows.map(({ id, count }) => [id, count])),
  }));

it('equals the text that a verifier assembles by hand from RFC 8785', () => {
  const quote = JSON.stringify;
  assertProperty(
    fc.property(anyResult, (result) => {
      const counts = Object.keys(result.counts)
        .sort()
        .map((id) => `"${id}":${result.counts[id]}`);
      const options = result.options.map(({ id, label }) => `{"id":"${id}","label":${quote(label)}}`);
      expect(getCanonicalResult(result)).toBe(
        `{"closesAt":"${new Date(result.closesAtMs).toISOString()}","counts":{${counts.join()}},"options":[${options.join()}],` +
          `"pollId":"${result.id}","question":${quote(result.question)},"totalVotes":${result.totalVotes}}`,
      );
    }),
  );
});

it('depends neither on the order of the counts nor on other fields of the poll', () => {
  assertProperty(
    fc.property(anyResult, (result) => {
      const poll = { ...result, counts: Object.fromEntries(Object.entries(result.counts).reverse()), pdfKey: 'key' };
      expect(getCanonicalResult(poll)).toBe(getCanonicalResult(result));
    }),
  );
});

it('changes when any one field changes', () => {
  const anyField = fc.constantFrom('id', 'question', 'options', 'counts', 'totalVotes', 'closesAtMs');
  assertProperty(
    fc.property(anyResult, anyResult, anyField, (result, other, field) => {
      fc.pre(JSON.stringify(result[field]) !== JSON.stringify(other[field]));
      expect(getCanonicalResult({ ...result, [field]: other[field] })).not.toBe(getCanonicalResult(result));
    }),
  );
});
