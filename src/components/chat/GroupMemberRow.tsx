import { useNavigation } from '@react-navigation/native';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GroupConversation } from '@lichthof/domain/chat/conversations';
import { SkeletonBar } from '@/components/status/Skeleton';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/queries/accounts/session';
import { useUpdateGroup } from '@/queries/chat/groups';
import { useProfile } from '@/queries/profile/profiles';
import { showConfirmation } from '@/stores/overlays';
import { MEMBER_ROW_HEIGHT, MemberSummary } from './MemberSummary';

export function GroupMemberRow({ group, userId }: { group: GroupConversation; userId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accountId = useAccount().id;
  const profile = useProfile(userId);
  const { mutate: updateGroup } = useUpdateGroup();
  const name = profile?.displayName ?? t('chat.group.unknownMember');

  function confirmRemoval(): void {
    showConfirmation({
      title: t('chat.group.removeTitle', { name }),
      message: t('chat.group.removeMessage'),
      confirmLabel: t('chat.group.remove'),
      isDestructive: true,
      onConfirm: () => updateGroup({ conversationId: group.id, removedMemberId: userId }),
    });
  }

  return (
    <Row>
      <Touchable
        aria-label={name}
        onPress={() => navigation.navigate('MemberProfile', { userId })}
        style={styles.member}
      >
        {profile ? (
          <MemberSummary profile={profile}>
            {userId === group.adminId && <Badge label={t('chat.group.admin')} />}
          </MemberSummary>
        ) : (
          <Row gap={12} style={styles.placeholder}>
            <SkeletonBar width={48} height={48} />
            <SkeletonBar width="45%" />
          </Row>
        )}
      </Touchable>
      {accountId === group.adminId && userId !== accountId && (
        <IconButton
          icon={UserMinus}
          label={t('common.remove', { label: name })}
          tone="plain"
          onPress={confirmRemoval}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ member: { flex: 1 }, placeholder: { minHeight: MEMBER_ROW_HEIGHT } });
