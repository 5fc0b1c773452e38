import { zodResolver } from '@hookform/resolvers/zod';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { signupRequestSchema } from '@lichthof/domain/accounts/signIn';
import { InstitutionMatch } from '@/components/accounts/InstitutionMatch';
import { LegalLinks } from '@/components/accounts/LegalLinks';
import { WelcomeHero } from '@/components/accounts/WelcomeHero';
import { FormTextField } from '@/components/forms/TextField';
import { Screen } from '@/components/layout/Screen';
import { PendingLinkNotice } from '@/components/sharing/PendingLinkNotice';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { LinkedText } from '@/components/ui/LinkedText';
import { Text } from '@/components/ui/Text';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useInstitutionLookup, useRequestSignup } from '@/queries/accounts/signIn';
import { getRefusal } from '@/services/refusalError';
import { useServices } from '@/services/services';
import { useSignInStore } from '@/stores/signIn';
import { createStyles, RADII } from '@/theme/theme';

const PRINCIPLES = [
  { name: 'verified', icon: BadgeCheck },
  { name: 'noAds', icon: MegaphoneOff },
  { name: 'noTracking', icon: EyeOff },
] as const;

// Keeps the institution and the button below the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 170;
const formSchema = signupRequestSchema.pick({ email: true });

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { operator } = useServices();
  const lastEmail = useSignInStore((state) => state.email);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { email: lastEmail } });
  const institution = useInstitutionLookup(useWatch({ control, name: 'email' }));
  const signup = useRequestSignup();
  const submitForm = (): void => void handleSubmit(({ email }) => signup.mutate(email))();

  return (
    <Screen background="surface" hasHeaderGradient>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <WelcomeHero />
        <Column gap={14} style={[styles.form, { paddingBottom: Math.max(insets.bottom, 8) }]}>
          <Text variant="title2" role="heading">
            {t('accounts.welcome.title')}
          </Text>
          <PendingLinkNotice />
          <FormTextField
            control={control}
            name="email"
            label={t('accounts.welcome.email')}
            placeholder={t('accounts.welcome.emailPlaceholder')}
            error={signup.error ? getErrorMessage(signup.error) : undefined}
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onChangeText={() => signup.isError && signup.reset()}
            onSubmitEditing={submitForm}
          />
          {getRefusal(signup.error, 'unsupported') && (
            <LinkedText
              text={t('accounts.welcome.unsupportedHint', { email: operator.email })}
              variant="bodySmall"
              color="textSecondary"
            />
          )}
          {institution && <InstitutionMatch name={institution.name} />}
          <Button label={t('accounts.welcome.submit')} isBusy={signup.isPending} onPress={submitForm} />
          <Row wraps style={styles.principles}>
            {PRINCIPLES.map(({ name, icon }) => (
              <Row key={name} gap={4}>
                <Icon icon={icon} size={15} color="textSecondary" />
                <Text variant="caption" color="textSecondary">
                  {t(`accounts.welcome.${name}`)}
                </Text>
              </Row>
            ))}
          </Row>
          <LegalLinks />
        </Column>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  form: {
    marginTop: -RADII.sheet,
    padding: 24,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  principles: { marginTop: 4, justifyContent: 'space-around' },
}));
