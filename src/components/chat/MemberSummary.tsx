import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Profile } from '@lichthof/domain/accounts/users';
import { Avatar } from '@/components/members/Avatar';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/i18n/format';

export const MEMBER_ROW_HEIGHT = 68;

/** The content of a row in a list of people. `children` end the row. */
export function MemberSummary({ profile, children }: { profile: Profile; children?: ReactNode }): ReactNode {
  return (
    <Row gap={12} style={styles.row}>
      <Avatar profile={profile} size={48} />
      <Column fills>
        <Text variant="bodyStrong" numberOfLines={1}>
          {profile.displayName}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {joinDetails(profile.program, profile.institution.shortName)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: MEMBER_ROW_HEIGHT, paddingVertical: 8 } });
