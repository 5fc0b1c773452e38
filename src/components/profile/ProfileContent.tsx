import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFirstName, type Profile } from '@lichthof/domain/accounts/users';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StatusMessage } from '@/components/status/StatusMessage';
import { Column } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useContentCounts } from '@/queries/profile/contentCounts';
import { useIsBlocked } from '@/stores/blocks';
import { ProfileCard } from './ProfileCard';
import { PROFILE_TABS, type ProfileTabName } from './profileTabs';

const TAB_NAMES = Object.keys(PROFILE_TABS) as ProfileTabName[];

function TabbedProfile({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<ProfileTabName>('posts');
  const counts = useContentCounts(profile.id);
  const Tab = PROFILE_TABS[tabName];
  const header = (
    <Column gap={12} style={styles.header}>
      <ProfileCard profile={profile} />
      <SegmentedControl
        segments={TAB_NAMES.map((name) => ({
          value: name,
          label: t(`profile.${name}.tab`),
          itemCount: counts?.[name],
        }))}
        value={tabName}
        onChange={setTabName}
      />
    </Column>
  );
  return <Tab profile={profile} header={header} />;
}

function BlockedProfile({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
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

export function ProfileContent({ profile }: { profile: Profile }): ReactNode {
  return useIsBlocked(profile.id) ? <BlockedProfile profile={profile} /> : <TabbedProfile profile={profile} />;
}

const styles = StyleSheet.create({ header: { paddingTop: 4, paddingBottom: 12 } });
