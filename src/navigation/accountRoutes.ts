import type { LegalDocumentId } from '@lichthof/domain/legal/types';
import type { Routes } from './routeTypes';

export interface AccountParams {
  Welcome: undefined;
  Verify: undefined;
  SignInLink: { token?: string } | undefined;
  AccountLoading: undefined;
  ProfileSetup: undefined;
  Suspended: undefined;
  Legal: { documentId: LegalDocumentId };
}

export const ACCOUNT_ROUTES: Routes<AccountParams> = {
  Welcome: { getComponent: () => require('@/screens/accounts/WelcomeScreen').WelcomeScreen },
  Verify: { getComponent: () => require('@/screens/accounts/VerifyScreen').VerifyScreen },
  SignInLink: { getComponent: () => require('@/screens/accounts/SignInLinkScreen').SignInLinkScreen },
  AccountLoading: { getComponent: () => require('@/screens/accounts/AccountLoadingScreen').AccountLoadingScreen },
  ProfileSetup: { getComponent: () => require('@/screens/accounts/ProfileSetupScreen').ProfileSetupScreen },
  Suspended: { getComponent: () => require('@/screens/accounts/SuspendedScreen').SuspendedScreen },
  Legal: { getComponent: () => require('@/screens/settings/LegalScreen').LegalScreen },
};
