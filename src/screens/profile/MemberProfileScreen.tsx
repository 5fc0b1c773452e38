import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderGradient } from '@/components/layout/HeaderGradient';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ReportButton } from '@/components/moderation/ReportButton';
import { ProfileContent } from '@/components/profile/ProfileContent';
import { ProfileStatus } from '@/components/profile/ProfileStatus';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { IconButton, IconButtonToneContext } from '@/components/ui/IconButton';
import { useAccount } from '@/queries/accounts/session';
import { useProfile } from '@/queries/profile/profiles';
import type { ScreenProps } from '@/screens/screenProps';

const GRADIENT_HEIGHT = 184;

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
      {profile ? <ProfileContent profile={profile} /> : <ProfileStatus profile={profile} />}
    </Screen>
  );
}
