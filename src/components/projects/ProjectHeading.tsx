import type { ReactNode } from 'react';
import type { ProjectSummary } from '@lichthof/domain/projects/projects';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { ProjectTile } from './ProjectTile';

export function ProjectHeading({ project, details }: { project: ProjectSummary; details: string }): ReactNode {
  return (
    <Row gap={12}>
      <ProjectTile project={project} />
      <Column fills gap={2}>
        <Text variant="headline" numberOfLines={2}>
          {project.title}
        </Text>
        <Text variant="caption" color="textTertiary" numberOfLines={2}>
          {details}
        </Text>
      </Column>
    </Row>
  );
}
