import type { ListRenderItem } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import Rocket from 'lucide-react-native/icons/rocket';
import SearchX from 'lucide-react-native/icons/search-x';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InstitutionSummary } from '@lichthof/domain/accounts/institutions';
import type { Application } from '@lichthof/domain/projects/applications';
import type { Project } from '@lichthof/domain/projects/projects';
import { removeDuplicateSkills } from '@lichthof/domain/projects/skills';
import { TabListScreen } from '@/components/layout/TabListScreen';
import { ProjectCard } from '@/components/projects/ProjectCard';
import { ProjectFilters } from '@/components/projects/ProjectFilters';
import { SentApplicationCard } from '@/components/projects/SentApplicationCard';
import { CardListSkeleton } from '@/components/status/Skeleton';
import { StatusMessage } from '@/components/status/StatusMessage';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useOwnApplications } from '@/queries/projects/applications';
import { useOpenProjects, useOwnProjects } from '@/queries/projects/projects';
import type { ScreenProps } from '@/screens/screenProps';

const SCOPES = ['discover', 'mine', 'applied'] as const;

const renderRow: ListRenderItem<Project | Application> = ({ item }) =>
  'pitch' in item ? <SentApplicationCard application={item} /> : <ProjectCard project={item} />;

export function ProjectsScreen({ route, navigation }: ScreenProps<'Projects'>): ReactNode {
  const { t } = useTranslation();
  const { scope = 'discover', skill } = route.params ?? {};
  const [institution, setInstitution] = useState<InstitutionSummary>();
  const lists = {
    discover: useOpenProjects({ institutionId: institution?.id, skill }),
    mine: useOwnProjects(scope === 'mine'),
    applied: useOwnApplications(scope === 'applied'),
  };
  const createAction = { label: t('projects.create'), icon: Plus, onPress: () => navigation.navigate('CreateProject') };

  function clearFilters(): void {
    setInstitution(undefined);
    navigation.setParams({ skill: undefined });
  }

  function renderEmptyState(): ReactElement {
    const reason = scope === 'discover' && (institution || skill) ? 'filtered' : scope;
    const texts = { title: t(`projects.empty.${reason}.title`), message: t(`projects.empty.${reason}.message`) };
    if (reason === 'filtered') {
      return (
        <StatusMessage
          {...texts}
          icon={SearchX}
          action={{ label: t('projects.filter.clear'), onPress: clearFilters }}
          link={createAction}
        />
      );
    }
    if (reason === 'applied') {
      const action = {
        label: t('projects.empty.discoverAction'),
        onPress: () => navigation.setParams({ scope: 'discover' }),
      };
      return <StatusMessage {...texts} icon={Send} action={action} />;
    }
    return <StatusMessage {...texts} icon={Rocket} action={createAction} />;
  }

  return (
    <TabListScreen<Project | Application>
      title={t('projects.tab')}
      searchType="project"
      scopeControl={
        <SegmentedControl
          isOnHeader
          value={scope}
          onChange={(value) => navigation.setParams({ scope: value })}
          segments={SCOPES.map((value) => ({ value, label: t(`projects.scopes.${value}`) }))}
        />
      }
      list={lists[scope]}
      listHeader={
        scope === 'discover' && (
          <ProjectFilters
            institution={institution}
            skill={skill}
            skillSuggestions={removeDuplicateSkills(lists.discover.items.flatMap((project) => project.skills))}
            onInstitutionChange={setInstitution}
            onSkillChange={(value) => navigation.setParams({ skill: value })}
          />
        )
      }
      renderItem={renderRow}
      skeleton={<CardListSkeleton />}
      emptyState={renderEmptyState()}
      createAction={createAction}
    />
  );
}
