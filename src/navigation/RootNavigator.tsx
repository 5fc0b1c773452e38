import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { OfflineAnnouncer } from '@/components/app/OfflineAnnouncer';
import { OverlayHost } from '@/components/app/OverlayHost';
import { ToastHost } from '@/components/app/ToastHost';
import { ModerationSheetHost } from '@/components/moderation/ModerationSheetHost';
import { ModalBackground } from '@/components/ui/ModalPortal';
import { AccountContext, useSessionSync } from '@/queries/accounts/session';
import { useSessionStore } from '@/stores/session';
import { useTheme } from '@/theme/theme';
import { ACCOUNT_ROUTES } from './accountRoutes';
import { useAccountState, type AccountState } from './accountState';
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

export function RootNavigator({ linking }: { linking: LinkingOptions<ParamListBase> }): ReactNode {
  useSessionSync();
  const { colors, isDark } = useTheme();
  const account = useSessionStore((state) => state.account);
  const accountState = useAccountState();
  const isMotionReduced = useReducedMotion();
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
          <ModalBackground>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Group navigationKey={accountState}>
                {Object.entries(ROUTES_BY_STATE[accountState]).map(([name, { getComponent, options }]) => (
                  <Stack.Screen
                    key={name}
                    name={name}
                    getComponent={getComponent}
                    options={isMotionReduced ? { ...options, animation: 'none' } : options}
                  />
                ))}
              </Stack.Group>
            </Stack.Navigator>
          </ModalBackground>
          <OverlayHost />
          {accountState === 'member' && <ModerationSheetHost />}
          {accountState === 'member' && <MemberTasks />}
        </Portal.Host>
        <ToastHost />
        <OfflineAnnouncer />
      </NavigationContainer>
    </AccountContext>
  );
}
