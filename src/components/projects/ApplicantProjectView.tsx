import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Project } from '@lichthof/domain/projects/projects';
import { useOpenDirectChat } from '@/components/chat/useOpenDirectChat';
import { ActionBar } from '@/components/layout/ActionBar';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { joinDetails } from '@/i18n/format';
import { useOwnApplication } from '@/queries/projects/applications';
import { ApplicationStatusCard } from './ApplicationStatusCard';
import { ApplySheet } from './ApplySheet';
import { ProjectDetailLayout } from './ProjectDetailLayout';
import { formatVacancy } from './projectLabels';
import { ProjectOverview } from './ProjectOverview';
import { TeamChatButton } from './TeamChatButton';

/** A project as every member but its owner sees it. */
export function ApplicantProjectView({ project }: { project: Project }): ReactNode {
  const { t } = useTranslation();
  const application = useOwnApplication(project.id);
  const { openChat, isPending: isOpeningChat } = useOpenDirectChat();
  const [isApplying, setIsApplying] = useState(false);

  const footer = (
    <ActionBar>
      <Row wraps>
        <Button
          tone="tonal"
          icon={MessageCircle}
          label={t('projects.detail.messageOwner')}
          isBusy={isOpeningChat}
          onPress={() => openChat({ userId: project.ownerId, contextRef: { type: 'project', id: project.id } })}
          style={styles.action}
        />
        {!application && project.status === 'open' && (
          <Button
            icon={Send}
            label={t('projects.apply.action')}
            onPress={() => setIsApplying(true)}
            style={styles.action}
          />
        )}
        {application?.state === 'accepted' && (
          <View style={styles.action}>
            <TeamChatButton conversationId={application.teamChatId} />
          </View>
        )}
      </Row>
    </ActionBar>
  );

  return (
    <>
      <ProjectDetailLayout
        project={project}
        details={joinDetails(project.owner.institution.shortName, formatVacancy(project))}
        actions={<ReportButton target={{ type: 'project', item: project }} />}
        footer={footer}
      >
        {application && <ApplicationStatusCard application={application} />}
        {application === null && project.status === 'closed' && (
          <Notice icon={Lock} tone="surface" message={t('projects.detail.closedNotice')} />
        )}
        <ProjectOverview project={project} />
      </ProjectDetailLayout>
      {isApplying && <ApplySheet project={project} onClose={() => setIsApplying(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
