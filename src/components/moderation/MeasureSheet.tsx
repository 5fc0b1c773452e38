import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  EXPLANATION_MAX_LENGTH,
  getAvailableMeasures,
  measureFieldsSchema,
  type Measure,
  type ModerationCase,
} from '@lichthof/domain/moderation/cases';
import { FormTextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useResolveReport } from '@/queries/moderation/moderation';
import { playHaptic } from '@/services/haptics';
import { hideModerationSheet } from '@/stores/moderationSheet';
import { saveTextDraft, useTextDraft } from '@/stores/textDrafts';
import { showToast } from '@/stores/toast';
import { ACTION_STYLES } from './actionStyles';
import { EvidenceInset } from './ItemInset';

/** Asks for the explanation that the affected member receives. It is kept as a draft until it is sent. */
export function MeasureSheet({
  moderationCase,
  measure,
}: {
  moderationCase: ModerationCase;
  measure: Measure;
}): ReactNode {
  const { t } = useTranslation();
  const draftKey = `explanation:${moderationCase.id}`;
  const draft = useTextDraft(draftKey);
  const canAlsoHide = measure === 'suspend' && getAvailableMeasures(moderationCase).includes('hide');
  const { mutate: resolveReport, isPending, error } = useResolveReport({ hasInlineError: true });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(measureFieldsSchema),
    defaultValues: { explanation: draft?.text ?? '', alsoHide: canAlsoHide },
  });
  const { field: alsoHideField } = useController({ control, name: 'alsoHide' });

  function finishDecision(): void {
    playHaptic('success');
    saveTextDraft(draftKey, '');
    showToast(t(`moderation.${measure}.done`));
    hideModerationSheet();
  }

  const submitForm = handleSubmit((fields) =>
    resolveReport({ ...fields, reportId: moderationCase.id, action: measure }, { onSuccess: finishDecision }),
  );
  return (
    <Sheet title={t(`moderation.${measure}.title`)} onClose={hideModerationSheet}>
      <EvidenceInset evidence={moderationCase.evidence} />
      <FormTextField
        control={control}
        name="explanation"
        label={t('moderation.explanation.label')}
        placeholder={t('moderation.explanation.placeholder')}
        hint={t('moderation.explanation.hint')}
        characterLimit={EXPLANATION_MAX_LENGTH}
        multiline
        onChangeText={(text) => saveTextDraft(draftKey, text)}
      />
      {canAlsoHide && (
        <RadioRow
          role="checkbox"
          label={t('moderation.suspend.alsoHide')}
          isSelected={alsoHideField.value === true}
          onPress={() => alsoHideField.onChange(!alsoHideField.value)}
        />
      )}
      <ErrorText message={error && getErrorMessage(error)} />
      <Button
        {...ACTION_STYLES[measure]}
        label={t(`moderation.${measure}.title`)}
        isBusy={isPending}
        onPress={() => void submitForm()}
      />
    </Sheet>
  );
}
