import { extractText, getDocumentProxy } from 'unpdf';

/** Returns the lines of text in a PDF, across its pages. */
export async function extractPdfLines(bytes: Uint8Array) {
  const { text } = await extractText(await getDocumentProxy(new Uint8Array(bytes)));
  return text.flatMap((page) => page.split('\n'));
}
