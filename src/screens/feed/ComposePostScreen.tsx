import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PostForm } from '@/components/feed/PostForm';
import { usePausedDraft } from '@/components/forms/usePausedDraft';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { useRequestPushPermission } from '@/queries/notifications/push';
import type { ScreenProps } from '@/screens/screenProps';
import { postDrafts, type PostContent } from '@/stores/postDrafts';

function openDraft(draftId: string | undefined): PostContent & { id: string } {
  const storedDraft = draftId === undefined ? postDrafts.findUnfinishedDraft() : postDrafts.getDraft(draftId);
  return storedDraft ?? { id: randomUUID(), fields: { type: 'question', title: '', body: '', tags: [] }, files: [] };
}

/** Saves every change to a draft. Publishing queues that draft, and the feed shows its progress. */
export function ComposePostScreen({ route, navigation }: ScreenProps<'ComposePost'>): ReactNode {
  const { t } = useTranslation();
  const requestPushPermission = useRequestPushPermission();
  const [draft] = useState(() => openDraft(route.params?.draftId));
  usePausedDraft(postDrafts, draft.id);

  function publishPost(content: PostContent): void {
    postDrafts.queueDraft(draft.id, content);
    requestPushPermission();
    navigation.goBack();
  }

  return (
    <Screen background="surface">
      <TopBar isModal title={t('feed.form.newTitle')} />
      <OfflineBanner detail={t('feed.form.offlineDetail')} />
      <PostForm
        initialContent={draft}
        submitLabel={t('feed.form.publish')}
        onChange={(content) => postDrafts.saveDraft(draft.id, content)}
        onSubmit={publishPost}
      />
    </Screen>
  );
}
