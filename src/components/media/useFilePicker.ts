import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '@/services/deviceFiles';
import { pickFiles, type FileSource } from '@/services/filePicker';
import { useServices } from '@/services/services';
import { showConfirmation, type MenuAction } from '@/stores/overlays';

const SOURCE_ICONS = { library: Images, camera: Camera, pdf: FileText };

interface FilePicker {
  pick: (source: FileSource) => void;
  getActions: (sources: FileSource[]) => MenuAction[];
  isPicking: boolean;
  /** Names each file of the last pick that was rejected, with the reason. */
  error: string | undefined;
}

/** Picks up to `maxCount` files. If access is denied, it explains why it is needed and links to the settings. */
export function useFilePicker(maxCount: number, onPick: (files: LocalFile[]) => void): FilePicker {
  const { t } = useTranslation();
  const { deviceFiles } = useServices();
  const {
    mutate: pick,
    data,
    isPending,
  } = useMutation({
    mutationFn: (source: FileSource) => pickFiles(deviceFiles, source, maxCount),
    onSuccess(result, source) {
      if (result.status === 'ok') {
        if (result.files.length > 0) onPick(result.files);
        return;
      }
      showConfirmation({
        title: t('media.denied.title'),
        message: t(`media.denied.${source}`),
        confirmLabel: t('media.denied.openSettings'),
        onConfirm: () => void openSettings(),
      });
    },
  });
  const rejectedFiles = data?.status === 'ok' ? data.rejectedFiles : [];

  return {
    pick,
    getActions: (sources) =>
      sources.map((source) => ({
        label: t(`media.sources.${source}`),
        icon: SOURCE_ICONS[source],
        onPress: () => pick(source),
      })),
    isPicking: isPending,
    error:
      rejectedFiles.map(({ fileName, reason }) => `${fileName}: ${t(`media.refusals.${reason}`)}`).join('\n') ||
      undefined,
  };
}
