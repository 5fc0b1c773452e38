import { LANGUAGE_TAGS, type Locale } from './locale';

/** Formats an amount as "20,50 €" or "€20.50". `isCompact` drops the decimals of a whole amount. */
export function formatCents(cents: number, locale: Locale, { isCompact = false } = {}): string {
  const digitCount = isCompact && cents % 100 === 0 ? 0 : 2;
  return (cents / 100).toLocaleString(LANGUAGE_TAGS[locale], {
    style: 'currency',
    currency: 'EUR',
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}
