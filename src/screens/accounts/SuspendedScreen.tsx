import ShieldBan from 'lucide-react-native/icons/shield-ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '@/components/accounts/LegalLinks';
import { useSignOutAction } from '@/components/accounts/useSignOutAction';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { StatementCard } from '@/components/moderation/StatementCard';
import { StatusMessage } from '@/components/status/StatusMessage';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/queries/accounts/session';
import { useServices } from '@/services/services';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  const { operator } = useServices();
  const { suspensions = [] } = useAccount();
  const signOutAction = useSignOutAction();
  return (
    <Screen>
      <ScreenScrollView>
        <StatusMessage icon={ShieldBan} title={t('moderation.suspended.title')} message={t('moderation.suspended.message')} />
        <StatementCard explanation={suspensions.map(({ explanation }) => explanation).join('\n\n')} contactEmail={operator.email} />
        <Button tone="surface" {...signOutAction} />
        <LegalLinks />
      </ScreenScrollView>
    </Screen>
  );
}
