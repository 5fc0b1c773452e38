import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { Share } from 'react-native';
import { getShareUrl, type ShareTarget } from '@lichthof/domain/sharing/shareLinks';
import { useServices } from '@/services/services';

export function useShareUrl(target: ShareTarget): string {
  return getShareUrl(useServices().publicOrigin, target);
}

/** Returns a function that opens the system's share sheet. It passes no title, so no content leaves the network. */
export function useShareLink(target: ShareTarget): () => void {
  const url = useShareUrl(target);
  const { mutate } = useMutation({ mutationFn: () => Share.share({ message: url }) });
  return () => mutate();
}

/** The variable of the mutation is a PNG in Base64. */
export function useShareImage(fileName: string): UseMutationResult<void, Error, string> {
  const { deviceFiles } = useServices();
  return useMutation({
    mutationFn: (base64) => deviceFiles.shareBase64(base64, { fileName, contentType: 'image/png' }),
  });
}
