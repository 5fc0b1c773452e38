import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getDeadlineMs, type Deadline } from '@lichthof/domain/core/deadline';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lichthof/domain/core/time';
import {
  evaluateClosingTime,
  POLL_MAX_DURATION_MS,
  QUESTION_MAX_LENGTH,
  type PollFields,
} from '@lichthof/domain/polls/polls';
import { DeadlineField } from '@/components/forms/DeadlineField';
import { FormFooter } from '@/components/forms/FormFooter';
import { FormTextField } from '@/components/forms/TextField';
import { FormLayout } from '@/components/layout/FormLayout';
import { Notice } from '@/components/ui/Notice';
import { getErrorMessage, getRefusalMessage } from '@/i18n/errorMessages';
import { useServerClock } from '@/queries/core/serverClock';
import { pollFormSchema, type PollFormValues } from './pollFormSchema';
import { PollOptionsField } from './PollOptionsField';
import { PollSettingsFields } from './PollSettingsFields';

const DEADLINE_PRESETS = [
  { name: 'fiveMinutes', durationMs: 5 * MINUTE_MS },
  { name: 'hour', durationMs: HOUR_MS },
  { name: 'day', durationMs: DAY_MS },
  { name: 'week', durationMs: 7 * DAY_MS },
] as const;

interface PollFormProps {
  mode: 'create' | 'edit';
  initialValues: PollFormValues;
  isSubmitting: boolean;
  submitError: Error | null;
  onDirtyChange: (isDirty: boolean) => void;
  /** Receives valid, normalized fields, and the choice from which `closesAtMs` was computed. */
  onSubmit: (fields: PollFields, deadline: Deadline) => void;
}

export function PollForm({
  mode,
  initialValues,
  isSubmitting,
  submitError,
  onDirtyChange,
  onSubmit,
}: PollFormProps): ReactNode {
  const { t } = useTranslation();
  const getNowMs = useServerClock();
  const { control, formState, handleSubmit, setError, setFocus } = useForm<PollFormValues>({
    resolver: zodResolver(pollFormSchema),
    defaultValues: initialValues,
  });
  const { field: deadlineField, fieldState: deadlineState } = useController({ control, name: 'deadline' });
  const { value: shownDeadline, onChange: setDeadline } = deadlineField;
  const reportDirty = useEffectEvent(onDirtyChange);
  useEffect(() => reportDirty(formState.isDirty), [formState.isDirty]);

  function submitValues({ deadline, ...fields }: PollFormValues): void {
    const nowMs = getNowMs();
    const closesAtMs = getDeadlineMs(deadline, nowMs);
    const { status } = evaluateClosingTime(closesAtMs, nowMs);
    if (status === 'ok') onSubmit({ ...fields, closesAtMs }, deadline);
    else setError('deadline', { message: getRefusalMessage({ status }) });
  }

  const footer = (
    <FormFooter
      label={t(mode === 'create' ? 'polls.form.publish' : 'common.save')}
      error={submitError && getErrorMessage(submitError)}
      isBusy={isSubmitting}
      onSubmit={handleSubmit(submitValues)}
    />
  );

  return (
    <FormLayout footer={footer}>
      <FormTextField
        control={control}
        name="question"
        label={t('polls.form.question')}
        placeholder={t('polls.form.questionPlaceholder')}
        characterLimit={QUESTION_MAX_LENGTH}
        multiline
        style={styles.question}
      />
      <PollOptionsField control={control} onFocusOption={(index) => setFocus(`options.${index}.label`)} />
      <DeadlineField
        label={t('polls.form.closesAt')}
        value={shownDeadline}
        onChange={setDeadline}
        presets={DEADLINE_PRESETS.map(({ name, durationMs }) => ({
          label: t(`polls.form.presets.${name}`),
          durationMs,
        }))}
        minDurationMs={MINUTE_MS}
        maxDurationMs={POLL_MAX_DURATION_MS}
        error={deadlineState.error?.message}
      />
      {mode === 'create' && <PollSettingsFields control={control} />}
      <Notice message={t('polls.form.editHint')} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({ question: { minHeight: 48 } });
