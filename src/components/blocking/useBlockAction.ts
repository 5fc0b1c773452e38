import Ban from 'lucide-react-native/icons/ban';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import type { Profile } from '@lichthof/domain/accounts/users';
import { useSetBlocked } from '@/queries/blocking/blocks';
import { useIsBlocked } from '@/stores/blocks';
import { showConfirmation, type MenuAction } from '@/stores/overlays';
import { showToast } from '@/stores/toast';

/** Returns the action that blocks `member` after a confirmation, or the one that unblocks them. */
export function useBlockAction(member: Pick<Profile, 'id' | 'displayName'>): MenuAction {
  const { t } = useTranslation();
  const { mutate } = useSetBlocked();
  const isBlocked = useIsBlocked(member.id);
  const name = member.displayName;

  function toggleBlock(): void {
    const message = t(isBlocked ? 'blocking.unblocked' : 'blocking.blocked', { name });
    mutate({ memberId: member.id, isBlocked: !isBlocked }, { onSuccess: () => showToast(message) });
  }

  if (isBlocked) return { label: t('blocking.unblock'), icon: UserCheck, onPress: toggleBlock };
  return {
    label: t('blocking.block'),
    icon: Ban,
    isDestructive: true,
    onPress: () =>
      showConfirmation({
        title: t('blocking.confirmation.title', { name }),
        message: t('blocking.confirmation.message'),
        confirmLabel: t('blocking.block'),
        isDestructive: true,
        onConfirm: toggleBlock,
      }),
  };
}
