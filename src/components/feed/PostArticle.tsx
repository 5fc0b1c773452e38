import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Post } from '@lichthof/domain/feed/posts';
import { isImage, type Attachment } from '@lichthof/domain/media/media';
import { MediaImage } from '@/components/media/MediaImage';
import { PdfRow } from '@/components/media/PdfRow';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { LinkedText } from '@/components/ui/LinkedText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenFile } from '@/queries/media/downloads';
import { RADII } from '@/theme/theme';
import { PostAuthorRow } from './PostAuthorRow';
import { PostTags } from './PostTags';

function PhotoGrid({ photos }: { photos: Attachment[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSingle = photos.length === 1;
  return (
    <Row wraps gap={6}>
      {photos.map(({ key }, index) => (
        <Touchable
          key={key}
          aria-label={t('media.photoPosition', { position: index + 1, total: photos.length })}
          onPress={() => navigation.navigate('PhotoViewer', { photos, initialIndex: index })}
          style={styles.photoButton}
        >
          <MediaImage
            mediaKey={key}
            size={isSingle ? 'original' : 'thumbnail'}
            style={[styles.photo, isSingle && styles.singlePhoto]}
          />
        </Touchable>
      ))}
    </Row>
  );
}

function PdfButton({ attachment }: { attachment: Attachment }): ReactNode {
  const { t } = useTranslation();
  const { mutate: openFile, isPending } = useOpenFile();
  return (
    <Touchable
      aria-label={t('media.openFile', { fileName: attachment.fileName })}
      disabled={isPending}
      onPress={() => openFile(attachment)}
    >
      <PdfRow attachment={attachment} isBusy={isPending} />
    </Touchable>
  );
}

export function PostArticle({ post }: { post: Post }): ReactNode {
  const photos = post.attachments.filter(isImage);
  const pdfs = post.attachments.filter((attachment) => !isImage(attachment));
  return (
    <Card>
      <PostAuthorRow post={post} />
      <Column gap={6}>
        <Text variant="title2" role="heading" selectable>
          {post.title}
        </Text>
        {post.body !== '' && <LinkedText text={post.body} color="textSecondary" selectable />}
      </Column>
      {photos.length > 0 && <PhotoGrid photos={photos} />}
      {pdfs.map((pdf) => (
        <PdfButton key={pdf.key} attachment={pdf} />
      ))}
      {post.tags.length > 0 && (
        <Row wraps gap={6}>
          <PostTags tags={post.tags} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  photoButton: { flexGrow: 1, flexBasis: '45%' },
  photo: { height: 132, borderRadius: RADII.inset },
  singlePhoto: { height: 200 },
});
