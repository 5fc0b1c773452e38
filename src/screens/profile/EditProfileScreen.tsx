import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { profileRequestSchema, type Profile, type ProfileRequest } from '@lichthof/domain/accounts/users';
import type { Attachment } from '@lichthof/domain/media/media';
import { ProfileFields } from '@/components/accounts/ProfileFields';
import { FormFooter } from '@/components/forms/FormFooter';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { FormLayout } from '@/components/layout/FormLayout';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { AvatarPicker } from '@/components/members/AvatarPicker';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useUpdateProfile } from '@/queries/accounts/profile';
import { useAccount } from '@/queries/accounts/session';
import { useUploader, type FormFile } from '@/queries/media/uploads';
import { showToast } from '@/stores/toast';

/** A profile stores only the key of its photo, which is all that the picker reads of a stored file. */
function getStoredAvatar({ avatarKey }: Profile): Attachment | null {
  if (avatarKey === null) return null;
  return { key: avatarKey, contentType: 'image/jpeg', fileName: '', byteCount: 0, aspectRatio: null };
}

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const uploader = useUploader('avatar');
  const { mutate: updateProfile, isPending, error } = useUpdateProfile();
  const [initialAvatar] = useState(() => getStoredAvatar(account));
  const [avatar, setAvatar] = useState<FormFile | null>(initialAvatar);
  const { control, handleSubmit, formState } = useForm<ProfileRequest>({
    resolver: zodResolver(profileRequestSchema),
    defaultValues: { displayName: account.displayName, program: account.program, semester: account.semester },
  });
  const displayName = useWatch({ control, name: 'displayName' });
  const leaveScreen = useDiscardGuard(formState.isDirty || avatar !== initialAvatar, () =>
    uploader.discardFiles(avatar ? [avatar] : []),
  );

  function finishEditing(): void {
    showToast(t('profile.saved'));
    leaveScreen();
  }

  const submitForm = handleSubmit((fields) => updateProfile({ fields, avatar }, { onSuccess: finishEditing }));
  const footer = (
    <FormFooter
      label={t('common.save')}
      error={error && getErrorMessage(error)}
      isBusy={isPending}
      onSubmit={submitForm}
    />
  );

  return (
    <Screen background="surface">
      <TopBar isModal title={t('profile.edit')} />
      <OfflineBanner detail={t('profile.offlineDetail')} />
      <FormLayout footer={footer}>
        <AvatarPicker
          userId={account.id}
          displayName={displayName || account.displayName}
          file={avatar}
          onChange={setAvatar}
        />
        <ProfileFields control={control} institutionName={account.institution.name} />
      </FormLayout>
    </Screen>
  );
}
