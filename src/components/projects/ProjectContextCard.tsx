import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SkeletonBar } from '@/components/status/Skeleton';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { joinDetails } from '@/i18n/format';
import { useProject } from '@/queries/projects/projects';
import { RADII } from '@/theme/theme';
import { formatVacancy } from './projectLabels';
import { ProjectTile } from './ProjectTile';

const CARD_HEIGHT = 64;

/** The live card of a project in a chat. */
export function ProjectContextCard({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useProject(id);
  if (project === undefined) return <SkeletonBar height={CARD_HEIGHT} radius={RADII.card} />;
  if (project === null) {
    return (
      <Card style={styles.card}>
        <IconTile icon={SearchX} tone="neutral" size={48} />
        <Text variant="label" color="textSecondary">
          {t('projects.gone')}
        </Text>
      </Card>
    );
  }
  return (
    <Touchable onPress={() => navigation.navigate('ProjectDetail', { projectId: id })}>
      <Card style={styles.card}>
        <ProjectTile project={project} />
        <Column fills gap={2}>
          <Text variant="label" numberOfLines={1}>
            {project.title}
          </Text>
          <Text variant="caption" color="textTertiary">
            {joinDetails(t('projects.title'), formatVacancy(project))}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textTertiary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, padding: 8, flexDirection: 'row', alignItems: 'center' },
});
