import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupConversation } from '@lichthof/domain/chat/conversations';
import { ProfileLinkRow } from '@/components/profile/ProfileLinkRow';
import type { RowPosition } from '@/components/ui/CardRow';
import { IconButton } from '@/components/ui/IconButton';
import { useAccount } from '@/queries/accounts/session';
import { useUpdateGroup } from '@/queries/chat/groups';
import { showConfirmation } from '@/stores/overlays';

interface GroupMemberRowProps extends RowPosition {
  group: GroupConversation;
  userId: string;
}

export function GroupMemberRow({ group, userId, ...position }: GroupMemberRowProps): ReactNode {
  const { t } = useTranslation();
  const accountId = useAccount().id;
  const { mutate: updateGroup } = useUpdateGroup();
  const canRemove = accountId === group.adminId && userId !== accountId;

  function confirmRemoval(name: string): void {
    showConfirmation({
      title: t('chat.group.removeTitle', { name }),
      message: t('chat.group.removeMessage'),
      confirmLabel: t('chat.group.remove'),
      isDestructive: true,
      onConfirm: () => updateGroup({ conversationId: group.id, removedMemberId: userId }),
    });
  }

  return (
    <ProfileLinkRow
      {...position}
      userId={userId}
      badgeLabel={userId === group.adminId ? t('chat.group.admin') : undefined}
      renderAction={(name) =>
        canRemove && (
          <IconButton
            icon={UserMinus}
            label={t('common.remove', { label: name })}
            tone="plain"
            onPress={() => confirmRemoval(name)}
          />
        )
      }
    />
  );
}
