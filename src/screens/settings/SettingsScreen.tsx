import Constants from 'expo-constants';
import Ban from 'lucide-react-native/icons/ban';
import FileText from 'lucide-react-native/icons/file-text';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LEGAL_DOCUMENT_IDS } from '@lichthof/domain/legal/types';
import { AccountActions } from '@/components/accountData/AccountActions';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { TopBar } from '@/components/layout/TopBar';
import { ModerationSettingsRow } from '@/components/moderation/ModerationSettingsRow';
import { PushPermissionCard } from '@/components/notifications/PushPermissionCard';
import { PushToggles } from '@/components/notifications/PushToggles';
import { FindableByNameRow } from '@/components/search/FindableByNameRow';
import { AccountCard } from '@/components/settings/AccountCard';
import { LanguageRow, ThemeRow } from '@/components/settings/PreferenceRows';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { SectionHeader } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/screens/screenProps';
import { useBlockedUserIds } from '@/stores/blocks';

const LEGAL_ICONS = { imprint: Scale, privacy: ShieldCheck, terms: FileText };
const LEGAL_MAX_FONT_SCALE = 1.5;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const blockedCount = useBlockedUserIds().length;
  return (
    <Screen>
      <TopBar title={t('settings.title')} />
      <OfflineBanner />
      <ScreenScrollView>
        <AccountCard />
        <ModerationSettingsRow />
        <SectionHeader title={t('notifications.title')} />
        <PushPermissionCard />
        <PushToggles />
        <SectionHeader title={t('settings.appSection')} />
        <ListGroup>
          <ThemeRow />
          <LanguageRow />
          <FindableByNameRow />
          <ListRow
            icon={Ban}
            label={t('blocking.title')}
            value={blockedCount > 0 ? String(blockedCount) : undefined}
            onPress={() => navigation.navigate('BlockedMembers')}
          />
        </ListGroup>
        <SectionHeader title={t('settings.legalSection')} />
        <ListGroup>
          {LEGAL_DOCUMENT_IDS.map((documentId) => (
            <ListRow
              key={documentId}
              icon={LEGAL_ICONS[documentId]}
              label={t(`settings.legal.${documentId}`)}
              maxFontScale={LEGAL_MAX_FONT_SCALE}
              onPress={() => navigation.navigate('Legal', { documentId })}
            />
          ))}
        </ListGroup>
        <AccountActions />
        <Row gap={6} style={styles.footer}>
          <Logo size={12} color="textTertiary" />
          <Text variant="caption" color="textTertiary">
            {t('settings.footer', { version: Constants.expoConfig?.version })}
          </Text>
        </Row>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: 4, justifyContent: 'center' } });
