import type { ReactNode } from 'react';
import type { Profile } from '@lichthof/domain/accounts/users';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Avatar } from './Avatar';

interface AuthorRowProps {
  profile: Profile;
  details: string;
  /** Badges and buttons at the end of the row. */
  children?: ReactNode;
}

export function AuthorRow({ profile, details, children }: AuthorRowProps): ReactNode {
  return (
    <Row>
      <Row fills gap={12}>
        <Avatar profile={profile} />
        <Column fills>
          <Text variant="label" numberOfLines={1}>
            {profile.displayName}
          </Text>
          <Text variant="caption" color="textTertiary" numberOfLines={2}>
            {details}
          </Text>
        </Column>
      </Row>
      {children}
    </Row>
  );
}
