import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Profile } from '@lichthof/domain/accounts/users';
import { Avatar } from '@/components/members/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/i18n/format';
import { useAccount } from '@/queries/accounts/session';
import { createStyles, RADII } from '@/theme/theme';
import { MemberActions, OwnProfileActions } from './ProfileActions';

const AVATAR_SIZE = 84;
const AVATAR_RING_WIDTH = 4;
export const AVATAR_OVERHANG = AVATAR_SIZE / 2 + AVATAR_RING_WIDTH;

export function ProfileCard({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOwn = profile.id === useAccount().id;
  const { displayName, program, semester, institution } = profile;
  return (
    <Card style={styles.card}>
      <Column gap={2} style={styles.fields}>
        <View style={styles.avatarRing}>
          <Avatar profile={profile} size={AVATAR_SIZE} />
        </View>
        <Text variant="title2" role="heading" isCentered>
          {displayName}
        </Text>
        <Text variant="bodySmall" color="textSecondary" isCentered>
          {joinDetails(program, semester !== null && t('accounts.profile.semesterValue', { semester }))}
        </Text>
        <Badge icon={BadgeCheck} label={institution.name} style={styles.institution} />
      </Column>
      {isOwn ? <OwnProfileActions /> : <MemberActions member={profile} />}
    </Card>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: { marginTop: AVATAR_OVERHANG, paddingTop: 0, gap: 16, boxShadow: shadows.raised },
  fields: { marginTop: -AVATAR_OVERHANG },
  avatarRing: {
    alignSelf: 'center',
    marginBottom: 4,
    padding: AVATAR_RING_WIDTH,
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
  },
  institution: { alignSelf: 'center', marginTop: 8, paddingVertical: 3, borderRadius: RADII.inset },
}));
