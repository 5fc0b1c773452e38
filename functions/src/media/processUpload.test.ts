import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { FILE_MAX_BYTE_COUNT } from '@lichthof/domain/media/media';
import { requireOk } from '@lichthof/dev/seed/actors';
import { renderIllustration, renderPdf } from '@lichthof/dev/seed/sampleFiles';
import { createJpeg } from '@test/backend/testBackend';
import { processUpload } from './processUpload';

const photo = await renderIllustration('bicycle');
const pdf = await renderPdf('Title', 'Text');

describe('a JPEG with GPS tags and orientation 6', () => {
  async function readStoredMetadata() {
    const bytes = await sharp(await createJpeg(40, 30))
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 30/1 0/1' } })
      .toBuffer();
    const { original } = await requireOk(processUpload(bytes, 'post'));
    return sharp(original).metadata();
  }

  it('is stored upright', async () => {
    expect(await readStoredMetadata()).toMatchObject({ width: 30, height: 40 });
  });

  it('is stored without EXIF', async () => {
    expect((await readStoredMetadata()).exif).toBeUndefined();
  });
});

it.each([
  ['HTML', Buffer.from('<html><script>alert(1)</script></html>'), 'unsupportedType'],
  ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 'unsupportedType'],
  ['an empty file', Buffer.alloc(0), 'empty'],
  ['a truncated JPEG', photo.subarray(0, photo.length / 2), 'damaged'],
  ['a truncated PDF', pdf.subarray(0, pdf.length / 2), 'damaged'],
  ['a file over 10 MB', Buffer.alloc(FILE_MAX_BYTE_COUNT + 1), 'tooLarge'],
])('refuses %s', async (_name, bytes, status) => {
  expect(await processUpload(bytes, 'post')).toEqual({ status });
});

it('refuses an image over 50 megapixels', async () => {
  expect(await processUpload(await createJpeg(7100, 7100), 'post')).toEqual({ status: 'tooManyPixels' });
});

it('refuses a PDF as an avatar', async () => {
  expect(await processUpload(pdf, 'avatar')).toEqual({ status: 'unsupportedType' });
});
