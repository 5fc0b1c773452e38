import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Profile } from '@lichthof/domain/accounts/users';
import { SkeletonBar } from '@/components/status/Skeleton';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/i18n/format';
import { Avatar } from './Avatar';

const AVATAR_SIZE = 48;

interface MemberSummaryProps {
  /** Undefined while it loads, and null if it cannot be loaded. */
  profile: Profile | null | undefined;
  /** Ends the row. */
  children?: ReactNode;
}

/** The content of a row in a list of people. */
export function MemberSummary({ profile, children }: MemberSummaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={12} style={styles.row}>
      {profile ? (
        <Avatar profile={profile} size={AVATAR_SIZE} />
      ) : (
        <IconTile icon={UserRound} tone="neutral" size={AVATAR_SIZE} isRound />
      )}
      <Column fills>
        {profile === undefined ? (
          <SkeletonBar width="60%" />
        ) : (
          <Text variant="bodyStrong" numberOfLines={profile ? 1 : undefined}>
            {profile?.displayName ?? t('profile.unnamedMember')}
          </Text>
        )}
        {profile && (
          <Text variant="caption" color="textTertiary" numberOfLines={2}>
            {joinDetails(profile.program, profile.institution.shortName)}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 68, paddingVertical: 8 } });
