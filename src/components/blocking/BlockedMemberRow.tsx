import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AuthorRow } from '@/components/members/AuthorRow';
import { SkeletonBar } from '@/components/status/Skeleton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/i18n/format';
import { useProfile } from '@/queries/profile/profiles';
import { useBlockAction } from './useBlockAction';

export function BlockedMemberRow({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile(memberId);
  const displayName = profile?.displayName ?? t('blocking.unknownMember');
  const { label, onPress } = useBlockAction({ id: memberId, displayName });
  const unblockButton = <Button isSmall tone="tonal" label={label} onPress={onPress} />;
  return (
    <Card style={styles.card}>
      {profile ? (
        <AuthorRow profile={profile} details={joinDetails(profile.program, profile.institution.shortName)}>
          {unblockButton}
        </AuthorRow>
      ) : (
        <Row gap={12}>
          <SkeletonBar width={36} height={36} />
          <Column fills>
            {profile === null ? <Text variant="label">{displayName}</Text> : <SkeletonBar width="60%" />}
          </Column>
          {unblockButton}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: 12, paddingVertical: 12 } });
