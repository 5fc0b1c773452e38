import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProjectSummary } from '@lichthof/domain/projects/projects';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ProjectTile } from './ProjectTile';

export function ProjectHeading({ project, details }: { project: ProjectSummary; details: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={12}>
      <ProjectTile project={project} />
      <Column fills gap={2}>
        <Text variant="headline" numberOfLines={2}>
          {project.title || t('projects.gone')}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={2}>
          {details}
        </Text>
      </Column>
    </Row>
  );
}
