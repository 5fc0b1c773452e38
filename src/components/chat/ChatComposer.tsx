import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ContextRef } from '@lichthof/domain/chat/conversations';
import { messageTextSchema } from '@lichthof/domain/chat/messages';
import { MessageComposer } from '@/components/forms/MessageComposer';
import { useFilePicker } from '@/components/media/useFilePicker';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { getMessageDraftKey } from '@/queries/chat/messages';
import { useUploader } from '@/queries/media/uploads';
import type { LocalFile } from '@/services/deviceFiles';
import { queueMessage, type MessageContent } from '@/stores/outbox';
import { showActionMenu } from '@/stores/overlays';
import { saveTextDraft } from '@/stores/textDrafts';
import { GUTTER } from '@/theme/theme';
import { ContextCard } from './contextCards';
import { PhotoSheet } from './PhotoSheet';

const PICKED_PHOTO_MAX_COUNT = 4;

interface ChatComposerProps {
  conversationId: string;
  /** The card that the next message carries. */
  contextRef: ContextRef | undefined;
  onContextClear: () => void;
}

export function ChatComposer({ conversationId, contextRef, onContextClear }: ChatComposerProps): ReactNode {
  const { t } = useTranslation();
  const draftKey = getMessageDraftKey(conversationId);
  const uploader = useUploader('chat');
  const [photos, setPhotos] = useState<LocalFile[]>([]);
  const picker = useFilePicker(PICKED_PHOTO_MAX_COUNT, setPhotos);

  /** Queues a message with the attached card and clears the draft. Returns false if the outbox is full. */
  function sendDraft(content: Pick<MessageContent, 'text' | 'photo'>): boolean {
    if (!queueMessage({ ...content, conversationId, contextRef })) return false;
    saveTextDraft(draftKey, '');
    if (contextRef) onContextClear();
    return true;
  }

  /** Each photo is a message of its own, and the first carries the caption. */
  function sendPhotos(caption: string): void {
    const [firstPhoto, ...otherPhotos] = photos;
    if (!sendDraft({ text: caption, photo: firstPhoto })) return;
    setPhotos(otherPhotos.filter((photo) => !queueMessage({ conversationId, photo })));
  }

  function discardPhotos(): void {
    uploader.discardFiles(photos);
    setPhotos([]);
  }

  return (
    <>
      {contextRef && (
        <Row style={styles.attachedCard}>
          <Column fills>
            <ContextCard contextRef={contextRef} />
          </Column>
          <IconButton icon={X} label={t('chat.room.removeCard')} tone="surface" onPress={onContextClear} />
        </Row>
      )}
      <MessageComposer
        draftKey={draftKey}
        placeholder={t('chat.room.placeholder')}
        schema={messageTextSchema}
        error={picker.error}
        onSend={({ text }) => sendDraft({ text })}
        leading={
          <IconButton
            icon={ImageIcon}
            label={t('chat.room.addPhoto')}
            tone="neutral"
            size={44}
            isDisabled={picker.isPicking}
            onPress={() =>
              showActionMenu({ title: t('chat.room.addPhoto'), actions: picker.getActions(['library', 'camera']) })
            }
          />
        }
      />
      {photos.length > 0 && (
        <PhotoSheet photos={photos} draftKey={draftKey} onSend={sendPhotos} onClose={discardPhotos} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ attachedCard: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 } });
