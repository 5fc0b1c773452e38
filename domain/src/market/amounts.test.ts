import { expect, it } from 'vitest';
import { amountCentsSchema, amountTextSchema, positiveCentsSchema } from './amounts';

const schema = amountTextSchema.pipe(amountCentsSchema);

it.each([
  ['20,50', 2050],
  ['20.50', 2050],
  ['20,5', 2050],
  [' 20,50 € ', 2050],
  ['€20.50', 2050],
  ['EUR 20', 2000],
  ['２０．５０', 2050],
  ['19.99', 1999],
  ['1.234,56', 123_456],
  ['1,234.56', 123_456],
  ['1.234,-', 123_400],
  ['20,-', 2000],
  ['20,', 2000],
  [',5', 50],
  ['0', 0],
  ['10000', 1_000_000],
])('parses "%s" as %i cents', (text, expectedCents) => {
  expect(schema.parse(text)).toBe(expectedCents);
});

it.each([
  ['1.234', 'amountAmbiguous'],
  ['1e3', 'amountNotNumeric'],
  ['1,2,3', 'amountNotNumeric'],
  ['20 50', 'amountNotNumeric'],
  ['-5', 'amountNegative'],
  ['20,505', 'amountTooPrecise'],
  [' € ', 'amountRequired'],
  ['10000,01', 'amountTooHigh:10000'],
])('refuses "%s" with %s', (text, expectedMessage) => {
  expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
});

it.each([0, -1, 20.5, 1_000_001])('refuses %d as positive cents', (amountCents) => {
  expect(positiveCentsSchema.safeParse(amountCents).success).toBe(false);
});
