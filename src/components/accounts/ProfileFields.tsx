import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DISPLAY_NAME_MAX_LENGTH,
  PROGRAM_MAX_LENGTH,
  SEMESTER_MAX,
  type ProfileRequest,
} from '@lichthof/domain/accounts/users';
import { Field } from '@/components/forms/Field';
import { NEXT_FIELD_PROPS } from '@/components/forms/Input';
import { StepperField } from '@/components/forms/StepperField';
import { FormTextField } from '@/components/forms/TextField';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface ProfileFieldsProps {
  control: Control<ProfileRequest>;
  institutionName: string;
}

export function ProfileFields({ control, institutionName }: ProfileFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { value: semester, onChange: setSemester } = useController({ control, name: 'semester' }).field;
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('accounts.profile.displayName')}
        characterLimit={DISPLAY_NAME_MAX_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        {...NEXT_FIELD_PROPS}
      />
      <FormTextField
        control={control}
        name="program"
        label={t('accounts.profile.program')}
        characterLimit={PROGRAM_MAX_LENGTH}
      />
      <StepperField
        label={t('accounts.profile.semester')}
        value={semester ?? 0}
        valueLabel={semester ? t('accounts.profile.semesterValue', { semester }) : t('accounts.profile.noSemester')}
        min={0}
        max={SEMESTER_MAX}
        onChange={(value) => setSemester(value === 0 ? null : value)}
      />
      <Field
        isLocked
        label={t('accounts.profile.institution')}
        hint={t('accounts.profile.institutionHint')}
        trailing={<Icon icon={Lock} size={18} color="onPrimaryContainer" />}
      >
        <Text variant="bodyStrong" color="onPrimaryContainer">
          {institutionName}
        </Text>
      </Field>
    </>
  );
}
