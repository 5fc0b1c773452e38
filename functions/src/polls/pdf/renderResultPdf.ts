import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { LOGO_WINGS_PATH } from '@lichthof/domain/core/logo';
import type { Locale } from '@lichthof/domain/core/locale';
import type { ClosedPoll } from '@lichthof/domain/polls/polls';
import { getCanonicalResult, RESULT_CHECK_PATH } from '@lichthof/domain/polls/results';
import { getOptionResults, type OptionResult } from '@lichthof/domain/polls/tallies';
import { createQrPath } from '@lichthof/domain/sharing/qrPath';
import { BOLD_FONT } from './fontRuns';
import { drawLine, drawText, measureLine, reserveHeight, type TextStyle } from './textLayout';
import { PDF_TEXTS, type PdfTexts } from './texts';

// All lengths are in points.
const A4_WIDTH = 595.28;
const MARGIN = 56;
const CONTENT_BOX = { x: MARGIN, width: A4_WIDTH - 2 * MARGIN };
const RIGHT_EDGE = A4_WIDTH - MARGIN;
const FACT_LABEL_WIDTH = 130;
const NUMBER_COLUMN_WIDTH = 48;
const BAR_HEIGHT = 7;
const QR_CODE_SIZE = 100;

const COLORS = {
  text: '#12201A',
  muted: '#47564F',
  primary: '#0A7548',
  bar: '#638F79',
  inset: '#F1F4F2',
  rule: '#CBD5CF',
  sun: '#FFD25E',
};

const STYLES = {
  title: { size: 18, color: COLORS.text, fontPath: BOLD_FONT },
  heading: { size: 11, color: COLORS.primary, fontPath: BOLD_FONT },
  strong: { size: 10, color: COLORS.text, fontPath: BOLD_FONT },
  body: { size: 10, color: COLORS.text },
  label: { size: 10, color: COLORS.muted },
  small: { size: 8, color: COLORS.muted },
} satisfies Record<string, TextStyle>;

type Document = PDFKit.PDFDocument;

function drawRightAligned(document: Document, line: string, style: TextStyle, rightX: number, y = document.y): void {
  drawLine(document, line, style, { x: rightX - measureLine(document, line, style), y });
}

function drawRule(document: Document, y: number): void {
  document.moveTo(MARGIN, y).lineTo(RIGHT_EDGE, y).lineWidth(0.5).stroke(COLORS.rule);
}

function drawLetterhead(document: Document, texts: PdfTexts): void {
  // The logo's coordinates span 100 units.
  document.save().translate(MARGIN, MARGIN).scale(0.32);
  document.roundedRect(0, 0, 100, 100, 22).fill(COLORS.primary);
  document.path(LOGO_WINGS_PATH).fill('white');
  document.circle(62, 38, 16).fill(COLORS.sun);
  document.restore();
  drawLine(document, 'Lichthof', STYLES.title, { x: MARGIN + 42, y: MARGIN + 3 });
  drawRightAligned(document, texts.title, STYLES.heading, RIGHT_EDGE, MARGIN + 10);
  drawRule(document, MARGIN + 46);
  document.y = MARGIN + 64;
}

/** Starts a section on a page that has `minHeight` points left for its content. */
function drawHeading(document: Document, heading: string, minHeight: number, note = ''): void {
  document.y += 18;
  reserveHeight(document, 22 + minHeight);
  drawRightAligned(document, note, STYLES.small, RIGHT_EDGE, document.y + 3);
  drawText(document, heading, STYLES.heading, CONTENT_BOX);
  document.y += 6;
}

function drawFacts(document: Document, poll: ClosedPoll, texts: PdfTexts): void {
  const timeFormat = new Intl.DateTimeFormat(texts.languageTag, {
    dateStyle: 'long',
    timeStyle: 'long',
    timeZone: 'Europe/Berlin',
  });
  const procedure = [
    poll.anonymous ? texts.anonymous : texts.named,
    poll.multi ? texts.multipleChoice : texts.singleChoice,
  ];
  const facts = [
    [texts.institution, poll.institution.name],
    [texts.closingTime, timeFormat.format(poll.closesAtMs)],
    [texts.audience, texts.audiences[poll.visibility]],
    [texts.procedure, procedure.join(', ')],
    [texts.voterCount, poll.totalVotes.toLocaleString(texts.languageTag)],
  ] as const;
  document.y += 10;
  for (const [label, value] of facts) {
    document.y += 3;
    reserveHeight(document, 16);
    drawLine(document, label, STYLES.label, { x: MARGIN, y: document.y });
    drawText(document, value, STYLES.body, {
      x: MARGIN + FACT_LABEL_WIDTH,
      width: CONTENT_BOX.width - FACT_LABEL_WIDTH,
    });
  }
}

function drawOption(document: Document, { label, count, percentage, isLeading }: OptionResult, texts: PdfTexts): void {
  reserveHeight(document, 60);
  const share = (percentage / 100).toLocaleString(texts.languageTag, { style: 'percent' });
  const { y } = document;
  drawText(document, label, isLeading ? STYLES.strong : STYLES.body, {
    x: MARGIN,
    width: CONTENT_BOX.width - 2 * NUMBER_COLUMN_WIDTH,
  });
  drawRightAligned(document, count.toLocaleString(texts.languageTag), STYLES.body, RIGHT_EDGE - NUMBER_COLUMN_WIDTH, y);
  drawRightAligned(document, share, STYLES.strong, RIGHT_EDGE, y);

  const drawBar = (width: number, color: string): unknown =>
    document.roundedRect(MARGIN, document.y + 3, width, BAR_HEIGHT, BAR_HEIGHT / 2).fill(color);
  drawBar(CONTENT_BOX.width, COLORS.inset);
  if (count > 0)
    drawBar(Math.max(BAR_HEIGHT, (CONTENT_BOX.width * percentage) / 100), isLeading ? COLORS.primary : COLORS.bar);
  document.y += BAR_HEIGHT + 12;
}

function drawHash(document: Document, resultHash: string): void {
  const { y } = document;
  document.roundedRect(MARGIN, y, CONTENT_BOX.width, 30, 6).fill(COLORS.inset);
  document
    .font('Courier')
    .fontSize(12)
    .fillColor(COLORS.text)
    .text(resultHash, MARGIN + 11, y + 10.5, { lineBreak: false });
  document.y = y + 30;
}

function drawQrCode(document: Document, url: string, x: number, y: number): void {
  const { path, size } = createQrPath(url);
  document
    .save()
    .translate(x, y)
    .scale(QR_CODE_SIZE / size)
    .path(path)
    .fill('black')
    .restore();
  document.link(x, y, QR_CODE_SIZE, QR_CODE_SIZE, url);
}

function drawVerification(document: Document, checkUrl: string, texts: PdfTexts): void {
  const { y } = document;
  const stepBox = { x: MARGIN + 14, width: CONTENT_BOX.width - QR_CODE_SIZE - 38 };
  drawQrCode(document, checkUrl, RIGHT_EDGE - QR_CODE_SIZE, y);
  for (const [index, step] of texts.verificationSteps.entries()) {
    drawLine(document, `${index + 1}.`, STYLES.strong, { x: MARGIN, y: document.y });
    drawText(document, step, STYLES.body, stepBox);
    document.y += 4;
  }
  drawText(document, checkUrl, STYLES.small, stepBox);
  document.y = Math.max(document.y, y + QR_CODE_SIZE);
}

function drawFooters(document: Document, pollId: string, texts: PdfTexts): void {
  const { count: pageCount } = document.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    const y = document.page.height - MARGIN + 14;
    drawRule(document, y - 6);
    drawLine(document, `${texts.pollId} ${pollId}`, STYLES.small, { x: MARGIN, y });
    drawRightAligned(document, `${texts.page} ${pageIndex + 1}/${pageCount}`, STYLES.small, RIGHT_EDGE, y);
  }
}

/** Renders the result of `poll` as an A4 document. It names no member, not even the creator. */
export function renderResultPdf(poll: ClosedPoll, locale: Locale, publicOrigin: string): Promise<Buffer> {
  const texts = PDF_TEXTS[locale];
  const canonicalJson = getCanonicalResult(poll);
  const closesAt = new Date(poll.closesAtMs);
  const document = new PdfDocument({
    size: 'A4',
    margin: MARGIN,
    bufferPages: true,
    pdfVersion: '1.7',
    lang: texts.languageTag,
    info: { Title: `${texts.title}: ${poll.question}`, Creator: 'Lichthof', CreationDate: closesAt },
  });

  drawLetterhead(document, texts);
  drawText(document, poll.question, STYLES.title, CONTENT_BOX);
  drawFacts(document, poll, texts);
  drawHeading(document, texts.result, 60, texts.resultColumns);
  for (const option of getOptionResults(poll.options, poll)) drawOption(document, option, texts);
  drawHeading(document, texts.hash, 30);
  drawHash(document, poll.resultHash);
  drawHeading(document, texts.verification, QR_CODE_SIZE + 24);
  drawVerification(document, `${publicOrigin}/${RESULT_CHECK_PATH}?hash=${poll.resultHash}`, texts);
  drawHeading(document, texts.canonicalJson, 24);
  drawText(document, canonicalJson, STYLES.small, CONTENT_BOX);
  drawFooters(document, poll.id, texts);
  // Text that is copied from a page gains line breaks, so the attachment supplies the exact bytes to hash.
  document.file(Buffer.from(canonicalJson), {
    name: 'result.json',
    type: 'application/json',
    creationDate: closesAt,
    modifiedDate: closesAt,
  });
  document.end();
  return buffer(document);
}
