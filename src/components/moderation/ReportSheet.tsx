import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isFormerMember } from '@lichthof/domain/accountData/formerMember';
import { getFirstName, type Profile } from '@lichthof/domain/accounts/users';
import { REPORT_DETAILS_MAX_LENGTH, REPORT_REASONS, reportFieldsSchema } from '@lichthof/domain/moderation/reports';
import { getTargetContent, getTargetOwner, type ReportTarget } from '@lichthof/domain/moderation/targets';
import { FormTextField } from '@/components/forms/TextField';
import { StatusMessage } from '@/components/status/StatusMessage';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ErrorText } from '@/components/ui/Notice';
import { RadioRow } from '@/components/ui/RadioRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getErrorMessage, getValidationMessage } from '@/i18n/errorMessages';
import { useAccount } from '@/queries/accounts/session';
import { useSetBlocked } from '@/queries/blocking/blocks';
import { useCreateReport } from '@/queries/moderation/moderation';
import { playHaptic } from '@/services/haptics';
import { useIsBlocked } from '@/stores/blocks';
import { hideModerationSheet } from '@/stores/moderationSheet';
import { saveTextDraft, useTextDraft } from '@/stores/textDrafts';
import { showToast } from '@/stores/toast';
import { ItemInset } from './ItemInset';

interface ReportFormProps {
  target: ReportTarget;
  owner: Profile | null;
  onSent: () => void;
}

/** Saves the details as a draft while they are typed, so closing the sheet loses nothing. */
function ReportForm({ target, owner, onSent }: ReportFormProps): ReactNode {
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

function BlockOffer({ member }: { member: Profile }): ReactNode {
  const { t } = useTranslation();
  const { mutate: setBlocked, isPending, isIdle } = useSetBlocked();
  const wasBlockedBefore = useIsBlocked(member.id) && isIdle;

  function finishBlocking(): void {
    showToast(t('blocking.blocked', { name: member.displayName }));
    hideModerationSheet();
  }

  if (wasBlockedBefore) return null;
  return (
    <>
      <Text variant="bodySmall" color="textSecondary" isCentered>
        {t('moderation.report.blockOffer')}
      </Text>
      <Button
        tone="danger"
        icon={Ban}
        label={t('moderation.report.block', { name: getFirstName(member.displayName) })}
        isBusy={isPending}
        onPress={() => setBlocked({ memberId: member.id, isBlocked: true }, { onSuccess: finishBlocking })}
      />
    </>
  );
}

export function ReportSheet({ target }: { target: ReportTarget }): ReactNode {
  const { t } = useTranslation();
  const profile = getTargetOwner(target, useAccount().id);
  const owner = profile && !isFormerMember(profile.id) ? profile : null;
  const [isSent, setIsSent] = useState(false);
  return (
    <Sheet title={t(`moderation.report.titles.${target.type}`)} onClose={hideModerationSheet}>
      {isSent ? (
        <>
          <StatusMessage
            icon={ShieldCheck}
            title={t('moderation.report.sentTitle')}
            message={t('moderation.report.sentMessage')}
          />
          {owner && <BlockOffer member={owner} />}
          <Button label={t('common.done')} onPress={hideModerationSheet} />
        </>
      ) : (
        <ReportForm target={target} owner={owner} onSent={() => setIsSent(true)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ details: { minHeight: 24 } });
