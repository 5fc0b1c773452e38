import { expect, it } from 'vitest';
import { emailSchema } from './email';

it('trims, lower-cases and drops the tag', () => {
  expect(emailSchema.parse(' A.B+2@TUM.DE ')).toBe('a.b@tum.de');
});

it('accepts the typographic apostrophe that iOS inserts', () => {
  expect(emailSchema.parse('o’neil@tum.de')).toBe("o'neil@tum.de");
});

it.each([
  'a@tum.de, b@tum.de',
  'a@tum.de b@tum.de',
  'a\n@tum.de',
  'a+x@example.com,b@tum.de',
  '+x@tum.de',
  'a@tum',
  'Lena <a@tum.de>',
])('refuses %j', (email) => {
  expect(emailSchema.safeParse(email).error?.issues[0]?.message).toBe('invalidEmail');
});
