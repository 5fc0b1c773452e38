import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Application } from '@lichthof/domain/projects/applications';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useDecideApplication } from '@/queries/projects/applications';
import { showConfirmation } from '@/stores/overlays';

export interface DecisionProps {
  application: Application;
  canAccept: boolean;
  isLastRole: boolean;
}

export function DecisionButtons({ application, canAccept, isLastRole }: DecisionProps): ReactNode {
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
    <Row wraps>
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

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '40%' } });
