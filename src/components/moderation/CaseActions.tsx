import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getAvailableMeasures,
  hasPendingActions,
  REVERSALS,
  type Measure,
  type ModerationCase,
} from '@lichthof/domain/moderation/cases';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/queries/accounts/session';
import { useResolveReport, useRevertMeasure } from '@/queries/moderation/moderation';
import { showMeasureSheet } from '@/stores/moderationSheet';
import { ACTION_STYLES } from './actionStyles';
import { ConfirmedActionButton } from './ConfirmedActionButton';

function DismissButton({ caseId }: { caseId: string }): ReactNode {
  const { mutate: resolveReport, isPending } = useResolveReport({ hasInlineError: false });
  return (
    <ConfirmedActionButton
      action="dismiss"
      isBusy={isPending}
      onConfirm={() => resolveReport({ reportId: caseId, action: 'dismiss' })}
    />
  );
}

function RevertButton({ caseId, measure }: { caseId: string; measure: Measure }): ReactNode {
  const { mutate: revertMeasure, isPending } = useRevertMeasure();
  return (
    <ConfirmedActionButton
      action={REVERSALS[measure]}
      isBusy={isPending}
      onConfirm={() => revertMeasure({ caseId, measure })}
    />
  );
}

/** The decisions for an open case, or the reversals for a decided one. */
export function CaseActions({ moderationCase }: { moderationCase: ModerationCase }): ReactNode {
  const { t } = useTranslation();
  const { id, ownerId, state, activeMeasures } = moderationCase;
  const isOwnCase = ownerId === useAccount().id;
  if (!hasPendingActions(moderationCase)) return null;
  if (isOwnCase) return <Notice message={t('moderation.refusals.ownCase')} />;
  return (
    // The key resets the busy state when the list recycles this row.
    <Row key={id} wraps>
      {state === 'open' ? (
        <>
          <DismissButton caseId={id} />
          {getAvailableMeasures(moderationCase).map((measure) => (
            <Button
              key={measure}
              isSmall
              tone={ACTION_STYLES[measure].tone}
              label={t(`moderation.${measure}.label`)}
              onPress={() => showMeasureSheet(moderationCase, measure)}
              style={styles.button}
            />
          ))}
        </>
      ) : (
        activeMeasures.map((measure) => <RevertButton key={measure} caseId={id} measure={measure} />)
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
