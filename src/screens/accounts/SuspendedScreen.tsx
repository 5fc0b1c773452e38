import ShieldBan from 'lucide-react-native/icons/shield-ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '@/components/accounts/LegalLinks';
import { useSignOutAction } from '@/components/accounts/useSignOutAction';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useServices } from '@/services/services';

export function SuspendedScreen(): ReactNode {
  const { t } = useTranslation();
  const { operator } = useServices();
  const signOutAction = useSignOutAction();
  return (
    <Screen background="surface">
      <ScreenScrollView>
        <StatusMessage
          icon={ShieldBan}
          title={t('accounts.suspended.title')}
          message={t('accounts.suspended.message', { email: operator.email })}
          action={signOutAction}
        />
        <LegalLinks />
      </ScreenScrollView>
    </Screen>
  );
}
