import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '@/components/accounts/LegalLinks';
import { useDeleteAccountAction } from '@/components/accounts/useDeleteAccountAction';
import { useExportAction } from '@/components/accounts/useExportAction';
import { useSignOutAction } from '@/components/accounts/useSignOutAction';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StatementCard } from '@/components/moderation/StatementCard';
import { StatusMessage } from '@/components/status/StatusMessage';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/queries/accounts/session';
import { useServices } from '@/services/services';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  const { operator } = useServices();
  const { suspensions = [] } = useAccount();
  const exportAction = useExportAction();
  const deleteAccountAction = useDeleteAccountAction();
  const signOutAction = useSignOutAction();
  return (
    <Screen>
      <ScreenScrollView>
        <StatusMessage
          icon={ShieldBan}
          title={t('moderation.suspended.title')}
          message={t('moderation.suspended.message')}
        />
        <StatementCard
          explanation={suspensions.map(({ explanation }) => explanation).join('\n\n')}
          contactEmail={operator.email}
        />
        <Button tone="surface" icon={Download} {...exportAction} />
        <Button tone="surface" icon={LogOut} {...signOutAction} />
        <Button tone="danger" icon={Trash} {...deleteAccountAction} />
        <LegalLinks />
      </ScreenScrollView>
    </Screen>
  );
}
