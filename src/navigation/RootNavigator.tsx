import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { OverlayHost } from '@/components/app/OverlayHost';
import { ToastHost } from '@/components/app/ToastHost';
import { ModerationSheetHost } from '@/components/moderation/ModerationSheetHost';
import { AccountContext, useSessionSync } from '@/queries/accounts/session';
import { useServices } from '@/services/services';
import { useSessionStore } from '@/stores/session';
import { useTheme } from '@/theme/theme';
import { ACCOUNT_ROUTES } from './accountRoutes';
import { useAccountState, type AccountState } from './accountState';
import { createLinking } from './linking';
import { MEMBER_ROUTES } from './memberRoutes';
import { MemberTasks } from './MemberTasks';
import type { Route } from './routeTypes';

const { Welcome, Verify, SignInLink, AccountLoading, Suspended, ProfileSetup, Legal } = ACCOUNT_ROUTES;

/** The only screens that exist in each account state. The first is the initial route. */
const ROUTES_BY_STATE: Record<AccountState, Record<string, Route>> = {
  signedOut: { Welcome, SignInLink, Legal },
  awaitingVerification: { Verify, SignInLink },
  loading: { AccountLoading },
  suspended: { Suspended, Legal },
  needsProfile: { ProfileSetup, Legal },
  member: { ...MEMBER_ROUTES, Legal },
};

const Stack = createNativeStackNavigator();

export function RootNavigator(): ReactNode {
  useSessionSync();
  const { publicOrigin } = useServices();
  const { colors, isDark } = useTheme();
  const account = useSessionStore((state) => state.account);
  const accountState = useAccountState();
  const linking = useMemo(() => createLinking(publicOrigin), [publicOrigin]);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <AccountContext value={account}>
      <NavigationContainer
        linking={linking}
        documentTitle={{ enabled: false }}
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      >
        {/* The key unmounts every screen and sheet of an account in the same render that removes the account. */}
        <Portal.Host key={account?.id}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Group navigationKey={accountState}>
              {Object.entries(ROUTES_BY_STATE[accountState]).map(([name, route]) => (
                <Stack.Screen key={name} name={name} {...route} />
              ))}
            </Stack.Group>
          </Stack.Navigator>
          <OverlayHost />
          {accountState === 'member' && <ModerationSheetHost />}
          {accountState === 'member' && <MemberTasks />}
        </Portal.Host>
        <ToastHost />
      </NavigationContainer>
    </AccountContext>
  );
}
