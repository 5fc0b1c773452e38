import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormFileImage } from '@/components/media/MediaImage';
import { UploadFailure } from '@/components/media/UploadStatus';
import { useFilePicker } from '@/components/media/useFilePicker';
import { IconTile } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ErrorText } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isLocalFile, useUploader, type FormFile } from '@/queries/media/uploads';
import { showActionMenu } from '@/stores/overlays';
import { createStyles } from '@/theme/theme';
import { Avatar } from './Avatar';

const AVATAR_SIZE = 88;

interface AvatarPickerProps {
  userId: string;
  displayName: string;
  file: FormFile | null;
  onChange: (file: FormFile | null) => void;
}

export function AvatarPicker({ userId, displayName, file, onChange }: AvatarPickerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const uploader = useUploader('avatar');
  const label = t(file ? 'accounts.profile.changeAvatar' : 'accounts.profile.addAvatar');

  function replaceFile(nextFile: FormFile | null): void {
    onChange(nextFile);
    if (file) uploader.discardFiles([file]);
  }

  const picker = useFilePicker(1, ([pickedFile]) => replaceFile(pickedFile ?? file));

  function openMenu(): void {
    const removeAction = {
      label: t('accounts.profile.removeAvatar'),
      icon: Trash,
      isDestructive: true,
      onPress: () => replaceFile(null),
    };
    showActionMenu({
      title: label,
      actions: [...picker.getActions(['library', 'camera']), ...(file ? [removeAction] : [])],
    });
  }

  return (
    <Column gap={8}>
      <Touchable aria-label={label} onPress={openMenu} style={styles.picker}>
        <View>
          <Avatar profile={{ id: userId, displayName, avatarKey: null }} size={AVATAR_SIZE} />
          {file && <FormFileImage file={file} style={styles.photo} />}
          <View style={styles.cameraBadge}>
            <IconTile icon={Camera} tone="primary" isRound />
          </View>
        </View>
        <Column fills>
          <Text variant="bodyStrong" color="primary">
            {label}
          </Text>
          <Text variant="bodySmall" color="textTertiary">
            {t('accounts.profile.avatarHint')}
          </Text>
        </Column>
      </Touchable>
      {file && isLocalFile(file) && <UploadFailure file={file} kind="avatar" />}
      <ErrorText message={picker.error} />
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  photo: { position: 'absolute', inset: 0, borderRadius: AVATAR_SIZE / 2 },
  cameraBadge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    padding: 3,
    borderRadius: 19,
    backgroundColor: colors.surface,
  },
}));
