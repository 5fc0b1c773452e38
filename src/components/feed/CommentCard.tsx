import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Comment } from '@lichthof/domain/feed/comments';
import { createDeleteAction } from '@/components/forms/deleteAction';
import { AuthorRow } from '@/components/members/AuthorRow';
import { createReportAction } from '@/components/moderation/reportAction';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { LinkedText } from '@/components/ui/LinkedText';
import { formatAge, joinDetails } from '@/i18n/format';
import { useAccount } from '@/queries/accounts/session';
import { useDeleteComment, useMarkCommentHelpful } from '@/queries/feed/comments';
import { showActionMenu, type MenuAction } from '@/stores/overlays';
import { createStyles } from '@/theme/theme';

interface CommentCardProps {
  comment: Comment;
  isHelpful: boolean;
  isOwnPost: boolean;
}

export const CommentCard = memo(function CommentCard({ comment, isHelpful, isOwnPost }: CommentCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOwnComment = comment.authorId === useAccount().id;
  const { mutate: markHelpful } = useMarkCommentHelpful(comment.postId);
  const { mutate: deleteComment } = useDeleteComment();

  const actions: MenuAction[] = [];
  if (isOwnPost && isHelpful) {
    actions.push({ label: t('feed.comments.clearHelpful'), icon: CircleX, onPress: () => markHelpful(null) });
  }
  if (isOwnComment) {
    actions.push(
      {
        label: t('common.edit'),
        icon: Pencil,
        onPress: () => navigation.navigate('EditComment', { commentId: comment.id, body: comment.body }),
      },
      createDeleteAction({
        title: t('feed.comments.deleteTitle'),
        message: t('feed.comments.deleteMessage'),
        onConfirm: () => deleteComment(comment.id),
      }),
    );
  } else {
    actions.push(createReportAction({ type: 'comment', item: comment }));
  }
  const details = joinDetails(formatAge(comment.createdAtMs), comment.editedAtMs !== null && t('common.edited'));

  return (
    <Card style={[styles.card, isHelpful && styles.helpfulCard]}>
      <AuthorRow
        profile={comment.author}
        details={details}
        badge={isHelpful && <Badge icon={Check} label={t('feed.comments.helpful')} tone="primary" />}
      >
        <IconButton
          icon={Ellipsis}
          label={t('feed.comments.options')}
          tone="plain"
          size={32}
          style={styles.menuButton}
          onPress={() => showActionMenu({ title: t('feed.comments.title'), actions })}
        />
      </AuthorRow>
      <LinkedText text={comment.body} variant="bodySmall" selectable />
      {isOwnPost && !isOwnComment && !isHelpful && (
        <Row>
          <Chip label={t('feed.comments.markHelpful')} icon={CircleCheck} onPress={() => markHelpful(comment.id)} />
        </Row>
      )}
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 14.5, gap: 10, borderWidth: 1.5, borderColor: 'transparent' },
  menuButton: { alignSelf: 'flex-start', marginTop: -10, marginRight: -12 },
  helpfulCard: { borderColor: colors.primary },
}));
