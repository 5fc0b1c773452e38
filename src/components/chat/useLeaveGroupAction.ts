import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import type { GroupConversation } from '@lichthof/domain/chat/conversations';
import { useAccount } from '@/queries/accounts/session';
import { useLeaveGroup } from '@/queries/chat/groups';
import { showConfirmation, type MenuAction } from '@/stores/overlays';

/** Returns the action that leaves `group` after a confirmation and returns to the chat list. */
export function useLeaveGroupAction(group: GroupConversation): Required<Omit<MenuAction, 'isSelected'>> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSuccessor = group.adminId === useAccount().id && group.memberIds.length > 1;
  const leaveGroup = useLeaveGroup(group.id, () => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true }));
  return {
    label: t('chat.group.leave'),
    icon: LogOut,
    isDestructive: true,
    onPress: () =>
      showConfirmation({
        title: t('chat.group.leaveTitle'),
        message: t(hasSuccessor ? 'chat.group.leaveAdminMessage' : 'chat.group.leaveMessage'),
        confirmLabel: t('chat.group.leave'),
        isDestructive: true,
        onConfirm: () => leaveGroup.mutate(),
      }),
  };
}
