import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TITLE_MAX_LENGTH } from '@lichthof/domain/core/text';
import {
  PROJECT_DESCRIPTION_MAX_LENGTH,
  projectFieldsSchema,
  type ProjectFields,
} from '@lichthof/domain/projects/projects';
import { parseSkills, skillsSchema } from '@lichthof/domain/projects/skills';
import { FormTextField } from '@/components/forms/TextField';
import { TokenField } from '@/components/forms/TokenField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { FormLayout } from '@/components/layout/FormLayout';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ErrorText } from '@/components/ui/Notice';
import { getErrorMessage } from '@/i18n/errorMessages';
import { OpenRolesField } from './OpenRolesField';

interface ProjectFormProps {
  initialFields: ProjectFields;
  hasRolesField: boolean;
  submitLabel: string;
  isSubmitting: boolean;
  submitError: Error | null;
  /** Receives valid, normalized fields, and a function that leaves the form after they are saved. */
  onSubmit: (fields: ProjectFields, leaveForm: () => void) => void;
}

export function ProjectForm(props: ProjectFormProps): ReactNode {
  const { initialFields, hasRolesField, submitLabel, isSubmitting, submitError, onSubmit } = props;
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm<ProjectFields>({
    resolver: zodResolver(projectFieldsSchema),
    defaultValues: initialFields,
  });
  const { value: skills, onChange: setSkills } = useController({ control, name: 'skills' }).field;
  const { value: openRoles, onChange: setOpenRoles } = useController({ control, name: 'openRoles' }).field;
  const leaveForm = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit((fields) => onSubmit(fields, leaveForm));

  const footer = (
    <>
      <ErrorText message={submitError && getErrorMessage(submitError)} />
      <Button label={submitLabel} isBusy={isSubmitting} onPress={() => void submitForm()} />
    </>
  );

  return (
    <FormLayout footer={footer}>
      <FormTextField
        control={control}
        name="title"
        label={t('projects.form.title')}
        placeholder={t('projects.form.titlePlaceholder')}
        characterLimit={TITLE_MAX_LENGTH}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('projects.form.description')}
        placeholder={t('projects.form.descriptionPlaceholder')}
        characterLimit={PROJECT_DESCRIPTION_MAX_LENGTH}
        multiline
      />
      <Column gap={12}>
        <SectionHeader title={t('projects.form.team')} />
        <TokenField
          label={t('projects.form.addSkill')}
          values={skills}
          onChange={setSkills}
          parseTokens={parseSkills}
          schema={skillsSchema}
        />
        {hasRolesField && <OpenRolesField value={openRoles} onChange={setOpenRoles} />}
      </Column>
    </FormLayout>
  );
}
