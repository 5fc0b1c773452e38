// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { useLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { useLayoutEffect } from 'react';
import { initReactI18next } from 'react-i18next';
import { resolveLocale, type Locale } from '@lichthof/domain/core/locale';
import { usePreferencesStore } from '@/stores/preferences';
import { getTranslations, type Translations } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: { de: { translation: getTranslations('de') }, en: { translation: getTranslations('en') } },
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

export function getLocale(): Locale {
  return resolveLocale(i18n.language);
}

/** Applies the chosen language, or the device's if none is chosen. */
export function useLanguageSync(): void {
  const preference = usePreferencesStore((state) => state.language);
  const [deviceLocale] = useLocales();
  const locale = resolveLocale(preference === 'system' ? deviceLocale.languageCode : preference);
  useLayoutEffect(() => void i18n.changeLanguage(locale), [locale]);
}
