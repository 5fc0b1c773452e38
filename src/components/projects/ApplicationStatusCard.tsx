import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Application } from '@lichthof/domain/projects/applications';
import { Button } from '@/components/ui/Button';
import { Card, SectionHeader } from '@/components/ui/Card';
import { LiveText } from '@/components/ui/LiveText';
import { Text } from '@/components/ui/Text';
import { useDecideApplication } from '@/queries/projects/applications';
import { showConfirmation } from '@/stores/overlays';
import { createStyles, RADII } from '@/theme/theme';
import { ApplicationStateBadge } from './ApplicationStateBadge';

/** The member's own application on the project's screen. */
export function ApplicationStatusCard({ application }: { application: Application }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id: applicationId, state, pitch } = application;
  const { mutate: decideApplication, isPending } = useDecideApplication();

  function confirmWithdrawal(): void {
    showConfirmation({
      title: t('projects.withdraw.title'),
      message: t('projects.withdraw.message'),
      confirmLabel: t('projects.withdraw.action'),
      isDestructive: true,
      onConfirm: () => decideApplication({ applicationId, decision: 'withdrawn' }),
    });
  }

  return (
    <Card>
      <SectionHeader title={t('projects.apply.title')}>
        <ApplicationStateBadge state={state} />
      </SectionHeader>
      <LiveText variant="bodySmall" color="textSecondary">
        {t(`projects.stateMessages.${state}`)}
      </LiveText>
      <View style={styles.pitch}>
        <Text variant="bodySmall" selectable>
          {pitch}
        </Text>
      </View>
      {state === 'pending' && (
        <Button
          isSmall
          tone="danger"
          label={t('projects.withdraw.action')}
          isBusy={isPending}
          onPress={confirmWithdrawal}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pitch: { padding: 12, borderRadius: RADII.inset, backgroundColor: colors.surfaceMuted },
}));
