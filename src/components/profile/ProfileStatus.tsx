import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { PendingStatus } from '@/components/status/LoadStatus';
import { Skeleton, SkeletonBar } from '@/components/status/Skeleton';
import { StatusMessage } from '@/components/status/StatusMessage';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { RADII } from '@/theme/theme';
import { AVATAR_OVERHANG } from './ProfileCard';

function ProfileSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap={12} style={styles.fields}>
        <SkeletonBar width="50%" height={20} />
        <SkeletonBar width="60%" />
        <SkeletonBar width="65%" height={24} />
      </Column>
      <SkeletonBar height={40} radius={RADII.inset} />
    </Skeleton>
  );
}

/** Replaces the card of a profile that is unknown (undefined) or gone (null). */
export function ProfileStatus({ profile }: { profile: null | undefined }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <Card style={styles.card}>
        {profile === null ? (
          <StatusMessage icon={UserRoundX} title={t('common.gone.title')} message={t('profile.goneMessage')} />
        ) : (
          <PendingStatus skeleton={<ProfileSkeleton />} />
        )}
      </Card>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: AVATAR_OVERHANG },
  fields: { paddingTop: 38, paddingBottom: 4, alignItems: 'center' },
});
