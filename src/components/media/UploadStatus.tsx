import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { UploadKind } from '@lichthof/domain/media/media';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useUpload } from '@/queries/media/uploads';
import type { LocalFile } from '@/services/deviceFiles';
import { createStyles, RADII } from '@/theme/theme';

interface UploadStatusProps {
  file: LocalFile;
  kind: UploadKind;
}

/** Covers the tile of a file until its upload has finished. */
export function UploadOverlay({ file, kind }: UploadStatusProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const upload = useUpload(file, kind);
  if (upload.status === 'uploaded') return null;
  if (upload.status === 'uploading') {
    const percent = Math.round(upload.progress * 100);
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('media.uploading', { fileName: file.fileName })}
        aria-valuenow={percent}
        style={styles.overlay}
      >
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${Math.max(percent, 6)}%` }]} />
        </View>
      </View>
    );
  }
  const isWaiting = upload.status === 'waitingForNetwork';
  return (
    <View
      accessible={isWaiting}
      aria-label={isWaiting ? t('media.waitingForNetwork') : undefined}
      style={styles.overlay}
    >
      <Icon icon={isWaiting ? CloudOff : CircleAlert} size={26} color="onPhoto" />
    </View>
  );
}

/** Names a failed upload with its reason, and offers a retry if that can help. */
export function UploadFailure({ file, kind }: UploadStatusProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const upload = useUpload(file, kind);
  if (upload.status !== 'failed' && upload.status !== 'refused') return null;
  return (
    <Row wraps style={styles.failure}>
      <Column accessible role="alert" style={styles.failureText}>
        <Text variant="label" numberOfLines={1}>
          {file.fileName}
        </Text>
        <Text variant="caption" color="error">
          {upload.status === 'refused' ? getErrorMessage(upload.error) : t('media.uploadFailed')}
        </Text>
      </Column>
      {upload.status === 'failed' && (
        <Chip label={t('common.retry')} icon={RotateCw} tone="surface" onPress={upload.retry} />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  track: { width: '70%', height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.headerControlOutline },
  progress: { height: 6, borderRadius: 3, backgroundColor: colors.onPhoto },
  failureText: { flexGrow: 1, flexBasis: 140 },
  failure: {
    minHeight: 56,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 8,
    borderRadius: RADII.inset,
    backgroundColor: colors.errorContainer,
  },
}));
