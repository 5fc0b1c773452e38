import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { POST_ATTACHMENT_MAX_COUNT } from '@lichthof/domain/feed/posts';
import { AddTile, FileTile } from '@/components/media/FileTile';
import { UploadFailure } from '@/components/media/UploadStatus';
import { useFilePicker } from '@/components/media/useFilePicker';
import { SectionHeader } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ErrorText } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { getFormFileId, isLocalFile, useUploader, type FormFile } from '@/queries/media/uploads';
import { showActionMenu } from '@/stores/overlays';

interface PostAttachmentsFieldProps {
  files: FormFile[];
  onChange: (files: FormFile[]) => void;
}

export function PostAttachmentsField({ files, onChange }: PostAttachmentsFieldProps): ReactNode {
  const { t } = useTranslation();
  const uploader = useUploader('post');
  const remainingCount = POST_ATTACHMENT_MAX_COUNT - files.length;
  const picker = useFilePicker(remainingCount, (pickedFiles) => onChange([...files, ...pickedFiles]));
  const addLabel = t('feed.form.addAttachment');

  function removeFile(removedFile: FormFile): void {
    onChange(files.filter((file) => file !== removedFile));
    uploader.discardFiles([removedFile]);
  }

  return (
    <Column gap={8}>
      <SectionHeader title={t('feed.form.attachments')}>
        <Text variant="caption" color="textTertiary">
          {t('feed.form.attachmentLimit', { used: files.length, limit: POST_ATTACHMENT_MAX_COUNT })}
        </Text>
      </SectionHeader>
      <Row wraps>
        {files.map((file) => (
          <FileTile key={getFormFileId(file)} file={file} kind="post" onRemove={() => removeFile(file)} />
        ))}
        {remainingCount > 0 && (
          <AddTile
            icon={Paperclip}
            label={addLabel}
            isBusy={picker.isPicking}
            onPress={() =>
              showActionMenu({ title: addLabel, actions: picker.getActions(['library', 'camera', 'pdf']) })
            }
          />
        )}
      </Row>
      {files.filter(isLocalFile).map((file) => (
        <UploadFailure key={file.id} file={file} kind="post" />
      ))}
      <ErrorText message={picker.error} />
    </Column>
  );
}
