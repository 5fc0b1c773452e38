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
  details: string;
  /** Badges and buttons at the end of the row. */
  children?: ReactNode;
}

/** Names a member and opens their profile. */
export function AuthorRow({ profile, details, children }: AuthorRowProps): ReactNode {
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
          <Text variant="label" numberOfLines={1}>
            {member.displayName}
          </Text>
          <Text variant="caption" color="textTertiary" numberOfLines={2}>
            {details}
          </Text>
        </Column>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  member: { ...getTargetStyle({ height: 36 }), flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12 },
});
