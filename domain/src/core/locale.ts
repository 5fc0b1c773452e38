import { z } from 'zod/v3';

export const LOCALES = ['de', 'en'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

/** Returns German for a German language code and English for every other value. */
export function resolveLocale(languageCode: unknown): Locale {
  return languageCode === 'de' ? 'de' : 'en';
}
