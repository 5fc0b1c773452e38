import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Post } from '@lichthof/domain/feed/posts';
import { isImage } from '@lichthof/domain/media/media';
import { MediaImage } from '@/components/media/MediaImage';
import { PdfRow } from '@/components/media/PdfRow';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTargetStyle } from '@/components/ui/touchTarget';
import { RADII } from '@/theme/theme';
import { PostAuthorRow } from './PostAuthorRow';
import { PostTags } from './PostTags';

const MAX_SHOWN_TAG_COUNT = 3;

function PostPreview({ post }: { post: Post }): ReactNode {
  const photos = post.attachments.filter(isImage);
  const [pdf] = post.attachments;
  if (photos.length > 0) {
    return (
      <Row gap={6} style={styles.attachments}>
        {photos.map(({ key }, index) => (
          <MediaImage
            key={key}
            mediaKey={key}
            style={[styles.photo, index === 0 && styles.firstPhoto, photos.length === 1 && styles.singlePhoto]}
          />
        ))}
      </Row>
    );
  }
  return (
    <>
      {post.body !== '' && (
        <Text color="textSecondary" numberOfLines={2}>
          {post.body}
        </Text>
      )}
      {pdf && <PdfRow attachment={pdf} />}
    </>
  );
}

export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPost = (): void => navigation.navigate('PostDetail', { postId: post.id });
  return (
    <Card>
      <PostAuthorRow post={post} />
      <Touchable onPress={openPost} style={styles.content}>
        <Text variant="headline" numberOfLines={3}>
          {post.title}
        </Text>
        <PostPreview post={post} />
      </Touchable>
      <Row wraps gap={6}>
        <Touchable onPress={openPost} style={styles.comments}>
          <Icon icon={MessageSquare} size={16} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {t('feed.comments.count', { count: post.commentCount })}
          </Text>
          {post.helpfulCommentId !== null && (
            <Row gap={4} style={styles.helpful}>
              <Icon icon={CircleCheck} size={16} color="primary" />
              <Text variant="captionStrong" color="primary">
                {t('feed.post.hasHelpfulComment')}
              </Text>
            </Row>
          )}
        </Touchable>
        <PostTags tags={post.tags.slice(0, MAX_SHOWN_TAG_COUNT)} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: 6 },
  attachments: { marginTop: 4 },
  photo: { flex: 1, height: 132, borderRadius: RADII.inset },
  singlePhoto: { height: 184 },
  firstPhoto: { flex: 1.6 },
  comments: {
    ...getTargetStyle({ height: 28 }),
    maxWidth: '100%',
    marginRight: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 4,
  },
  helpful: { marginLeft: 8 },
});
