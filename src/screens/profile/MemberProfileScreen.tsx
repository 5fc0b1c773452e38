import Ban from 'lucide-react-native/icons/ban';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getFirstName, type Profile } from '@lichthof/domain/accounts/users';
import { HeaderGradient } from '@/components/layout/HeaderGradient';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ReportButton } from '@/components/moderation/ReportButton';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { PROFILE_TABS, type ProfileTabName } from '@/components/profile/profileTabs';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { StatusMessage } from '@/components/status/StatusMessage';
import { IconButton, IconButtonToneContext } from '@/components/ui/IconButton';
import { Column } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAccount } from '@/queries/accounts/session';
import { useProfile } from '@/queries/profile/profiles';
import type { ScreenProps } from '@/screens/screenProps';
import { useIsBlocked } from '@/stores/blocks';

const GRADIENT_HEIGHT = 184;
const TAB_NAMES = Object.keys(PROFILE_TABS) as ProfileTabName[];

function ProfileContent({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<ProfileTabName>('posts');
  const isBlocked = useIsBlocked(profile.id);
  const Tab = PROFILE_TABS[tabName];

  if (isBlocked) {
    return (
      <ScreenScrollView>
        <ProfileCard profile={profile} />
        <StatusMessage
          icon={Ban}
          title={t('profile.blocked.title', { name: getFirstName(profile.displayName) })}
          message={t('profile.blocked.message')}
        />
      </ScreenScrollView>
    );
  }
  const header = (
    <Column gap={12} style={styles.header}>
      <ProfileCard profile={profile} />
      <SegmentedControl
        segments={TAB_NAMES.map((name) => ({ value: name, label: t(`profile.${name}.tab`) }))}
        value={tabName}
        onChange={setTabName}
      />
    </Column>
  );
  return <Tab profile={profile} header={header} />;
}

export function MemberProfileScreen({ route, navigation }: ScreenProps<'MemberProfile'>): ReactNode {
  const { userId } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOwn = userId === useAccount().id;
  const profile = useProfile(userId);
  return (
    <Screen hasHeaderGradient>
      <HeaderGradient style={{ height: insets.top + GRADIENT_HEIGHT }} />
      <View style={{ paddingTop: insets.top }}>
        <IconButtonToneContext value="header">
          <TopBar
            trailing={
              isOwn ? (
                <IconButton
                  icon={Settings}
                  label={t('settings.title')}
                  onPress={() => navigation.navigate('Settings')}
                />
              ) : (
                profile && <ReportButton target={{ type: 'user', item: profile }} />
              )
            }
          >
            <View />
          </TopBar>
        </IconButtonToneContext>
      </View>
      <OfflineBanner />
      {profile ? <ProfileContent profile={profile} /> : <DocumentStatus document={profile} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 4, paddingBottom: 12 } });
