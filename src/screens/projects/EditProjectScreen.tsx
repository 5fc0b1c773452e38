import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProjectFields } from '@lichthof/domain/projects/projects';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ProjectForm } from '@/components/projects/ProjectForm';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { useUpdateProject } from '@/queries/projects/projects';
import type { ScreenProps } from '@/screens/screenProps';
import { showToast } from '@/stores/toast';

export function EditProjectScreen({ route }: ScreenProps<'EditProject'>): ReactNode {
  const { id: projectId, title, description, skills, openRoles, status } = route.params.project;
  const { t } = useTranslation();
  const { mutate: updateProject, isPending, error } = useUpdateProject();
  // A filled project has 0 open roles, which the form's schema refuses although the field is not shown.
  const initialFields = { title, description, skills, openRoles: Math.max(1, openRoles) };

  function saveProject({ openRoles: chosenRoles, ...texts }: ProjectFields, leaveForm: () => void): void {
    const changes = chosenRoles === initialFields.openRoles ? texts : { ...texts, openRoles: chosenRoles };
    updateProject(
      { ...changes, projectId },
      {
        onSuccess() {
          showToast(t('projects.form.saved'));
          leaveForm();
        },
      },
    );
  }

  return (
    <Screen background="surface">
      <TopBar isModal title={t('projects.form.editTitle')} />
      <OfflineBanner detail={t('projects.form.offlineDetail')} />
      <ProjectForm
        initialFields={initialFields}
        hasRolesField={status === 'open'}
        submitLabel={t('common.save')}
        isSubmitting={isPending}
        submitError={error}
        onSubmit={saveProject}
      />
    </Screen>
  );
}
