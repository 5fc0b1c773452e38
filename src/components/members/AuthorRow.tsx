import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Profile } from '@lichthof/domain/accounts/users';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTargetStyle } from '@/components/ui/touchTarget';
import { useAccount } from '@/queries/accounts/session';
import { Avatar } from './Avatar';

interface AuthorRowProps {
  profile: Profile;
  /** Follows the study program. It wraps instead of being truncated, so a long program cannot displace it. */
  details?: string;
  /** Ends the name's line, and moves above a name that needs the space. */
  badge?: ReactNode;
  /** Buttons at the end of the row. */
  children?: ReactNode;
}

/** Names a member with their study program and opens their profile. */
export function AuthorRow({ profile, details, badge, children }: AuthorRowProps): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  // A loaded list keeps its embedded copy until a refresh, but an edit of the own profile must show at once.
  const member = profile.id === account.id ? account : profile;
  return (
    <Row>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('MemberProfile', { userId: member.id })}
        style={styles.member}
      >
        <Avatar profile={member} />
        <Column fills>
          <Row gap={2} style={styles.nameLine}>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {member.displayName}
            </Text>
            {badge}
          </Row>
          <Row wraps gap={0}>
            <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.program}>
              {details ? `${member.program} ·` : member.program}
            </Text>
            {details ? (
              <Text variant="caption" color="textTertiary">
                {details}
              </Text>
            ) : null}
          </Row>
        </Column>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  member: { ...getTargetStyle({ height: 36 }), flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
  nameLine: { flexWrap: 'wrap-reverse', justifyContent: 'space-between' },
  name: { paddingRight: 6 },
  program: { paddingRight: 3 },
});
