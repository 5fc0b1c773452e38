import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import type { MediaSize } from '@lichthof/domain/media/media';
import { useMediaSource } from '@/queries/media/downloads';
import { isLocalFile, type FormFile } from '@/queries/media/uploads';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme/theme';

type ImageStyleProps = Pick<ImageProps, 'style' | 'contentFit'>;

/** Shows a stored image. Its parent carries the accessibility label. */
export function MediaImage({
  mediaKey,
  size = 'thumbnail',
  style,
  contentFit,
}: ImageStyleProps & { mediaKey: string; size?: MediaSize }): ReactNode {
  const source = useMediaSource(mediaKey, size);
  return (
    <Image
      source={source}
      recyclingKey={mediaKey}
      cachePolicy="memory-disk"
      transition={120}
      contentFit={contentFit}
      style={[{ backgroundColor: useTheme().colors.skeleton }, style]}
    />
  );
}

export function FormFileImage({ file, ...props }: ImageStyleProps & { file: FormFile }): ReactNode {
  const { deviceFiles } = useServices();
  if (!isLocalFile(file)) return <MediaImage mediaKey={file.key} {...props} />;
  return <Image source={deviceFiles.getUri(file.id)} cachePolicy="none" {...props} />;
}
