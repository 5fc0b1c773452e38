import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { captionSchema } from '@lichthof/domain/chat/messages';
import { TextField } from '@/components/forms/TextField';
import { FormFileImage } from '@/components/media/MediaImage';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { getValidationMessage } from '@/i18n/errorMessages';
import type { LocalFile } from '@/services/deviceFiles';
import { saveTextDraft, useTextDraft } from '@/stores/textDrafts';
import { RADII } from '@/theme/theme';

interface PhotoSheetProps {
  photos: LocalFile[];
  /** The caption is the draft of the room, so closing the sheet loses no text. */
  draftKey: string;
  onSend: (caption: string) => void;
  onClose: () => void;
}

/** Shows the picked photos before they are sent. */
export function PhotoSheet({ photos, draftKey, onSend, onClose }: PhotoSheetProps): ReactNode {
  const { t } = useTranslation();
  const caption = useTextDraft(draftKey)?.text ?? '';
  const [error, setError] = useState<string>();

  function sendPhotos(): void {
    const result = captionSchema.safeParse(caption);
    setError(result.error?.issues[0]?.message);
    if (result.success) onSend(result.data);
  }

  return (
    <Sheet title={t('chat.room.addPhoto')} onClose={onClose}>
      <Row>
        {photos.map((photo) => (
          <FormFileImage
            key={photo.id}
            file={photo}
            style={[styles.photo, photos.length === 1 && styles.singlePhoto]}
          />
        ))}
      </Row>
      <TextField
        label={t('chat.room.caption')}
        value={caption}
        error={getValidationMessage(error)}
        onChangeText={(text) => saveTextDraft(draftKey, text)}
      />
      <Button label={t('common.send')} onPress={sendPhotos} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, aspectRatio: 1, borderRadius: RADII.inset },
  singlePhoto: { aspectRatio: 3 / 2 },
});
