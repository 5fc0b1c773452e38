import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { COMMENT_MAX_LENGTH, updateCommentRequestSchema } from '@lichthof/domain/feed/comments';
import { FormFooter } from '@/components/forms/FormFooter';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { FormLayout } from '@/components/layout/FormLayout';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useUpdateComment } from '@/queries/feed/comments';
import type { ScreenProps } from '@/screens/screenProps';

export function EditCommentScreen({ route }: ScreenProps<'EditComment'>): ReactNode {
  const { t } = useTranslation();
  const { mutate: updateComment, isPending, error } = useUpdateComment();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(updateCommentRequestSchema),
    defaultValues: route.params,
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit((request) => updateComment(request, { onSuccess: leaveScreen }));
  return (
    <Screen background="surface">
      <TopBar isModal title={t('feed.comments.editTitle')} />
      <OfflineBanner detail={t('feed.form.editOfflineDetail')} />
      <FormLayout
        footer={
          <FormFooter
            label={t('common.save')}
            error={error && getErrorMessage(error)}
            isBusy={isPending}
            onSubmit={submitForm}
          />
        }
      >
        <FormTextField
          control={control}
          name="body"
          label={t('feed.comments.title')}
          characterLimit={COMMENT_MAX_LENGTH}
          multiline
          autoFocus
        />
      </FormLayout>
    </Screen>
  );
}
