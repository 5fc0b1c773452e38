import type { Locale } from '@lichthof/domain/core/locale';
import { createPersistedStore } from './createPersistedStore';

export type ThemePreference = 'system' | 'light' | 'dark';
export type LanguagePreference = 'system' | Locale;

interface PreferencesState {
  theme: ThemePreference;
  language: LanguagePreference;
}

export const usePreferencesStore = createPersistedStore<PreferencesState>('preferences', {
  theme: 'system',
  language: 'system',
});
