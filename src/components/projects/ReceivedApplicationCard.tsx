import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Application } from '@lichthof/domain/projects/applications';
import { useOpenDirectChat } from '@/components/chat/useOpenDirectChat';
import { AuthorRow } from '@/components/members/AuthorRow';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { LinkedText } from '@/components/ui/LinkedText';
import { joinDetails } from '@/i18n/format';
import { useDecideApplication } from '@/queries/projects/applications';
import { showConfirmation } from '@/stores/overlays';
import { ApplicationStateBadge } from './ApplicationStateBadge';

interface ReceivedApplicationProps {
  application: Application;
  canAccept: boolean;
  isLastRole: boolean;
}

function DecisionButtons({ application, canAccept, isLastRole }: ReceivedApplicationProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: decideApplication, isPending, variables } = useDecideApplication();
  const applicationId = application.id;
  const name = application.applicant.displayName;
  const sentDecision = isPending ? variables.decision : null;
  const acceptApplication = (): void => decideApplication({ applicationId, decision: 'accepted' });

  function confirmLastRole(): void {
    showConfirmation({
      title: t('projects.review.lastRoleTitle', { name }),
      message: t('projects.review.lastRoleMessage'),
      confirmLabel: t('projects.review.lastRoleConfirm'),
      onConfirm: acceptApplication,
    });
  }

  function confirmDecline(): void {
    showConfirmation({
      title: t('projects.review.declineTitle', { name }),
      message: t('projects.review.declineMessage'),
      confirmLabel: t('projects.review.decline'),
      isDestructive: true,
      onConfirm: () => decideApplication({ applicationId, decision: 'declined' }),
    });
  }

  return (
    <Row>
      <Button
        isSmall
        tone="neutral"
        label={t('projects.review.decline')}
        isBusy={sentDecision === 'declined'}
        isDisabled={sentDecision === 'accepted'}
        onPress={confirmDecline}
        style={styles.button}
      />
      <Button
        isSmall
        icon={Check}
        label={t('projects.review.accept')}
        isBusy={sentDecision === 'accepted'}
        isDisabled={!canAccept || sentDecision === 'declined'}
        onPress={isLastRole ? confirmLastRole : acceptApplication}
        style={styles.button}
      />
    </Row>
  );
}

export const ReceivedApplicationCard = memo(function ReceivedApplicationCard(
  props: ReceivedApplicationProps,
): ReactNode {
  const { t } = useTranslation();
  const { openChat } = useOpenDirectChat();
  const { id, projectId, applicant, pitch, state } = props.application;
  const details = joinDetails(
    applicant.semester !== null && t('accounts.profile.semesterValue', { semester: applicant.semester }),
    applicant.institution.shortName,
  );
  if (state !== 'pending') {
    return (
      <Card>
        <AuthorRow profile={applicant} details={details} badge={<ApplicationStateBadge state={state} />}>
          <ReportButton tone="plain" target={{ type: 'application', item: props.application }} />
        </AuthorRow>
      </Card>
    );
  }
  return (
    <Card>
      <AuthorRow profile={applicant} details={details}>
        <IconButton
          tone="plain"
          icon={MessageCircle}
          label={t('projects.review.message', { name: applicant.displayName })}
          onPress={() => openChat({ userId: applicant.id, contextRef: { type: 'project', id: projectId } })}
        />
        <ReportButton tone="plain" target={{ type: 'application', item: props.application }} />
      </AuthorRow>
      <LinkedText text={pitch} variant="bodySmall" selectable />
      {/* The key resets the busy state when the list recycles this row. */}
      <DecisionButtons key={id} {...props} />
    </Card>
  );
});

const styles = StyleSheet.create({ button: { flex: 1 } });
