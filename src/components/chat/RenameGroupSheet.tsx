import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { GroupConversation } from '@lichthof/domain/chat/conversations';
import { GROUP_NAME_MAX_LENGTH, updateGroupRequestSchema } from '@lichthof/domain/chat/groups';
import { FormTextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useUpdateGroup } from '@/queries/chat/groups';
import { saveTextDraft, useTextDraft } from '@/stores/textDrafts';

/** Saves the name as a draft while it is typed, so closing the sheet loses nothing. */
export function RenameGroupSheet({ group, onClose }: { group: GroupConversation; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const draftKey = `groupName:${group.id}`;
  const draft = useTextDraft(draftKey);
  const { mutate: updateGroup, isPending, error } = useUpdateGroup({ hasInlineError: true });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(updateGroupRequestSchema),
    defaultValues: { conversationId: group.id, name: draft?.text ?? group.name },
  });

  function finishRenaming(): void {
    saveTextDraft(draftKey, '');
    onClose();
  }

  const submitForm = handleSubmit((request) => updateGroup(request, { onSuccess: finishRenaming }));
  return (
    <Sheet title={t('chat.group.rename')} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label={t('chat.group.name')}
        characterLimit={GROUP_NAME_MAX_LENGTH}
        error={error ? getErrorMessage(error) : undefined}
        autoFocus
        onChangeText={(name) => saveTextDraft(draftKey, name === group.name ? '' : name)}
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('common.save')} isBusy={isPending} onPress={() => void submitForm()} />
    </Sheet>
  );
}
