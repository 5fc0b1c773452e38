import { REGULAR_FONT, splitFontRuns, splitGraphemes, type FontRun } from './fontRuns';

const LINE_HEIGHT_RATIO = 1.4;
const RIGHT_TO_LEFT_PATTERN = /^\P{Letter}*\p{Script=Arabic}/u;
const BASELINE_RATIO = 1.05;
// With `features` set, pdfkit shapes a run as a whole instead of word by word.
const RUN_OPTIONS = { lineBreak: false, baseline: 'alphabetic', features: [] } satisfies PDFKit.Mixins.TextOptions;

export interface TextStyle {
  size: number;
  color: string;
  fontPath?: string;
  /** Draws the runs of a line from the last to the first. */
  isRightToLeft?: boolean;
}

interface TextBox {
  x: number;
  width: number;
}

function measureRun(document: PDFKit.PDFDocument, run: FontRun, size: number): number {
  return document.font(run.fontPath).fontSize(size).widthOfString(run.text, RUN_OPTIONS);
}

export function measureLine(
  document: PDFKit.PDFDocument,
  line: string,
  { size, fontPath = REGULAR_FONT }: TextStyle,
): number {
  return splitFontRuns(line, fontPath).reduce((width, run) => width + measureRun(document, run, size), 0);
}

/** Breaks `paragraph` after spaces, and between graphemes where a word is wider than a line. */
function wrapParagraph(paragraph: string, maxWidth: number, measureText: (text: string) => number): string[] {
  const tokens = paragraph
    .split(/(?<= )/)
    .flatMap((word) => (measureText(word) <= maxWidth ? word : splitGraphemes(word)));
  const lines: string[] = [];
  let line = { text: '', width: 0 };
  for (const token of tokens) {
    const tokenWidth = measureText(token);
    if (line.width + tokenWidth > maxWidth) {
      lines.push(line.text);
      line = { text: '', width: 0 };
    }
    line = { text: line.text + token, width: line.width + tokenWidth };
  }
  return [...lines, line.text];
}

/** Starts a new page unless `height` points remain above the bottom margin. */
export function reserveHeight(document: PDFKit.PDFDocument, height: number): void {
  if (document.y + height > document.page.height - document.page.margins.bottom) document.addPage();
}

/** Draws one line with its top left corner at `x` and `y`, and leaves `document.y` unchanged. */
export function drawLine(
  document: PDFKit.PDFDocument,
  line: string,
  style: TextStyle,
  { x, y }: { x: number; y: number },
): void {
  const { size, color, fontPath = REGULAR_FONT, isRightToLeft } = style;
  const runs = splitFontRuns(line, fontPath);
  const previousY = document.y;
  let runX = x;
  for (const run of isRightToLeft ? runs.reverse() : runs) {
    document
      .font(run.fontPath)
      .fontSize(size)
      .fillColor(color)
      .text(run.text, runX, y + size * BASELINE_RATIO, RUN_OPTIONS);
    runX += measureRun(document, run, size);
  }
  document.y = previousY;
}

/** Draws wrapped `text` at `document.y`, across pages if needed, and moves `document.y` below it. */
export function drawText(document: PDFKit.PDFDocument, text: string, style: TextStyle, { x, width }: TextBox): void {
  const lineHeight = style.size * LINE_HEIGHT_RATIO;
  for (const paragraph of text.replaceAll('\t', ' ').split('\n')) {
    const paragraphStyle = { ...style, isRightToLeft: RIGHT_TO_LEFT_PATTERN.test(paragraph) };
    for (const line of wrapParagraph(paragraph, width, (token) => measureLine(document, token, style))) {
      reserveHeight(document, lineHeight);
      drawLine(document, line, paragraphStyle, { x, y: document.y });
      document.y += lineHeight;
    }
  }
}
