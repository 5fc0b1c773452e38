import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '@lichthof/domain/accounts/signIn';
import { CodeInput } from '@/components/accounts/CodeInput';
import { ResendButton } from '@/components/accounts/ResendButton';
import { FormLayout } from '@/components/layout/FormLayout';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { StatusIllustration } from '@/components/status/StatusIllustration';
import { Button, TextButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ErrorText, Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useBackHandler } from '@/components/ui/useBackHandler';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useSignIn } from '@/queries/accounts/signIn';
import { returnToAddressEntry, useSignInStore } from '@/stores/signIn';
import { createStyles } from '@/theme/theme';

export function VerifyScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const email = useSignInStore((state) => state.email);
  const [code, setCode] = useState('');
  const signIn = useSignIn();
  useBackHandler(returnToAddressEntry);

  function changeCode(nextCode: string): void {
    // A code is single-use, so a second request would be refused while the first signs in.
    if (signIn.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) signIn.mutate({ email, code: nextCode });
    else signIn.reset();
  }

  const footer = (
    <Button
      label={t('accounts.verify.submit')}
      isDisabled={code.length < SIGN_IN_CODE_LENGTH}
      isBusy={signIn.isPending}
      onPress={() => signIn.mutate({ email, code })}
    />
  );

  return (
    <Screen background="surface">
      <TopBar onBack={returnToAddressEntry} />
      <FormLayout gutter={24} footer={footer}>
        <StatusIllustration icon={MailOpen} />
        <Column>
          <Text variant="title1" role="heading" isCentered style={styles.title}>
            {t('accounts.verify.title')}
          </Text>
          <Text color="textSecondary" isCentered>
            {t('accounts.verify.instruction')}
          </Text>
          <Text variant="bodyStrong" isCentered>
            {email}
          </Text>
          <TextButton label={t('accounts.verify.changeAddress')} onPress={returnToAddressEntry} />
        </Column>
        <Row gap={12}>
          <View style={styles.rule} />
          <Text variant="caption" color="textTertiary" isCentered>
            {t('accounts.verify.codeDivider')}
          </Text>
          <View style={styles.rule} />
        </Row>
        <CodeInput label={t('accounts.verify.code')} code={code} isInvalid={signIn.isError} onChange={changeCode} />
        <ErrorText message={signIn.error && getErrorMessage(signIn.error)} />
        <Notice message={t('accounts.verify.spamHint')} />
        <ResendButton email={email} onResent={() => changeCode('')} />
      </FormLayout>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  title: { marginVertical: 8 },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
}));
