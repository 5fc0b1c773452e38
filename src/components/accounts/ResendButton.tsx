import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { RESEND_DELAY_MS } from '@lichthof/domain/accounts/signIn';
import { SECOND_MS } from '@lichthof/domain/core/time';
import { TextButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ErrorText } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useNowMs } from '@/components/ui/useNowMs';
import { getErrorMessage } from '@/i18n/errorMessages';
import { formatCountdown } from '@/i18n/format';
import { useRequestSignup } from '@/queries/accounts/signIn';
import { useSignInStore } from '@/stores/signIn';
import { showToast } from '@/stores/toast';

/** Counts down to the earliest resend, then offers it. */
export function ResendButton({ email, onResent }: { email: string; onResent: () => void }): ReactNode {
  const { t } = useTranslation();
  const signup = useRequestSignup();
  const resendAtMs = useSignInStore((state) => state.resendAtMs);
  const remainingMs = Math.min(resendAtMs - useNowMs(SECOND_MS), RESEND_DELAY_MS);

  function handleResent(): void {
    showToast(t('accounts.verify.resent'));
    onResent();
  }

  function renderControl(): ReactNode {
    if (signup.isPending) return <ActivityIndicator size={20} />;
    if (remainingMs <= 0) {
      return (
        <TextButton
          label={t('accounts.verify.resend')}
          onPress={() => signup.mutate(email, { onSuccess: handleResent })}
        />
      );
    }
    return (
      <Text variant="label" color="textSecondary" isCentered style={styles.countdown}>
        {t('accounts.verify.resendIn', { time: formatCountdown(remainingMs) })}
      </Text>
    );
  }

  return (
    <Column style={styles.container}>
      <ErrorText message={signup.error && getErrorMessage(signup.error)} />
      {renderControl()}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 44, justifyContent: 'center' },
  countdown: { fontVariant: ['tabular-nums'] },
});
