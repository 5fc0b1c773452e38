import { describe, expect, it } from 'vitest';
import { countCharacters, createLineSchema, createTextSchema, truncateText } from './text';

const schema = createTextSchema({ min: 20, max: 500 });
const getError = (text: string) => schema.safeParse(text).error?.issues[0]?.message;

describe('countCharacters', () => {
  it.each([
    ['an emoji', '😀'],
    ['a decomposed umlaut', 'u\u0308'],
    ['a letter between spaces', '  a\n'],
  ])('counts %s as one character', (_name, text) => {
    expect(countCharacters(text)).toBe(1);
  });
});

describe('createTextSchema', () => {
  it('names the minimum for 10 emoji', () => {
    expect(getError('😀'.repeat(10))).toBe('tooShort:20');
  });

  it('accepts 500 emoji', () => {
    expect(getError('😀'.repeat(500))).toBeUndefined();
  });

  it('names the maximum for 501 characters', () => {
    expect(getError('a'.repeat(501))).toBe('tooLong:500');
  });

  it('treats invisible characters as empty', () => {
    expect(getError('\u200B'.repeat(30))).toBe('required');
  });

  it('refuses a lone surrogate', () => {
    expect(getError(`${'a'.repeat(20)}\uD83D`)).toBe('invalidCharacter');
  });

  it('converts Windows line breaks', () => {
    expect(schema.parse('The first line\r\nThe second line')).toBe('The first line\nThe second line');
  });
});

it('collapses line breaks in a single-line text', () => {
  expect(createLineSchema({ min: 1, max: 10 }).parse(' a\n\n b ')).toBe('a b');
});

it('truncates between code points', () => {
  expect(truncateText('😀😀😀😀', 3)).toBe('😀😀…');
});
