import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  PROJECT_DESCRIPTION_MAX_LENGTH,
  projectFieldsSchema,
  type ProjectFields,
} from '@lichthof/domain/projects/projects';
import { parseSkills, skillsSchema } from '@lichthof/domain/projects/skills';
import { FormFooter } from '@/components/forms/FormFooter';
import { TitleAndBodyFields } from '@/components/forms/TitleAndBodyFields';
import { TokenField } from '@/components/forms/TokenField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { FormLayout } from '@/components/layout/FormLayout';
import { SectionHeader } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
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
    <FormFooter
      label={submitLabel}
      error={submitError && getErrorMessage(submitError)}
      isBusy={isSubmitting}
      onSubmit={submitForm}
    />
  );

  return (
    <FormLayout footer={footer}>
      <TitleAndBodyFields
        control={control}
        title={{ name: 'title', label: t('projects.form.title'), placeholder: t('projects.form.titlePlaceholder') }}
        body={{
          name: 'description',
          label: t('projects.form.description'),
          placeholder: t('projects.form.descriptionPlaceholder'),
          characterLimit: PROJECT_DESCRIPTION_MAX_LENGTH,
        }}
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
