import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LOCALES } from '@lichthof/domain/core/locale';
import { ListRow } from '@/components/ui/ListRow';
import { showChoiceMenu } from '@/stores/overlays';
import { usePreferencesStore } from '@/stores/preferences';

export function ThemeRow(): ReactNode {
  const { t } = useTranslation();
  const theme = usePreferencesStore((state) => state.theme);
  const openMenu = (): void =>
    showChoiceMenu({
      title: t('settings.theme'),
      values: ['system', 'light', 'dark'],
      selectedValue: theme,
      getLabel: (value) => t(`settings.themes.${value}`),
      onSelect: (value) => void usePreferencesStore.setState({ theme: value }),
    });
  return (
    <ListRow icon={SunMoon} label={t('settings.theme')} value={t(`settings.themes.${theme}`)} onPress={openMenu} />
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const language = usePreferencesStore((state) => state.language);
  const openMenu = (): void =>
    showChoiceMenu({
      title: t('settings.language'),
      values: ['system', ...LOCALES],
      selectedValue: language,
      getLabel: (value) => t(`settings.languages.${value}`),
      onSelect: (value) => void usePreferencesStore.setState({ language: value }),
    });
  return (
    <ListRow
      icon={Languages}
      label={t('settings.language')}
      value={t(`settings.languages.${language}`)}
      onPress={openMenu}
    />
  );
}
