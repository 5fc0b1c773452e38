import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Project } from '@lichthof/domain/projects/projects';
import { AuthorRow } from '@/components/members/AuthorRow';
import { TagButton } from '@/components/ui/Badge';
import { Card, SectionHeader } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { LinkedText } from '@/components/ui/LinkedText';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { formatAge } from '@/i18n/format';

/** Each skill opens the project list filtered by it. */
function SkillLinks({ skills }: { skills: string[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <Row wraps>
      {skills.map((skill) => (
        <TagButton
          key={skill}
          label={skill}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Projects', params: { scope: 'discover', skill } }, { pop: true })
          }
        />
      ))}
    </Row>
  );
}

export function ProjectOverview({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const { owner, description, skills, acceptedCount, createdAtMs, editedAtMs } = project;
  return (
    <>
      <Card>
        <AuthorRow profile={owner} details={editedAtMs === null ? undefined : t('common.edited')} />
        <Column gap={4}>
          <SectionHeader title={t('projects.detail.about')} />
          <LinkedText text={description} color="textSecondary" selectable />
        </Column>
        {skills.length > 0 && (
          <Column gap={8}>
            <SectionHeader title={t('projects.detail.skills')} />
            <SkillLinks skills={skills} />
          </Column>
        )}
      </Card>
      <ListGroup>
        <ListRow
          icon={Users}
          label={t('projects.detail.team')}
          value={t('projects.form.personCount', { count: acceptedCount + 1 })}
        />
        <ListRow icon={Calendar} label={t('projects.detail.started')} value={formatAge(createdAtMs)} />
      </ListGroup>
    </>
  );
}
