import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import type { Attachment, MediaSize } from '@lichthof/domain/media/media';
import { getAuthorizationHeaders } from '@/services/backend';
import { useServices } from '@/services/services';
import { useIdTokenStore } from '@/stores/session';

/** Returns an image source for a stored file. Its cache key omits the token, so each image downloads once. */
export function useMediaSource(key: string, size: MediaSize): ImageSource {
  const { mediaStore } = useServices();
  const idToken = useIdTokenStore((state) => state.idToken);
  return useMemo(
    () => ({
      uri: mediaStore.urlFor(key, size),
      cacheKey: `${key}-${size}`,
      headers: idToken ? { Authorization: `Bearer ${idToken}` } : undefined,
    }),
    [mediaStore, key, size, idToken],
  );
}

type StoredFile = Pick<Attachment, 'key' | 'fileName' | 'contentType'>;

/** Downloads a stored file and hands it to the system, which opens, saves or shares it. */
export function useOpenFile(): UseMutationResult<void, Error, StoredFile> {
  const { backend, deviceFiles, mediaStore } = useServices();
  return useMutation({
    mutationFn: async (file) =>
      deviceFiles.shareDownload(mediaStore.urlFor(file.key), await getAuthorizationHeaders(backend), file),
  });
}
