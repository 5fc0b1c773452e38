import { z } from 'zod/v3';

export const LOCALES = ['de', 'en'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

/** BCP 47 tags for `Intl`. British English has the 24-hour clock and day-month order used in Germany. */
export const LANGUAGE_TAGS: Record<Locale, string> = { de: 'de-DE', en: 'en-GB' };

/** Returns German for a German language code and English for every other value. */
export function resolveLocale(languageCode: unknown): Locale {
  return languageCode === 'de' ? 'de' : 'en';
}
