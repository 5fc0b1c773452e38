import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LISTING_PHOTO_MAX_COUNT } from '@lichthof/domain/market/listings';
import { AddTile, FileTile } from '@/components/media/FileTile';
import { UploadFailure } from '@/components/media/UploadStatus';
import { useFilePicker } from '@/components/media/useFilePicker';
import { Badge } from '@/components/ui/Badge';
import { SectionHeader } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ErrorText } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getFormFileId, isLocalFile, useUploader, type FormFile } from '@/queries/media/uploads';

interface ListingPhotosFieldProps {
  /** The first is the cover. */
  photos: FormFile[];
  onChange: (photos: FormFile[]) => void;
  error?: string;
}

export function ListingPhotosField({ photos, onChange, error }: ListingPhotosFieldProps): ReactNode {
  const { t } = useTranslation();
  const uploader = useUploader('listing');
  const remainingCount = LISTING_PHOTO_MAX_COUNT - photos.length;
  const {
    pick,
    isPicking,
    error: pickError,
  } = useFilePicker(remainingCount, (pickedPhotos) => onChange([...photos, ...pickedPhotos]));
  const getOtherPhotos = (photo: FormFile): FormFile[] => photos.filter((other) => other !== photo);

  function removePhoto(photo: FormFile): void {
    onChange(getOtherPhotos(photo));
    uploader.discardFiles([photo]);
  }

  return (
    <Column gap={8}>
      <SectionHeader title={t('listingForm.photos')}>
        <Text variant="caption" color="textTertiary">
          {t('listingForm.photoCount', { used: photos.length, limit: LISTING_PHOTO_MAX_COUNT })}
        </Text>
      </SectionHeader>
      <Row wraps>
        {photos.map((photo, index) => (
          <FileTile key={getFormFileId(photo)} file={photo} kind="listing" onRemove={() => removePhoto(photo)}>
            {index === 0 ? (
              <Badge isOnPhoto label={t('listingForm.cover')} tone="surface" style={styles.coverBadge} />
            ) : (
              <Touchable
                aria-label={t('listingForm.makeCover', { position: index + 1 })}
                haptic="selection"
                onPress={() => onChange([photo, ...getOtherPhotos(photo)])}
                style={StyleSheet.absoluteFill}
              />
            )}
          </FileTile>
        ))}
        {remainingCount > 0 && (
          <>
            <AddTile icon={Camera} label={t('listingForm.camera')} isBusy={isPicking} onPress={() => pick('camera')} />
            <AddTile
              icon={Images}
              label={t('listingForm.library')}
              isBusy={isPicking}
              onPress={() => pick('library')}
            />
          </>
        )}
      </Row>
      {photos.length > 1 && (
        <Text variant="caption" color="textTertiary">
          {t('listingForm.coverHint')}
        </Text>
      )}
      {photos.filter(isLocalFile).map((photo) => (
        <UploadFailure key={photo.id} file={photo} kind="listing" />
      ))}
      <ErrorText message={pickError ?? error} />
    </Column>
  );
}

const styles = StyleSheet.create({ coverBadge: { position: 'absolute', left: 6, bottom: 6 } });
