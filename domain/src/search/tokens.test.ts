import { describe, expect, it } from 'vitest';
import { getDocumentTokens, getQueryTerms, matchesAllTerms, TOKEN_MAX_COUNT } from './tokens';

function isFoundByTitle(title: string, query: string): boolean {
  return matchesAllTerms(getDocumentTokens({ headings: [title], bodies: [] }), getQueryTerms(query));
}

function isFoundByBody(body: string, query: string): boolean {
  return matchesAllTerms(getDocumentTokens({ headings: [], bodies: [body] }), getQueryTerms(query));
}

/** Returns `length` characters from a range of code points, with few repeated sequences. */
function createVariedText(length: number, firstCodePoint: number, alphabetSize: number): string {
  let state = 1;
  return Array.from({ length }, () => {
    state = (state * 48_271) % 2_147_483_647;
    return String.fromCodePoint(firstCodePoint + (state % alphabetSize));
  }).join('');
}

describe('a title', () => {
  it.each(['kühlschrank', 'kuehlschrank', 'KUHLSCHRANK', 'ku\u0308hlschrank', 'schrank', 'kühl', 'schr'])(
    'Kühlschrank is found by %j',
    (query) => {
      expect(isFoundByTitle('Kühlschrank', query)).toBe(true);
    },
  );

  it.each([
    ['Straßenkarte', 'strassenkarte'],
    ['Grosse Tasse', 'große'],
    ['Café Crème', 'cafe creme'],
    ['Elif Yılmaz', 'yilmaz'],
    ['Łukasz Sørensen', 'lukasz sorensen'],
    ['Bauelement', 'element'],
    ['Damenfahrrad', 'rad'],
    ['E-Bike', 'ebike'],
    ['E-Bike', 'bike'],
    ['RTX 3060-12GB', 'rtx 3060-12gb'],
    ['Kühl\u00ADschrank', 'kühlschrank'],
    ['Analysis 1 von Forster', 'forster, ANALYSIS!'],
    ['C++ für Einsteiger', 'c++'],
    ['Donaudampfschifffahrtsgesellschaft', 'donaudampfschifffahrtsgesellschaft'],
    ['Олена Шевченко', 'шевч'],
    ['Οδυσσέας', 'ΟΔΥΣΣΕΑΣ'],
    ['مُحَمَّد علي', 'محمد'],
    ['प्रिया शर्मा', 'शर्मा'],
    ['王小明', '小明'],
    ['王小明', '王'],
    ['김민준', '민준'],
    ['iPad用ケース', 'ケース ipad'],
  ])('%j is found by %j', (title, query) => {
    expect(isFoundByTitle(title, query)).toBe(true);
  });

  it.each([
    ['Analysis 1 von Forster', 'analysis königsberger'],
    ['Analysis 1', 'analysis 2'],
    ['Geradeaus', 'rad'],
    ['Chemie', 'c++'],
    ['王小明', '明小'],
    ['Kühlschrank', '?!'],
  ])('%j is not found by %j', (title, query) => {
    expect(isFoundByTitle(title, query)).toBe(false);
  });
});

describe('a body', () => {
  it('is found by the start of a word', () => {
    expect(isFoundByBody('Mit kleinem Gefrierfach.', 'gefrier')).toBe(true);
  });

  it('is not found by the last part of a compound', () => {
    expect(isFoundByBody('Mit kleinem Gefrierfach.', 'fach')).toBe(false);
  });

  it.each([
    ['ISBN 978-3-658-11544-9', '9783658115449'],
    ['ISBN 9783658115449', '978-3-658-11544-9'],
    ['ISBN 978-3-658-11544-9', '978-3658115449'],
    ['ISBN 3-528-67224-X', '352867224x'],
    ['352867224X', '3-528-67224-X'],
  ])('%j is found by %j', (body, query) => {
    expect(isFoundByBody(body, query)).toBe(true);
  });
});

describe('getQueryTerms', () => {
  it.each(['', '   ', '?!… –', '📚🎓', '❤️', '・'])('returns no term for %j', (query) => {
    expect(getQueryTerms(query)).toEqual([]);
  });

  it('ignores spelling, repetition and word order', () => {
    expect(getQueryTerms('Bücher Physik bücher')).toEqual(getQueryTerms('physik BUECHER'));
  });
});

describe('getDocumentTokens', () => {
  it('returns only valid Firestore field names', () => {
    const tokens = getDocumentTokens({ headings: ['__name__ a.b `c` [d] e/f ~g* ½ ŀ ㏂'], bodies: [] });

    expect(tokens.filter((token) => !/^[\p{L}\p{N}]+$/u.test(token))).toEqual([]);
  });

  it.each([
    ['Latin', createVariedText(5000, 0x61, 26).replace(/(.{19})./g, '$1 ')],
    ['Chinese', createVariedText(5000, 0x4e00, 20_000)],
  ])('drops no token of the longest headings and %s body', (_script, body) => {
    const headings = [createVariedText(120, 0x430, 32), ...(createVariedText(300, 0x3b1, 24).match(/.{30}/g) ?? [])];

    expect(getDocumentTokens({ headings, bodies: [body] }).length).toBeLessThan(TOKEN_MAX_COUNT);
  });
});
