import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenDirectChat } from '@/components/chat/useOpenDirectChat';
import { AuthorRow } from '@/components/members/AuthorRow';
import { ReportButton } from '@/components/moderation/ReportButton';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { LinkedText } from '@/components/ui/LinkedText';
import { joinDetails } from '@/i18n/format';
import { ApplicationStateBadge } from './ApplicationStateBadge';
import { DecisionButtons, type DecisionProps } from './DecisionButtons';

export const ReceivedApplicationCard = memo(function ReceivedApplicationCard(props: DecisionProps): ReactNode {
  const { t } = useTranslation();
  const { openChat } = useOpenDirectChat();
  const { id, projectId, applicant, pitch, state } = props.application;
  const details = joinDetails(
    applicant.semester !== null && t('accounts.profile.semesterValue', { semester: applicant.semester }),
    applicant.institution.shortName,
  );
  const reportButton = <ReportButton tone="plain" target={{ type: 'application', item: props.application }} />;
  if (state !== 'pending') {
    return (
      <Card>
        <AuthorRow profile={applicant} details={details}>
          {reportButton}
        </AuthorRow>
        <Row>
          <ApplicationStateBadge state={state} />
        </Row>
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
        {reportButton}
      </AuthorRow>
      <LinkedText text={pitch} variant="bodySmall" selectable />
      {/* The key resets the busy state when the list recycles this row. */}
      <DecisionButtons key={id} {...props} />
    </Card>
  );
});
