import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getFirstName } from '@lichthof/domain/accounts/users';
import { applyRequestSchema, PITCH_MAX_LENGTH, PITCH_MIN_LENGTH } from '@lichthof/domain/projects/applications';
import type { Project } from '@lichthof/domain/projects/projects';
import { FormTextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useRequestPushPermission } from '@/queries/notifications/push';
import { getPitchDraftKey, useApplyToProject } from '@/queries/projects/applications';
import { playHaptic } from '@/services/haptics';
import { saveTextDraft, useTextDraft } from '@/stores/textDrafts';
import { showToast } from '@/stores/toast';
import { createStyles, RADII } from '@/theme/theme';
import { ProjectHeading } from './ProjectHeading';
import { formatOwner } from './projectLabels';

/** Saves the pitch as a draft while it is typed, so closing the sheet loses nothing. */
export function ApplySheet({ project, onClose }: { project: Project; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const draftKey = getPitchDraftKey(project.id);
  const draft = useTextDraft(draftKey);
  const requestPushPermission = useRequestPushPermission();
  const { mutate: applyToProject, isPending, error } = useApplyToProject();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(applyRequestSchema),
    defaultValues: { projectId: project.id, pitch: draft?.text ?? '' },
  });

  function finishApplication(): void {
    playHaptic('success');
    showToast(t('projects.apply.sent'));
    requestPushPermission();
    onClose();
  }

  const submitForm = handleSubmit((request) => applyToProject(request, { onSuccess: finishApplication }));
  return (
    <Sheet title={t('projects.apply.title')} onClose={onClose}>
      <View style={styles.inset}>
        <ProjectHeading project={project} details={formatOwner(project)} />
      </View>
      <FormTextField
        control={control}
        name="pitch"
        label={t('projects.apply.pitch')}
        placeholder={t('projects.apply.placeholder')}
        hint={t('projects.apply.hint', { minLength: PITCH_MIN_LENGTH, name: getFirstName(project.owner.displayName) })}
        characterLimit={PITCH_MAX_LENGTH}
        error={error ? getErrorMessage(error) : undefined}
        multiline
        onChangeText={(text) => saveTextDraft(draftKey, text)}
      />
      <Button label={t('projects.apply.submit')} isBusy={isPending} onPress={() => void submitForm()} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  inset: { padding: 8, borderRadius: RADII.card, backgroundColor: colors.surfaceMuted },
}));
