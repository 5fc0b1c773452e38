import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { isImage, type UploadKind } from '@lichthof/domain/media/media';
import { Icon, IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isLocalFile, type FormFile } from '@/queries/media/uploads';
import { createStyles, RADII } from '@/theme/theme';
import { FormFileImage } from './MediaImage';
import { UploadOverlay } from './UploadStatus';

// The width of a tile does not grow with the text.
const LABEL_MAX_FONT_SCALE = 1.4;

interface FileTileProps {
  file: FormFile;
  kind: UploadKind;
  onRemove: () => void;
  children?: ReactNode;
}

/** A file in a form, a third of the row wide. A picked file uploads as soon as its tile mounts. */
export function FileTile({ file, kind, onRemove, children }: FileTileProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles.fileTile]}>
      {isImage(file) ? (
        <FormFileImage file={file} style={styles.image} />
      ) : (
        <>
          <IconTile icon={FileText} tone="coral" />
          <Text variant="captionStrong" numberOfLines={2} maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
            {file.fileName}
          </Text>
        </>
      )}
      {isLocalFile(file) && <UploadOverlay file={file} kind={kind} />}
      {children}
      <IconButton
        icon={X}
        label={t('common.remove', { label: file.fileName })}
        tone="photo"
        size={24}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </View>
  );
}

interface AddTileProps {
  icon: LucideIcon;
  label: string;
  isBusy: boolean;
  onPress: () => void;
}

export function AddTile({ icon, label, isBusy, onPress }: AddTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable disabled={isBusy} onPress={onPress} style={[styles.tile, styles.addTile]}>
      {isBusy ? <ActivityIndicator size={22} /> : <Icon icon={icon} size={22} color="primary" />}
      <Text variant="captionStrong" color="primary" isCentered maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { width: '31.4%', minHeight: 104, padding: 10, borderRadius: RADII.inset, overflow: 'hidden' },
  fileTile: { justifyContent: 'space-between', backgroundColor: colors.surfaceMuted },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  image: { position: 'absolute', inset: 0 },
  removeButton: { position: 'absolute', top: 8, right: 8 },
}));
