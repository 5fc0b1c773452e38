import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getFirstName, type Profile } from '@lichthof/domain/accounts/users';
import { REPORT_DETAILS_MAX_LENGTH, REPORT_REASONS, reportFieldsSchema } from '@lichthof/domain/moderation/reports';
import { getTargetContent, type ReportTarget } from '@lichthof/domain/moderation/targets';
import { FormTextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ErrorText } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { Text } from '@/components/ui/Text';
import { getErrorMessage, getValidationMessage } from '@/i18n/errorMessages';
import { useCreateReport } from '@/queries/moderation/moderation';
import { playHaptic } from '@/services/haptics';
import { saveTextDraft, useTextDraft } from '@/stores/textDrafts';
import { ItemInset } from './ItemInset';

interface ReportFormProps {
  target: ReportTarget;
  owner: Profile | null;
  onSent: () => void;
}

/** Saves the details as a draft while they are typed, so closing the sheet loses nothing. */
export function ReportForm({ target, owner, onSent }: ReportFormProps): ReactNode {
  const { t } = useTranslation();
  const draftKey = `report:${target.type}:${target.item.id}`;
  const draft = useTextDraft(draftKey);
  const [id] = useState(() => randomUUID());
  const { mutate: createReport, isPending, error } = useCreateReport();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportFieldsSchema),
    defaultValues: { details: draft?.text ?? '' },
  });
  const { field: reasonField, fieldState: reasonState } = useController({ control, name: 'reason' });
  const { title, text, coverKey } = getTargetContent(target);

  function finishReport(): void {
    playHaptic('success');
    saveTextDraft(draftKey, '');
    onSent();
  }

  const submitForm = handleSubmit((fields) =>
    createReport({ ...fields, id, targetType: target.type, targetId: target.item.id }, { onSuccess: finishReport }),
  );
  return (
    <>
      <ItemInset
        owner={owner && { ...owner, institutionName: owner.institution.shortName }}
        title={title}
        text={text}
        coverKey={coverKey}
      />
      <Column gap={4}>
        <SectionHeader title={t('moderation.report.question')} />
        <Column role="radiogroup" aria-label={t('moderation.report.question')}>
          {REPORT_REASONS.map((reason) => (
            <RadioRow
              key={reason}
              label={t(`moderation.reasons.${reason}`)}
              isSelected={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </Column>
        <ErrorText message={getValidationMessage(reasonState.error?.message)} />
      </Column>
      <FormTextField
        control={control}
        name="details"
        label={t('moderation.report.details')}
        characterLimit={REPORT_DETAILS_MAX_LENGTH}
        multiline
        style={styles.details}
        onChangeText={(details) => saveTextDraft(draftKey, details)}
      />
      <Row>
        <Icon icon={EyeOff} size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          {owner
            ? t('moderation.report.confidential', { name: getFirstName(owner.displayName) })
            : t('moderation.report.confidentialWithoutName')}
        </Text>
      </Row>
      <ErrorText message={error && getErrorMessage(error)} />
      <Button label={t('moderation.report.submit')} isBusy={isPending} onPress={() => void submitForm()} />
    </>
  );
}

const styles = StyleSheet.create({ details: { minHeight: 24 } });
