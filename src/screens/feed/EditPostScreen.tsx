import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostForm } from '@/components/feed/PostForm';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useUpdatePost } from '@/queries/feed/posts';
import { useUploader } from '@/queries/media/uploads';
import type { ScreenProps } from '@/screens/screenProps';
import type { PostContent } from '@/stores/postDrafts';

export function EditPostScreen({ route }: ScreenProps<'EditPost'>): ReactNode {
  const { id, type, title, body, tags, attachments } = route.params.post;
  const { t } = useTranslation();
  const uploader = useUploader('post');
  const { mutate: updatePost, isPending, error } = useUpdatePost(id);
  const [changedContent, setChangedContent] = useState<PostContent | null>(null);
  const leaveScreen = useDiscardGuard(changedContent !== null, () =>
    uploader.discardFiles(changedContent?.files ?? []),
  );
  return (
    <Screen background="surface">
      <TopBar isModal title={t('feed.form.editTitle')} />
      <OfflineBanner detail={t('feed.form.editOfflineDetail')} />
      <PostForm
        initialContent={{ fields: { type, title, body, tags }, files: attachments }}
        submitLabel={t('common.save')}
        isSubmitting={isPending}
        submitError={error ? getErrorMessage(error) : undefined}
        onChange={setChangedContent}
        onSubmit={(content) => updatePost(content, { onSuccess: leaveScreen })}
      />
    </Screen>
  );
}
