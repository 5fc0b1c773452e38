import type { ListRenderItemInfo } from '@shopify/flash-list';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Application } from '@lichthof/domain/projects/applications';
import { hasOneRoleLeft, type Project } from '@lichthof/domain/projects/projects';
import { ActionBar } from '@/components/layout/ActionBar';
import { HiddenNotice } from '@/components/moderation/HiddenNotice';
import { CardListSkeleton } from '@/components/status/Skeleton';
import { StatusMessage } from '@/components/status/StatusMessage';
import { useListProps } from '@/components/status/useListProps';
import { SectionHeader } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { joinDetails } from '@/i18n/format';
import { useReceivedApplications } from '@/queries/projects/applications';
import { OwnerActions } from './OwnerActions';
import { ProjectDetailLayout } from './ProjectDetailLayout';
import { formatVacancy } from './projectLabels';
import { ProjectOverview } from './ProjectOverview';
import { ReceivedApplicationCard } from './ReceivedApplicationCard';
import { TeamChatButton } from './TeamChatButton';

type OwnerTab = 'overview' | 'applications';

export function OwnerProjectView({ project, onDelete }: { project: Project; onDelete: () => void }): ReactNode {
  const { t } = useTranslation();
  const [tab, setTab] = useState<OwnerTab>(project.pendingCount > 0 ? 'applications' : 'overview');
  const applications = useReceivedApplications(project);
  const isOpen = project.status === 'open';
  const isLastRole = hasOneRoleLeft(project);
  const loadedPendingCount = applications.items.filter(({ state }) => state === 'pending').length;
  // The stored count includes blocked applicants, so the rows are more exact once all of them are loaded.
  const isComplete = applications.status === 'ready' && applications.nextPageStatus === 'none';
  const pendingCount = isComplete ? loadedPendingCount : project.pendingCount;
  const isReviewing = tab === 'applications' && pendingCount > 0;
  const listProps = useListProps(applications, {
    skeleton: <CardListSkeleton count={2} />,
    emptyState: (
      <StatusMessage
        icon={Inbox}
        title={t('projects.review.emptyTitle')}
        message={t(isOpen ? 'projects.review.emptyMessage' : 'projects.review.emptyClosedMessage')}
      />
    ),
  });

  function renderApplication({ item, index }: ListRenderItemInfo<Application>): ReactElement {
    const isFirstDecided = index === loadedPendingCount;
    return (
      <Column gap={8}>
        {isFirstDecided && <SectionHeader title={t('projects.review.decided')} />}
        <ReceivedApplicationCard application={item} canAccept={isOpen && !project.hidden} isLastRole={isLastRole} />
      </Column>
    );
  }

  const tabs = (
    <SegmentedControl
      isRaised
      value={tab}
      onChange={setTab}
      segments={[
        { value: 'overview', label: t('projects.detail.overview') },
        { value: 'applications', label: t('projects.detail.applications'), count: pendingCount },
      ]}
    />
  );

  return (
    <ProjectDetailLayout
      project={project}
      details={joinDetails(t('projects.detail.ownProject'), formatVacancy(project))}
      actions={<OwnerActions project={project} onDelete={onDelete} />}
      tabs={tabs}
      listProps={tab === 'applications' ? { ...listProps, renderItem: renderApplication } : undefined}
      footer={
        project.acceptedCount > 0 &&
        !isReviewing && (
          <ActionBar>
            <TeamChatButton conversationId={project.teamChatId} />
          </ActionBar>
        )
      }
    >
      {project.hidden && <HiddenNotice />}
      {tab === 'overview' && <ProjectOverview project={project} />}
      {isReviewing && isLastRole && !project.hidden && (
        <Notice tone="caution" message={t('projects.review.lastRoleNotice')} />
      )}
    </ProjectDetailLayout>
  );
}
