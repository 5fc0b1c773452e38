import { useQuery, useQueryClient, type FetchQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { create } from 'zustand';
import type { Attachment, UploadExpiredResult, UploadKind } from '@lichthof/domain/media/media';
import { isTransientError } from '@/queries/core/retry';
import type { LocalFile } from '@/services/deviceFiles';
import type { MediaStore } from '@/services/mediaStore';
import { getRefusal } from '@/services/refusalError';
import { useServices } from '@/services/services';

/** A file in a form: one that was just picked, or one that the server already stores. */
export type FormFile = LocalFile | Attachment;

export function isLocalFile(file: FormFile): file is LocalFile {
  return !('key' in file);
}

export function getFormFileId(file: FormFile): string {
  return isLocalFile(file) ? file.id : file.key;
}

const useProgressStore = create<Record<string, number>>(() => ({}));

function getUploadKey(file: LocalFile): string[] {
  return ['uploads', file.id];
}

/** Models an upload as a query for the file's key, so a form and a background sender share one request. */
function getUploadOptions(mediaStore: MediaStore, file: LocalFile, kind: UploadKind): FetchQueryOptions<string> {
  const setProgress = (fraction: number): void => useProgressStore.setState({ [file.id]: fraction });
  return {
    queryKey: getUploadKey(file),
    queryFn() {
      setProgress(0);
      return mediaStore.upload(file, kind, setProgress);
    },
    staleTime: 'static',
    retry: false,
  };
}

export type UploadState =
  | { status: 'uploading'; progress: number }
  | { status: 'waitingForNetwork' | 'uploaded' }
  | { status: 'failed'; retry: () => void }
  | { status: 'refused'; error: Error };

/** Starts the upload of `file` on mount and returns its state. */
export function useUpload(file: LocalFile, kind: UploadKind): UploadState {
  const { mediaStore } = useServices();
  const query = useQuery(getUploadOptions(mediaStore, file, kind));
  const progress = useProgressStore((state) => state[file.id] ?? 0);
  if (query.isSuccess) return { status: 'uploaded' };
  if (query.isPaused) return { status: 'waitingForNetwork' };
  if (!query.error || query.isFetching) return { status: 'uploading', progress };
  if (isTransientError(query.error)) return { status: 'failed', retry: () => void query.refetch() };
  return { status: 'refused', error: query.error };
}

export interface Uploader {
  /** Uploads the files that have no key yet and passes all keys to `send`. Expired uploads are repeated. */
  submitFiles<Result>(files: FormFile[], send: (keys: string[]) => Promise<Result>): Promise<Result>;
  hasRefusedFile(files: FormFile[]): boolean;
  /** Deletes the local copies of files that were submitted. */
  releaseFiles(files: FormFile[]): void;
  /** Deletes the local copies and the uploads of files that will not be submitted. */
  discardFiles(files: FormFile[]): void;
}

export function useUploader(kind: UploadKind): Uploader {
  const { mediaStore, deviceFiles } = useServices();
  const queryClient = useQueryClient();

  return useMemo(() => {
    const getUploadedKey = (file: LocalFile): string | undefined => queryClient.getQueryData(getUploadKey(file));
    const removeUploadQuery = (file: LocalFile): void => queryClient.removeQueries({ queryKey: getUploadKey(file) });

    function uploadAll(files: FormFile[]): Promise<string[]> {
      return Promise.all(
        files.map(async (file) =>
          isLocalFile(file) ? queryClient.fetchQuery(getUploadOptions(mediaStore, file, kind)) : file.key,
        ),
      );
    }

    function releaseFiles(files: FormFile[]): void {
      for (const file of files.filter(isLocalFile)) {
        deviceFiles.remove(file.id);
        // An upload that a mounted form still observes would start again if it were removed.
        queryClient.removeQueries({ queryKey: getUploadKey(file), type: 'inactive' });
      }
    }

    return {
      async submitFiles(files, send) {
        try {
          return await send(await uploadAll(files));
        } catch (error) {
          const expired = getRefusal<UploadExpiredResult>(error, 'uploadExpired');
          if (!expired) throw error;
          for (const file of files.filter(isLocalFile)) {
            if (expired.keys.includes(getUploadedKey(file) ?? '')) removeUploadQuery(file);
          }
          return send(await uploadAll(files));
        }
      },
      hasRefusedFile: (files) =>
        files
          .filter(isLocalFile)
          .some((file) => !isTransientError(queryClient.getQueryState(getUploadKey(file))?.error)),
      releaseFiles,
      discardFiles(files) {
        const keys = files.filter(isLocalFile).flatMap((file) => getUploadedKey(file) ?? []);
        // The server's daily job deletes an upload whose removal fails here.
        void Promise.allSettled(keys.map((key) => mediaStore.remove(key)));
        releaseFiles(files);
      },
    };
  }, [mediaStore, deviceFiles, queryClient, kind]);
}
