import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Post } from '@lichthof/domain/feed/posts';
import { isImage } from '@lichthof/domain/media/media';
import { MediaImage } from '@/components/media/MediaImage';
import { PdfRow } from '@/components/media/PdfRow';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getTargetStyle } from '@/components/ui/touchTarget';
import { RADII } from '@/theme/theme';
import { PostAuthorRow } from './PostAuthorRow';
import { PostCardFooter } from './PostCardFooter';

const HEADLINE_HEIGHT = 23;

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
      <PostCardFooter post={post} onOpen={openPost} />
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { ...getTargetStyle({ height: HEADLINE_HEIGHT }), gap: 6 },
  attachments: { marginTop: 4 },
  photo: { flex: 1, height: 132, borderRadius: RADII.inset },
  singlePhoto: { height: 184 },
  firstPhoto: { flex: 1.6 },
});
