import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isImage, type Attachment } from '@lichthof/domain/media/media';
import { Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenFile } from '@/queries/media/downloads';
import { RADII } from '@/theme/theme';
import { MediaImage } from './MediaImage';
import { PdfRow } from './PdfRow';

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

/** Shows the photos as a grid, followed by the PDFs. A tap opens a file. */
export function AttachmentList({ attachments }: { attachments: Attachment[] }): ReactNode {
  const photos = attachments.filter(isImage);
  const pdfs = attachments.filter((attachment) => !isImage(attachment));
  return (
    <>
      {photos.length > 0 && <PhotoGrid photos={photos} />}
      {pdfs.map((pdf) => (
        <PdfButton key={pdf.key} attachment={pdf} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  photoButton: { flexGrow: 1, flexBasis: '45%' },
  photo: { height: 132, borderRadius: RADII.inset },
  singlePhoto: { height: 200 },
});
