import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { FILE_MAX_BYTE_COUNT, PHOTO_MAX_SIDE_PX } from '@lichthof/domain/media/media';
import type { DeviceFiles, LocalFile } from './deviceFiles';

export type FileSource = 'library' | 'camera' | 'pdf';

export interface RejectedFile {
  fileName: string;
  reason: 'tooLarge' | 'empty' | 'damaged';
}

export type PickResult = { status: 'denied' } | { status: 'ok'; files: LocalFile[]; rejectedFiles: RejectedFile[] };

interface PickedFile {
  uri: string;
  fileName: string;
}

/** Resolves to null if access is denied, and to an empty array if the member cancels. */
async function openPicker(source: FileSource, maxCount: number): Promise<PickedFile[] | null> {
  if (source === 'pdf') {
    // The document picker has no permission request. It rejects if it may not read the selected file.
    const result = await getDocumentAsync({ type: 'application/pdf', multiple: maxCount > 1 }).catch(() => null);
    return result && (result.assets ?? []).map(({ uri, name }) => ({ uri, fileName: name }));
  }
  const isCamera = source === 'camera';
  const { granted } = await (isCamera ? requestCameraPermissionsAsync() : requestMediaLibraryPermissionsAsync());
  if (!granted) return null;
  const { assets } = await (isCamera
    ? launchCameraAsync()
    : launchImageLibraryAsync({ allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount }));
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, fileName: fileName ?? 'photo.jpg' }));
}

/** Converts a photo of any format, HEIC included, to a JPEG within `PHOTO_MAX_SIDE_PX`. */
async function convertPhoto(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > PHOTO_MAX_SIDE_PX) {
    context.resize(width > height ? { width: PHOTO_MAX_SIDE_PX } : { height: PHOTO_MAX_SIDE_PX });
  }
  const resized = await context.renderAsync();
  return resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 }).finally(() => {
    // Each holds a native bitmap, which would otherwise stay until the next garbage collection.
    for (const sharedObject of [context, original, resized]) sharedObject.release();
  });
}

async function savePhoto(deviceFiles: DeviceFiles, { uri, fileName }: PickedFile): Promise<LocalFile> {
  const photo = await convertPhoto(uri);
  const savedFile = await deviceFiles.save(photo.uri);
  deviceFiles.removeTemporary(photo.uri);
  return {
    ...savedFile,
    fileName,
    contentType: 'image/jpeg',
    aspectRatio: photo.width / photo.height,
  };
}

async function savePdf(deviceFiles: DeviceFiles, { uri, fileName }: PickedFile): Promise<LocalFile> {
  return { ...(await deviceFiles.save(uri)), fileName, contentType: 'application/pdf', aspectRatio: null };
}

/** Lets the member pick up to `maxCount` files and saves them. One rejected file does not affect the others. */
export async function pickFiles(deviceFiles: DeviceFiles, source: FileSource, maxCount: number): Promise<PickResult> {
  const pickedFiles = await openPicker(source, maxCount);
  if (!pickedFiles) return { status: 'denied' };

  const saveFile = source === 'pdf' ? savePdf : savePhoto;
  const files: LocalFile[] = [];
  const rejectedFiles: RejectedFile[] = [];
  // Sequential, because one decoded camera photo takes up to 200 MB.
  for (const pickedFile of pickedFiles.slice(0, maxCount)) {
    const file = await saveFile(deviceFiles, pickedFile).catch(() => null);
    deviceFiles.removeTemporary(pickedFile.uri);
    if (!file) {
      rejectedFiles.push({ fileName: pickedFile.fileName, reason: 'damaged' });
    } else if (file.byteCount === 0 || file.byteCount > FILE_MAX_BYTE_COUNT) {
      deviceFiles.remove(file.id);
      rejectedFiles.push({ fileName: file.fileName, reason: file.byteCount === 0 ? 'empty' : 'tooLarge' });
    } else {
      files.push(file);
    }
  }
  return { status: 'ok', files, rejectedFiles };
}
