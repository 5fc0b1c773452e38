import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { truncateText } from '@lichthof/domain/core/text';
import type { Project } from '@lichthof/domain/projects/projects';
import { Tag } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/queries/accounts/session';
import type { ToneName } from '@/theme/theme';
import { ProjectHeading } from './ProjectHeading';
import { formatOwner, formatVacancy } from './projectLabels';

const PREVIEW_MAX_LENGTH = 200;
const MAX_SHOWN_SKILL_COUNT = 2;

function SkillPreview({ skills }: { skills: string[] }): ReactNode {
  const remainingCount = skills.length - MAX_SHOWN_SKILL_COUNT;
  return (
    <>
      {skills.slice(0, MAX_SHOWN_SKILL_COUNT).map((skill) => (
        <Tag key={skill} label={skill} />
      ))}
      {remainingCount > 0 && <Tag label={`+${remainingCount}`} />}
    </>
  );
}

function getVacancyAppearance({ hidden, status }: Project): { icon: LucideIcon; tone: ToneName } {
  if (hidden) return { icon: EyeOff, tone: 'danger' };
  return status === 'open' ? { icon: UserPlus, tone: 'tonal' } : { icon: Lock, tone: 'neutral' };
}

export const ProjectCard = memo(function ProjectCard({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsReview = project.ownerId === useAccount().id && project.pendingCount > 0;
  return (
    <Touchable onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}>
      <Card>
        <ProjectHeading project={project} details={formatOwner(project)} />
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {truncateText(project.description, PREVIEW_MAX_LENGTH)}
        </Text>
        <Row wraps gap={6}>
          <Tag label={formatVacancy(project)} {...getVacancyAppearance(project)} />
          {needsReview ? (
            <Tag label={t('projects.pendingCount', { count: project.pendingCount })} icon={Inbox} tone="caution" />
          ) : (
            <SkillPreview skills={project.skills} />
          )}
        </Row>
      </Card>
    </Touchable>
  );
});
