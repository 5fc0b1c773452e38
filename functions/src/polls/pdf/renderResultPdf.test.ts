import { getDocumentProxy } from 'unpdf';
import { expect, it } from 'vitest';
import type { ClosedPoll } from '@lichthof/domain/polls/polls';
import { getCanonicalResult } from '@lichthof/domain/polls/results';
import { extractPdfLines } from '@test/backend/pdfText';
import { renderResultPdf } from './renderResultPdf';

const POLL: ClosedPoll = {
  id: 'poll',
  question: 'Wofür?',
  options: [
    { id: 'a', label: 'Werkstatt' },
    { id: 'b', label: '<b>x</b> {{count}} $t(a)' },
  ],
  counts: { a: 3, b: 1 },
  totalVotes: 4,
  multi: false,
  anonymous: true,
  visibility: 'institution',
  audience: 'tum',
  creatorId: null,
  creator: null,
  institutionId: 'tum',
  institution: { id: 'tum', name: 'TU München', shortName: 'TUM', city: 'München' },
  state: 'closed',
  version: 1,
  resultHash: '0123456789abcdef'.repeat(4),
  pdfKey: null,
  isPdfPending: true,
  hidden: false,
  closesAtMs: Date.UTC(2027, 2, 28, 16),
  createdAtMs: 0,
  editedAtMs: null,
};

const renderPdf = (fields: Partial<ClosedPoll> = {}) =>
  renderResultPdf({ ...POLL, ...fields }, 'de', 'https://lichthof.example');
const renderLines = async (fields?: Partial<ClosedPoll>) => extractPdfLines(await renderPdf(fields));

it('prints the hash on one line', async () => {
  expect(await renderLines()).toContain(POLL.resultHash);
});

it('prints each option literally, with its count and share', async () => {
  expect(await renderLines()).toEqual(expect.arrayContaining(['Werkstatt 3 75 %', '<b>x</b> {{count}} $t(a) 1 25 %']));
});

it('prints the closing time in Berlin time on the day the clocks change', async () => {
  expect((await renderLines()).join('\n')).toContain('28. März 2027 um 18:00:00 MESZ');
});

it('prints a question in several scripts with its line break', async () => {
  expect(await renderLines({ question: 'Çağrı, Łódź,\nКиїв 🎉 你好' })).toEqual(
    expect.arrayContaining(['Çağrı, Łódź,', 'Київ 🎉 你好']),
  );
});

it('continues on further pages without losing an option', async () => {
  const options = Array.from({ length: 10 }, (_, index) => ({
    id: String(index),
    label: `Option${index} ${'W'.repeat(92)}`,
  }));
  const lines = await renderLines({ question: 'a\n'.repeat(99), options });
  expect(lines.filter((line) => /^Option\d/.test(line))).toHaveLength(10);
});

it('links to the public page for its hash', async () => {
  const page = await (await getDocumentProxy(new Uint8Array(await renderPdf()))).getPage(1);
  expect(await page.getAnnotations()).toMatchObject([
    { url: `https://lichthof.example/poll-check?hash=${POLL.resultHash}` },
  ]);
});

it('attaches the exact bytes of the canonical JSON', async () => {
  const attachments = await (await getDocumentProxy(new Uint8Array(await renderPdf()))).getAttachments();
  expect(Buffer.from(attachments['result.json'].content).toString()).toBe(getCanonicalResult(POLL));
});
