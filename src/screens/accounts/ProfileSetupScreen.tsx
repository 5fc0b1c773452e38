import { zodResolver } from '@hookform/resolvers/zod';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { profileRequestSchema, type ProfileRequest } from '@lichthof/domain/accounts/users';
import { LegalLinks } from '@/components/accounts/LegalLinks';
import { ProfileFields } from '@/components/accounts/ProfileFields';
import { useSignOutAction } from '@/components/accounts/useSignOutAction';
import { FormLayout } from '@/components/layout/FormLayout';
import { Screen } from '@/components/layout/Screen';
import { AvatarPicker } from '@/components/members/AvatarPicker';
import { Badge } from '@/components/ui/Badge';
import { Button, TextButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ErrorText } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useUpdateProfile } from '@/queries/accounts/profile';
import { useAccount } from '@/queries/accounts/session';
import type { FormFile } from '@/queries/media/uploads';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const signOutAction = useSignOutAction();
  const updateProfile = useUpdateProfile();
  const [avatar, setAvatar] = useState<FormFile | null>(null);
  const { control, handleSubmit } = useForm<ProfileRequest>({
    resolver: zodResolver(profileRequestSchema),
    defaultValues: { displayName: '', program: '', semester: null },
  });
  const displayName = useWatch({ control, name: 'displayName' });

  const footer = (
    <>
      <ErrorText message={updateProfile.error && getErrorMessage(updateProfile.error)} />
      <Text variant="caption" color="textTertiary" isCentered>
        {t('accounts.profile.termsNotice')}
      </Text>
      <Button
        label={t('accounts.profile.submit')}
        isBusy={updateProfile.isPending || updateProfile.isSuccess}
        onPress={() => void handleSubmit((fields) => updateProfile.mutate({ fields, avatar }))()}
      />
    </>
  );

  return (
    <Screen background="surface">
      <FormLayout gutter={24} footer={footer}>
        <Column gap={4}>
          <Row wraps style={styles.topRow}>
            <Badge icon={BadgeCheck} label={t('accounts.profile.emailConfirmed')} />
            <TextButton isSmall label={signOutAction.label} onPress={signOutAction.onPress} />
          </Row>
          <Text variant="title1" role="heading">
            {t('accounts.profile.title')}
          </Text>
          <Text color="textSecondary">{t('accounts.profile.subtitle')}</Text>
        </Column>
        <AvatarPicker
          userId={account.id}
          displayName={displayName || account.email}
          file={avatar}
          onChange={setAvatar}
        />
        <ProfileFields control={control} institutionName={account.institution.name} />
        <LegalLinks />
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ topRow: { justifyContent: 'space-between' } });
