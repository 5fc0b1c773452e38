import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Post } from '@lichthof/domain/feed/posts';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTargetStyle } from '@/components/ui/touchTarget';
import { showActionMenu } from '@/stores/overlays';
import { PostTags } from './PostTags';
import { usePostActions } from './usePostActions';

const MAX_SHOWN_TAG_COUNT = 3;

/** The comment count, the first tags and the menu of a post in a list. */
export function PostCardFooter({ post, onOpen }: { post: Post; onOpen: () => void }): ReactNode {
  const { t } = useTranslation();
  const getActions = usePostActions();
  return (
    <Row style={styles.footer}>
      <Row fills wraps gap={6}>
        <Touchable onPress={onOpen} style={styles.comments}>
          <Row gap={4}>
            <Icon icon={MessageSquare} size={16} color="textSecondary" />
            <Text variant="caption" color="textSecondary">
              {t('feed.comments.count', { count: post.commentCount })}
            </Text>
          </Row>
          {post.helpfulCommentId !== null && (
            <Row gap={4}>
              <Icon icon={CircleCheck} size={16} color="primary" />
              <Text variant="captionStrong" color="primary">
                {t('feed.post.hasHelpfulComment')}
              </Text>
            </Row>
          )}
        </Touchable>
        <PostTags tags={post.tags.slice(0, MAX_SHOWN_TAG_COUNT)} />
      </Row>
      <IconButton
        icon={Ellipsis}
        label={t('feed.post.options')}
        tone="plain"
        size={32}
        style={styles.menuButton}
        onPress={() => showActionMenu({ title: t('feed.post.title'), actions: getActions(post) })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-end' },
  comments: {
    ...getTargetStyle({ height: 28 }),
    maxWidth: '100%',
    marginRight: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 12,
  },
  menuButton: { marginVertical: -8, marginRight: -12 },
});
