import {
  FILE_MAX_BYTE_COUNT,
  IMAGE_MAX_PIXEL_COUNT,
  PHOTO_MAX_SIDE_PX,
  type Attachment,
  type UploadKind,
} from '@lichthof/domain/media/media';
import { createSerialQueue } from '@lichthof/functions/core/serialQueue';

type Sharp = typeof import('sharp').default;

export interface ProcessedUpload extends Pick<Attachment, 'contentType' | 'aspectRatio'> {
  status: 'ok';
  original: Buffer;
  thumbnail: Buffer | null;
}

export interface UploadRefusal {
  status: 'tooLarge' | 'tooManyPixels' | 'empty' | 'unsupportedType' | 'damaged';
}

export const THUMBNAIL_CONTENT_TYPE = 'image/webp';
const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/avif'];
const THUMBNAIL_SIDE_PX = 520;
const AVATAR_THUMBNAIL_SIDE_PX = 264;
const PDF_TRAILER_BYTE_COUNT = 4096;

/** Decoding 50 megapixels takes up to 1.3 GB, so an instance decodes one image at a time if it exceeds the app's size. */
const enqueueLargeImage = createSerialQueue();

async function encodeImage(sharp: Sharp, bytes: Buffer, kind: UploadKind): Promise<ProcessedUpload> {
  const thumbnailSidePx = kind === 'avatar' ? AVATAR_THUMBNAIL_SIDE_PX : THUMBNAIL_SIDE_PX;
  const resizeOptions = { fit: 'inside', withoutEnlargement: true } as const;
  // sharp writes no metadata, so the EXIF orientation is applied to the pixels first.
  const { data: original, info } = await sharp(bytes)
    .autoOrient()
    .resize(PHOTO_MAX_SIDE_PX, PHOTO_MAX_SIDE_PX, resizeOptions)
    .flatten({ background: '#FFFFFF' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(original)
    .resize(thumbnailSidePx, thumbnailSidePx, resizeOptions)
    .webp({ quality: 70 })
    .toBuffer();
  return { status: 'ok', contentType: 'image/jpeg', aspectRatio: info.width / info.height, original, thumbnail };
}

async function processImage(bytes: Buffer, kind: UploadKind): Promise<ProcessedUpload | UploadRefusal> {
  const { default: sharp } = await import('sharp');
  // No image is processed twice, and the operation cache would keep its decoder's buffers.
  sharp.cache(false);
  try {
    const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (width * height > IMAGE_MAX_PIXEL_COUNT) return { status: 'tooManyPixels' };
    const encodeUpload = (): Promise<ProcessedUpload> => encodeImage(sharp, bytes, kind);
    return await (width * height > PHOTO_MAX_SIDE_PX ** 2 ? enqueueLargeImage(encodeUpload) : encodeUpload());
  } catch {
    return { status: 'damaged' };
  }
}

function processPdf(bytes: Buffer): ProcessedUpload | UploadRefusal {
  if (!bytes.subarray(-PDF_TRAILER_BYTE_COUNT).includes('%%EOF')) return { status: 'damaged' };
  return { status: 'ok', contentType: 'application/pdf', aspectRatio: null, original: bytes, thumbnail: null };
}

/** Identifies a file by its content and returns the bytes to store. Only a post accepts a PDF. */
export async function processUpload(bytes: Buffer, kind: UploadKind): Promise<ProcessedUpload | UploadRefusal> {
  if (bytes.length === 0) return { status: 'empty' };
  if (bytes.length > FILE_MAX_BYTE_COUNT) return { status: 'tooLarge' };
  const { fileTypeFromBuffer } = await import('file-type');
  const contentType = (await fileTypeFromBuffer(bytes))?.mime ?? '';
  if (IMAGE_TYPES.includes(contentType)) return processImage(bytes, kind);
  if (contentType === 'application/pdf' && kind === 'post') return processPdf(bytes);
  return { status: 'unsupportedType' };
}
