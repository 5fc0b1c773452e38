import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LOCALES } from '@lichthof/domain/core/locale';
import { formatCents } from '@lichthof/domain/core/money';
import { assertProperty } from '@test/randomness';
import { AMOUNT_MAX_CENTS, amountTextSchema, parseAmountCents } from './amounts';

const anyCents = fc.integer({ min: 0, max: AMOUNT_MAX_CENTS });
const anyKeypadText = fc.string({ unit: fc.constantFrom(...'00129.,'.split('')), maxLength: 9 });

/** Reads `text` in one notation with floating-point arithmetic. Returns NaN if it is not in that notation. */
function readCents(text: string, groupSeparator: string, decimalSeparator: string) {
  const [euros = '', decimals = '', ...surplus] = text.split(decimalSeparator);
  const [, ...laterGroups] = euros.split(groupSeparator);
  if (surplus.length > 0 || decimals.length > 2 || laterGroups.some((group) => group.length !== 3)) return NaN;
  return Math.round(100 * Number(`${euros.replaceAll(groupSeparator, '')}.${decimals}`));
}

it('reads every amount as the app displays it', () => {
  assertProperty(
    fc.property(anyCents, fc.constantFrom(...LOCALES), (cents, locale) => {
      expect(parseAmountCents(formatCents(cents, locale))).toBe(cents);
    }),
  );
});

it('reads every amount as the keyboards and regions of students write it', () => {
  const anyLanguageTag = fc.constantFrom('de-DE', 'de-AT', 'en-US', 'fr-FR', 'pl-PL', 'tr-TR', 'ar-EG', 'fa-IR');
  assertProperty(
    fc.property(anyCents, anyLanguageTag, fc.boolean(), (cents, languageTag, useGrouping) => {
      const text = (cents / 100).toLocaleString(languageTag, { minimumFractionDigits: 2, useGrouping });
      expect(parseAmountCents(text)).toBe(cents);
    }),
  );
});

it('accepts a text only if its German and English readings do not contradict each other', () => {
  assertProperty(
    fc.property(anyKeypadText, (text) => {
      const cents = parseAmountCents(text);
      fc.pre(cents !== null);
      const readings = [readCents(text, '.', ','), readCents(text, ',', '.')].filter((value) => !Number.isNaN(value));
      expect(new Set(readings)).toEqual(new Set([cents]));
    }),
  );
});

it('answers any text with whole cents or a cause', () => {
  assertProperty(
    fc.property(fc.oneof(anyKeypadText, fc.string({ unit: 'binary' })), (text) => {
      const { data, error } = amountTextSchema.safeParse(text);
      expect(error?.issues[0]?.message ?? String(data)).toMatch(/^(amount[A-Z]\w+|\d+)$/);
    }),
  );
});
