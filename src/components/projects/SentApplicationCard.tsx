import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Application } from '@lichthof/domain/projects/applications';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatAge, joinDetails } from '@/i18n/format';
import { ApplicationStateBadge } from './ApplicationStateBadge';
import { ProjectHeading } from './ProjectHeading';

export const SentApplicationCard = memo(function SentApplicationCard({
  application,
}: {
  application: Application;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projectId, project, pitch, state, createdAtMs } = application;
  return (
    <Touchable onPress={() => navigation.navigate('ProjectDetail', { projectId })}>
      <Card>
        <ProjectHeading
          project={project}
          details={joinDetails(t('projects.apply.appliedAt'), formatAge(createdAtMs))}
        />
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {pitch}
        </Text>
        <Row>
          <ApplicationStateBadge state={state} />
        </Row>
      </Card>
    </Touchable>
  );
});
