import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import Unlink from 'lucide-react-native/icons/unlink';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SigningInStatus } from '@/components/accounts/SigningInStatus';
import { Screen } from '@/components/layout/Screen';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { StatusMessage } from '@/components/status/StatusMessage';
import { ErrorText } from '@/components/ui/Notice';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useRequestSignup, useSignIn } from '@/queries/accounts/signIn';
import { isTransientError } from '@/queries/core/retry';
import type { ScreenProps } from '@/screens/screenProps';
import { getRefusal } from '@/services/refusalError';
import { useSignInStore } from '@/stores/signIn';

/** Opens for the link in the sign-in mail and redeems its token. */
export function SignInLinkScreen({ route, navigation }: ScreenProps<'SignInLink'>): ReactNode {
  const { t } = useTranslation();
  const token = route.params?.token ?? '';
  const email = useSignInStore((state) => state.email);
  const { mutate: signIn, error } = useSignIn();
  const signup = useRequestSignup();
  useEffect(() => signIn({ token }), [signIn, token]);

  function leaveScreen(): void {
    const name = useSignInStore.getState().isAwaitingVerification ? 'Verify' : 'Welcome';
    navigation.reset({ routes: [{ name }] });
  }

  function requestNewLink(): void {
    if (email === '') leaveScreen();
    else signup.mutate(email, { onSuccess: leaveScreen });
  }

  function renderStatus(): ReactNode {
    const link = { label: t('common.back'), onPress: leaveScreen };
    if (!error) return <SigningInStatus />;
    if (isTransientError(error)) {
      const action = { label: t('common.tryAgain'), onPress: () => signIn({ token }) };
      return (
        <StatusMessage
          icon={CloudOff}
          title={t('accounts.link.failedTitle')}
          message={getErrorMessage(error)}
          action={action}
          link={link}
        />
      );
    }
    if (getRefusal(error, 'addressSuspended')) {
      return (
        <StatusMessage
          icon={ShieldBan}
          title={t('accounts.link.failedTitle')}
          message={getErrorMessage(error)}
          action={link}
        />
      );
    }
    const action = { label: t('accounts.link.resend'), isBusy: signup.isPending, onPress: requestNewLink };
    return (
      <StatusMessage
        icon={Unlink}
        title={t('accounts.link.refusedTitle')}
        message={t('accounts.link.refusedMessage')}
        action={action}
        link={link}
      />
    );
  }

  return (
    <Screen background="surface">
      <ScreenScrollView>
        {renderStatus()}
        <ErrorText message={signup.error && getErrorMessage(signup.error)} />
      </ScreenScrollView>
    </Screen>
  );
}
