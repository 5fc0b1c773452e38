import { expect, it } from 'vitest';
import { parseTags, tagsSchema } from './tags';

it('splits typed tags at commas and hash signs', () => {
  expect(parseTags('#Analysis #klausur, Lineare  Algebra,')).toEqual(['analysis', 'klausur', 'lineare-algebra']);
});

it('keeps the sign of C#', () => {
  expect(tagsSchema.parse(parseTags('C#, #F# #abc#def'))).toEqual(['c#', 'f#', 'abc', 'def']);
});

it('merges tags that differ only in case', () => {
  expect(tagsSchema.parse(['Labor', '#labor'])).toEqual(['labor']);
});

it('names the limit for 11 tags', () => {
  const tags = Array.from({ length: 11 }, (_, index) => `tag${index}`);
  expect(tagsSchema.safeParse(tags).error?.issues[0]?.message).toBe('tooManyItems:10');
});
