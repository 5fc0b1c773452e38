import { expect, it } from 'vitest';
import { createMatchPreview, type TextSegment } from './highlights';
import { getQueryTerms } from './tokens';

function formatSegments(segments: TextSegment[] | null) {
  return segments && segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

function previewText(headings: string[], body: string, query: string) {
  const { title, excerpt } = createMatchPreview({ headings, bodies: [body] }, getQueryTerms(query));
  return { title: formatSegments(title), excerpt: formatSegments(excerpt) };
}

it.each([
  ['Kühlschrank', 'kuehl', '[Kühl]schrank'],
  ['Kuehlschrank', 'kühl', '[Kuehl]schrank'],
  ['Kühlschrank', 'schrank', 'Kühl[schrank]'],
  ['Größe M', 'groesse', '[Größe] M'],
  ['📚 Analysis von Forster', 'forster ana', '📚 [Ana]lysis von [Forster]'],
  ['Das Fahrrad', 'fa', 'Das [Fa]hrrad'],
  ['E-Bike', 'ebike', '[E-Bike]'],
  ['王小明', '小明', '王[小明]'],
])('marks in %j the query %j', (title, query, expected) => {
  expect(previewText([title], '', query).title).toBe(expected);
});

it('has no excerpt if the title shows every term', () => {
  expect(previewText(['Analysis'], 'Analysis 1', 'analysis').excerpt).toBeNull();
});

it('shows a matching tag', () => {
  expect(previewText(['Frage', 'labor', 'regelungstechnik'], '', 'technik').excerpt).toBe('labor, regelungs[technik]');
});

it('starts the excerpt of a body at a word shortly before the match', () => {
  const body = 'Ich verkaufe mein Buch aus dem ersten Semester.\nISBN 978-3-658-11544-9';

  expect(previewText(['Analysis'], body, '9783658115449').excerpt).toBe('… Semester. ISBN [978-3-658-11544-9]');
});
