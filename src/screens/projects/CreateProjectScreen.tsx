import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProjectFields } from '@lichthof/domain/projects/projects';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ProjectForm } from '@/components/projects/ProjectForm';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { useRequestPushPermission } from '@/queries/notifications/push';
import { useCreateProject } from '@/queries/projects/projects';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/stores/toast';

const EMPTY_FIELDS: ProjectFields = { title: '', description: '', skills: [], openRoles: 2 };

export function CreateProjectScreen(): ReactNode {
  const { t } = useTranslation();
  const { mutate: createProject, isPending, error } = useCreateProject();
  const requestPushPermission = useRequestPushPermission();

  function publishProject(fields: ProjectFields, leaveForm: () => void): void {
    createProject(fields, {
      onSuccess() {
        playHaptic('success');
        showToast(t('projects.form.published'));
        requestPushPermission();
        leaveForm();
      },
    });
  }

  return (
    <Screen background="surface">
      <TopBar isModal title={t('projects.form.newTitle')} />
      <OfflineBanner detail={t('projects.form.offlineDetail')} />
      <ProjectForm
        initialFields={EMPTY_FIELDS}
        hasRolesField
        submitLabel={t('projects.form.publish')}
        isSubmitting={isPending}
        submitError={error}
        onSubmit={publishProject}
      />
    </Screen>
  );
}
