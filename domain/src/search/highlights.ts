import { normalizeLine, truncateText } from '@lichthof/domain/core/text';
import { COMPOUND_HEAD_MIN_LENGTH, COMPOUND_TAIL_MIN_LENGTH, toToken, type SearchableText } from './tokens';
import { UNSPACED_SCRIPT_RUN, WORD } from './words';

/** Exceeds the longest term, even if it is written with hyphens or with `ue` for `ü`. */
const MATCH_MAX_LENGTH = 60;
const EXCERPT_LEAD_LENGTH = 20;
const EXCERPT_MAX_LENGTH = 120;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export interface MatchPreview {
  title: TextSegment[];
  /** Shows a match that the title does not have. */
  excerpt: TextSegment[] | null;
}

interface Match {
  term: string;
  start: number;
  end: number;
}

/** Maps each index of `text` at which a match can start to the minimum length of its term. */
function getMatchStarts(text: string, isHeading: boolean): Map<number, number> {
  const starts = new Map<number, number>();
  for (const { 0: word, index } of text.matchAll(WORD)) {
    starts.set(index, 1);
    if (!isHeading) continue;
    for (const character of [...word.matchAll(/./gu)].slice(COMPOUND_HEAD_MIN_LENGTH))
      starts.set(index + character.index, COMPOUND_TAIL_MIN_LENGTH);
  }
  for (const { 0: run, index } of text.matchAll(UNSPACED_SCRIPT_RUN)) {
    for (let offset = 0; offset <= run.length; offset += 1) starts.set(index + offset, 1);
  }
  return starts;
}

/** Returns the matches in reading order. They can overlap. */
function findMatches(text: string, terms: string[], isHeading: boolean): Match[] {
  const matches = [...getMatchStarts(text, isHeading)].flatMap(([start, minTermLength]) => {
    const [candidate = ''] = text.slice(start, start + MATCH_MAX_LENGTH).split(' ');
    const token = toToken(candidate);
    const term = terms.find((value) => value.length >= minTermLength && token.startsWith(value));
    if (term === undefined) return [];
    // Folding changes the length, so the end is the shortest original text that folds to `term`.
    let length = 1;
    while (!toToken(candidate.slice(0, length)).startsWith(term)) length += 1;
    return { term, start, end: start + length };
  });
  return matches.sort((left, right) => left.start - right.start);
}

function splitAtMatches(text: string, matches: Match[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let position = 0;
  for (const { start, end } of matches) {
    if (end <= position) continue;
    segments.push(
      { text: text.slice(position, start), isMatch: false },
      { text: text.slice(Math.max(start, position), end), isMatch: true },
    );
    position = end;
  }
  return [...segments, { text: text.slice(position), isMatch: false }].filter((segment) => segment.text !== '');
}

/** Cuts `text` so that it starts with a whole word shortly before the first match. */
function createExcerpt(text: string, terms: string[], isHeading: boolean): TextSegment[] | null {
  const [firstMatch] = findMatches(text, terms, isHeading);
  if (!firstMatch) return null;
  let start = 0;
  if (firstMatch.start > EXCERPT_LEAD_LENGTH) {
    const spaceIndex = text.indexOf(' ', firstMatch.start - EXCERPT_LEAD_LENGTH);
    start = spaceIndex !== -1 && spaceIndex < firstMatch.start ? spaceIndex + 1 : firstMatch.start;
  }
  const excerpt = truncateText(`${start > 0 ? '… ' : ''}${text.slice(start)}`, EXCERPT_MAX_LENGTH);
  return splitAtMatches(excerpt, findMatches(excerpt, terms, isHeading));
}

/** Marks `terms` in the title, which is the first heading. The remaining terms select an excerpt of the other text. */
export function createMatchPreview({ headings, bodies }: SearchableText, terms: string[]): MatchPreview {
  const [title = '', ...keywords] = headings.map(normalizeLine);
  const titleMatches = findMatches(title, terms, true);
  const remainingTerms = terms.filter((term) => !titleMatches.some((match) => match.term.startsWith(term)));
  const preview = { title: splitAtMatches(title, titleMatches), excerpt: null };
  if (remainingTerms.length === 0) return preview;
  const excerpt =
    createExcerpt(keywords.join(', '), remainingTerms, true) ??
    createExcerpt(normalizeLine(bodies.join(' · ')), remainingTerms, false);
  return { ...preview, excerpt };
}
