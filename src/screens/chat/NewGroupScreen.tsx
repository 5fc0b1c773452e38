import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createGroupRequestSchema, GROUP_NAME_MAX_LENGTH, type CreateGroupRequest } from '@lichthof/domain/chat/groups';
import { MemberPicker } from '@/components/chat/MemberPicker';
import { FormFooter } from '@/components/forms/FormFooter';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { ActionBar } from '@/components/layout/ActionBar';
import { KeyboardLayout } from '@/components/layout/KeyboardLayout';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { getErrorMessage, getValidationMessage } from '@/i18n/errorMessages';
import { useCreateGroup } from '@/queries/chat/groups';
import type { ScreenProps } from '@/screens/screenProps';

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const { mutate: createGroup, isPending, isSuccess, error } = useCreateGroup();
  const { control, handleSubmit, formState } = useForm<CreateGroupRequest>({
    resolver: zodResolver(createGroupRequestSchema),
    defaultValues: { id, name: '', memberIds: [] },
  });
  const { field: members, fieldState: membersState } = useController({ control, name: 'memberIds' });
  const submitForm = handleSubmit((request) => createGroup(request));
  useDiscardGuard(formState.isDirty && !isSuccess);

  // Runs after the render that lifts the discard guard.
  useEffect(() => {
    if (isSuccess) navigation.replace('ChatRoom', { conversationId: id });
  }, [isSuccess, navigation, id]);

  return (
    <Screen background="surface">
      <KeyboardLayout>
        <TopBar isModal title={t('chat.group.new')} />
        <OfflineBanner />
        <MemberPicker
          selectedIds={members.value}
          onChange={members.onChange}
          header={
            <FormTextField
              control={control}
              name="name"
              label={t('chat.group.name')}
              placeholder={t('chat.group.namePlaceholder')}
              characterLimit={GROUP_NAME_MAX_LENGTH}
            />
          }
        />
        <ActionBar>
          <FormFooter
            label={t('chat.group.create')}
            error={getValidationMessage(membersState.error?.message) ?? (error && getErrorMessage(error))}
            isBusy={isPending}
            onSubmit={submitForm}
          />
        </ActionBar>
      </KeyboardLayout>
    </Screen>
  );
}
