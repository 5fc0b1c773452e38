import fc from 'fast-check';
import { expect, it } from 'vitest';
import { assertProperty } from '@test/randomness';
import { parseTags, tagsSchema } from './tags';
import { createLineSchema, createTextSchema } from './text';

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...Array.from('aCİJ#, \n\r\t\0\u0308\u030C\u202E\u200B\uFEFF😀')) }),
);

// A form submits the output of a schema, and the server applies the same schema again.
it.each([
  ['text', createTextSchema({ min: 1, max: 8 })],
  ['line', createLineSchema({ min: 1, max: 8 })],
])('accepts its own %s output unchanged', (_name, schema) => {
  assertProperty(
    fc.property(anyText, (text) => {
      const { data } = schema.safeParse(text);
      fc.pre(data !== undefined);
      expect(schema.parse(data)).toBe(data);
    }),
  );
});

it('stores each typed tag as the form shows it', () => {
  assertProperty(
    fc.property(anyText, (text) => {
      const tags = [...new Set(parseTags(text))];
      expect(tagsSchema.parse(tags)).toEqual(tags);
    }),
  );
});
