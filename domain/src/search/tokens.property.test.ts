import fc from 'fast-check';
import { expect, it } from 'vitest';
import { normalizeLine } from '@lichthof/domain/core/text';
import { assertProperty } from '@test/randomness';
import { createMatchPreview } from './highlights';
import { getDocumentTokens, getQueryTerms, matchesAllTerms } from './tokens';

const createTextArbitrary = (characters: string, minLength = 1) =>
  fc.string({ unit: fc.constantFrom(...Array.from(characters)), minLength, maxLength: 25 });

const anyWord = createTextArbitrary('aeouäöüßszrnéİıσςшй');
const anyWords = fc.array(anyWord, { minLength: 1, maxLength: 5 });
const anyText = fc.oneof(
  createTextArbitrary('acfxü12--–+#./ '),
  createTextArbitrary('a1王小ケー・민ก้ 𠮷'),
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: 'binary' }),
);

function isFoundByBody(body: string, query: string) {
  return matchesAllTerms(getDocumentTokens({ headings: [], bodies: [body] }), getQueryTerms(query));
}

it('finds a text by a copy of it', () => {
  assertProperty(
    fc.property(anyText, (text) => {
      fc.pre(getQueryTerms(text).length > 0);
      expect(isFoundByBody(text, text)).toBe(true);
    }),
  );
});

it('finds a text at every keystroke of its words, in any order', () => {
  assertProperty(
    fc.property(anyWords, fc.nat(), (words, index) => {
      const query = [...words].reverse().join(' ');
      expect(isFoundByBody(words.join(', '), query.slice(0, 1 + (index % query.length)))).toBe(true);
    }),
  );
});

it('finds a compound in a title by its last part', () => {
  assertProperty(
    fc.property(createTextArbitrary('aeubr', 2), createTextArbitrary('ürnsi', 3), (head, tail) => {
      expect(matchesAllTerms(getDocumentTokens({ headings: [head + tail], bodies: [] }), getQueryTerms(tail))).toBe(
        true,
      );
    }),
  );
});

it('does not find a text by a word with a letter that the text lacks', () => {
  assertProperty(
    fc.property(anyWords, (words) => {
      const tokens = getDocumentTokens({ headings: words, bodies: words });
      expect(matchesAllTerms(tokens, getQueryTerms(`${words[0]} q${words[0]}`))).toBe(false);
    }),
  );
});

it('gives every spelling of a word the same terms', () => {
  assertProperty(
    fc.property(anyWord, (word) => {
      const transcription = word
        .replaceAll('ä', 'ae')
        .replaceAll('ö', 'oe')
        .replaceAll('ü', 'ue')
        .replaceAll('ß', 'ss');
      for (const spelling of [word.toUpperCase(), word.normalize('NFD'), transcription, `„${word}“!`])
        expect(getQueryTerms(spelling)).toEqual(getQueryTerms(word));
    }),
  );
});

it('yields only tokens and terms that are valid Firestore field names', () => {
  assertProperty(
    fc.property(anyText, (text) => {
      const names = [...getDocumentTokens({ headings: [text], bodies: [] }), ...getQueryTerms(text)];
      expect(names.filter((name) => !/^[^\p{Cs}.~*/[\]`_]{1,20}$/u.test(name))).toEqual([]);
    }),
  );
});

it('highlights a title without changing its text', () => {
  assertProperty(
    fc.property(anyText, anyText, (start, end) => {
      const { title } = createMatchPreview({ headings: [start + end], bodies: [] }, getQueryTerms(end));
      expect(title.map(({ text }) => text).join('')).toBe(normalizeLine(start + end));
    }),
  );
});

it('highlights whole code points only', () => {
  assertProperty(
    fc.property(anyText, anyText, (start, end) => {
      const { title } = createMatchPreview({ headings: [start + end], bodies: [] }, getQueryTerms(end));
      expect(title.filter(({ text }) => /\p{Cs}/u.test(text))).toEqual([]);
    }),
  );
});
