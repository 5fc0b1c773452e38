import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkedItemCard, LinkedItemGone, LinkedItemSkeleton } from '@/components/chat/LinkedItemCard';
import { joinDetails } from '@/i18n/format';
import { useProject } from '@/queries/projects/projects';
import { formatVacancy } from './projectLabels';
import { ProjectTile } from './ProjectTile';

/** The live card of a project in a chat. */
export function ProjectContextCard({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useProject(id);
  if (project === undefined) return <LinkedItemSkeleton />;
  if (project === null) return <LinkedItemGone icon={SearchX} message={t('projects.gone')} />;
  return (
    <LinkedItemCard
      picture={<ProjectTile project={project} />}
      title={project.title}
      details={joinDetails(t('projects.title'), formatVacancy(project))}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: id })}
    />
  );
}
