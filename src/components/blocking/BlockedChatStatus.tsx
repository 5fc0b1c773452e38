import Ban from 'lucide-react-native/icons/ban';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useSetBlocked } from '@/queries/blocking/blocks';

/** Replaces the direct chat with a blocked member. */
export function BlockedChatStatus({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const { mutate: setBlocked } = useSetBlocked();
  return (
    <StatusMessage
      icon={Ban}
      title={t('blocking.chat.title')}
      message={t('blocking.chat.message')}
      action={{
        label: t('blocking.unblock'),
        icon: UserCheck,
        onPress: () => setBlocked({ memberId, isBlocked: false }),
      }}
    />
  );
}
