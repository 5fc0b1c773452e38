import courtyardImage from '@assets/welcome-courtyard.svg';
import { Image } from 'expo-image';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderGradient } from '@/components/layout/HeaderGradient';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTargetStyle } from '@/components/ui/touchTarget';
import { useIsShortScreen } from '@/components/ui/useIsShortScreen';
import { getLocale } from '@/i18n/i18n';
import { usePreferencesStore } from '@/stores/preferences';
import { createStyles, RADII } from '@/theme/theme';

function switchLanguage(): void {
  usePreferencesStore.setState({ language: getLocale() === 'de' ? 'en' : 'de' });
}

export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.hero, { paddingTop: useSafeAreaInsets().top + 12 }]}>
      <HeaderGradient style={isShortScreen && styles.extendedGradient} />
      <Column style={styles.text}>
        <Row style={styles.brandRow}>
          <Logo />
          <Text variant="title2" color="onHeader" maxFontSizeMultiplier={1.4} style={styles.brand}>
            Lichthof
          </Text>
          <Touchable onPress={switchLanguage} style={getTargetStyle({ height: 32 })}>
            <View style={styles.languageButton}>
              <Icon icon={Languages} size={16} color="onHeader" />
              <Text variant="captionStrong" color="onHeader">
                {t('accounts.welcome.otherLanguage')}
              </Text>
            </View>
          </Touchable>
        </Row>
        <Text variant="display" color="onHeader" role="heading" maxFontSizeMultiplier={1.2}>
          {t('accounts.welcome.headline')}
        </Text>
        <Text variant="display" color="accent" maxFontSizeMultiplier={1.2}>
          {t('accounts.welcome.headlineAccent')}
        </Text>
        <Text color="onHeaderMuted" style={styles.tagline}>
          {t('accounts.welcome.tagline')}
        </Text>
      </Column>
      {isShortScreen ? <View style={styles.formOverlap} /> : <Image source={courtyardImage} style={styles.artwork} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: { flexGrow: 1, justifyContent: 'space-between', gap: 16 },
  text: { paddingHorizontal: 24 },
  brandRow: { marginBottom: 16 },
  brand: { flex: 1 },
  languageButton: {
    minHeight: 32,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: RADII.round,
    borderColor: colors.headerControlOutline,
    backgroundColor: colors.headerControl,
  },
  tagline: { marginTop: 8 },
  // Moves the bright end of the gradient from behind the tagline to behind the form.
  extendedGradient: { bottom: -140 },
  formOverlap: { height: RADII.sheet },
  artwork: { width: '100%', aspectRatio: 390 / 230 },
}));
