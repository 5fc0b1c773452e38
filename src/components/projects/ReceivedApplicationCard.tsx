import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenDirectChat } from '@/components/chat/useOpenDirectChat';
import { AuthorRow } from '@/components/members/AuthorRow';
import { createReportAction } from '@/components/moderation/reportAction';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { LinkedText } from '@/components/ui/LinkedText';
import { joinDetails } from '@/i18n/format';
import { showActionMenu } from '@/stores/overlays';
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

  function openMenu(): void {
    const messageAction = {
      label: t('projects.review.message'),
      icon: MessageCircle,
      onPress: () => openChat({ userId: applicant.id, contextRef: { type: 'project', id: projectId } }),
    };
    const reportAction = createReportAction({ type: 'application', item: props.application });
    showActionMenu({ title: applicant.displayName, actions: [messageAction, reportAction] });
  }

  const isPending = state === 'pending';
  return (
    <Card>
      <AuthorRow profile={applicant} details={details} badge={!isPending && <ApplicationStateBadge state={state} />}>
        <IconButton
          tone="plain"
          icon={Ellipsis}
          label={t('projects.review.menu', { name: applicant.displayName })}
          onPress={openMenu}
          style={styles.menuButton}
        />
      </AuthorRow>
      {isPending && <LinkedText text={pitch} variant="bodySmall" selectable />}
      {/* The key resets the busy state when the list recycles this row. */}
      {isPending && <DecisionButtons key={id} {...props} />}
    </Card>
  );
});

const styles = StyleSheet.create({ menuButton: { marginRight: -10 } });
