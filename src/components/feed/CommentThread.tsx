import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { commentBodySchema, type Comment } from '@lichthof/domain/feed/comments';
import type { Post } from '@lichthof/domain/feed/posts';
import { MessageComposer } from '@/components/forms/MessageComposer';
import { CardListSkeleton } from '@/components/status/Skeleton';
import { useListProps } from '@/components/status/useListProps';
import { SectionHeader } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useAccount } from '@/queries/accounts/session';
import { getCommentDraftKey, useComments, useCreateComment } from '@/queries/feed/comments';
import { showToast } from '@/stores/toast';
import { GUTTER } from '@/theme/theme';
import { CommentCard } from './CommentCard';
import { PostArticle } from './PostArticle';

/** A post, its live comments and the input for a new one. */
export function CommentThread({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<Comment>>(null);
  const isMotionReduced = useReducedMotion();
  const isOwnPost = post.authorId === useAccount().id;
  const comments = useComments(post);
  const { mutate: createComment, isPending, error } = useCreateComment(post.id);
  const listProps = useListProps(comments, {
    skeleton: <CardListSkeleton count={1} />,
    emptyState: <Notice tone="surface" icon={MessageSquare} message={t('feed.comments.empty')} />,
  });

  function showSentComment(): void {
    void KeyboardController.dismiss();
    if (comments.nextPageStatus === 'none') listRef.current?.scrollToEnd({ animated: !isMotionReduced });
    else showToast(t('feed.comments.sent'));
  }

  return (
    <>
      <FlashList
        ref={listRef}
        {...listProps}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap={16} style={styles.header}>
            <PostArticle post={post} />
            <SectionHeader title={t('feed.comments.count', { count: post.commentCount })} />
          </Column>
        }
        renderItem={({ item }) => (
          <CommentCard comment={item} isHelpful={item.id === post.helpfulCommentId} isOwnPost={isOwnPost} />
        )}
      />
      <MessageComposer
        draftKey={getCommentDraftKey(post.id)}
        placeholder={t('feed.comments.placeholder')}
        schema={commentBodySchema}
        isSending={isPending}
        error={error ? getErrorMessage(error) : undefined}
        onSend={(draft) => createComment(draft, { onSuccess: showSentComment })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  header: { paddingTop: 4, paddingBottom: 8 },
});
