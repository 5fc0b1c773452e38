import type { ReactNode } from 'react';
import { SigningInStatus } from '@/components/accounts/SigningInStatus';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { PendingStatus } from '@/components/status/LoadStatus';

/** Shows between a sign-in and the arrival of the user document. */
export function AccountLoadingScreen(): ReactNode {
  return (
    <Screen background="surface">
      <ScreenScrollView>
        <PendingStatus skeleton={<SigningInStatus />} />
      </ScreenScrollView>
    </Screen>
  );
}
