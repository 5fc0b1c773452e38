import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { PHOTO_MAX_SIDE_PX } from '@lichthof/domain/media/media';

/** Renders `illustrations/<name>.svg` as the JPEG that the app would upload. */
export function renderIllustration(name: string): Promise<Buffer> {
  const svgPath = path.join(__dirname, 'illustrations', `${name}.svg`);
  return sharp(svgPath, { density: 300 }).resize(PHOTO_MAX_SIDE_PX).jpeg({ quality: 85 }).toBuffer();
}

export function renderPdf(title: string, text: string): Promise<Buffer> {
  const document = new PdfDocument({ size: 'A4' });
  document.fontSize(22).text(title).moveDown().fontSize(12).text(text).end();
  return buffer(document);
}
