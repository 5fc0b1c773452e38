import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { ApplicantProjectView } from '@/components/projects/ApplicantProjectView';
import { GoneProjectView } from '@/components/projects/GoneProjectView';
import { OwnerProjectView } from '@/components/projects/OwnerProjectView';
import { DocumentStatus } from '@/components/status/LoadStatus';
import { useAccount } from '@/queries/accounts/session';
import { useDeleteProject, useProject } from '@/queries/projects/projects';
import type { ScreenProps } from '@/screens/screenProps';
import { showToast } from '@/stores/toast';

export function ProjectDetailScreen({ route, navigation }: ScreenProps<'ProjectDetail'>): ReactNode {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const account = useAccount();
  const project = useProject(projectId);
  // The mutation lives here because the owner's view unmounts as soon as the listener reports the deletion.
  const { mutate: deleteProject } = useDeleteProject(projectId);

  function leaveDeletedProject(): void {
    showToast(t('projects.delete.done'));
    if (navigation.isFocused()) navigation.goBack();
  }

  if (!project) {
    return (
      <Screen>
        <TopBar title={t('projects.title')} />
        {project === null ? <GoneProjectView projectId={projectId} /> : <DocumentStatus document={project} />}
      </Screen>
    );
  }
  if (project.ownerId !== account.id) return <ApplicantProjectView key={projectId} project={project} />;
  return (
    <OwnerProjectView
      key={projectId}
      project={project}
      onDelete={() => deleteProject(undefined, { onSuccess: leaveDeletedProject })}
    />
  );
}
