import { foldText } from '@lichthof/domain/core/folding';
import {
  findAll,
  HYPHENATED_NUMBER,
  removeHyphens,
  SEPARATE_HYPHENATED_NUMBER,
  UNSPACED_SCRIPT_RUN,
  WORD,
} from './words';

/** Longer words are compared by their first characters. A token is a Firestore field name of at most 1,500 bytes. */
const TOKEN_MAX_LENGTH = 20;
/** A token costs up to two of a document's 40,000 index entries. Text within the length limits yields fewer tokens. */
export const TOKEN_MAX_COUNT = 18_000;

/** The shortest first part of a compound, as in `Ölfarbe`. */
export const COMPOUND_HEAD_MIN_LENGTH = 2;
/** The shortest last part of a compound, as in `Fahrrad`. */
export const COMPOUND_TAIL_MIN_LENGTH = 3;
/** Shorter sequences occur inside too many unrelated words. */
const INFIX_MIN_LENGTH = 4;

export interface SearchableText {
  /** Titles, tags, skills and names. A later part of a compound matches too. */
  headings: string[];
  /** Long texts, in which only the start of a word matches. */
  bodies: string[];
}

/** Text that is copied from a web page can have soft hyphens inside its words. */
function normalizeSearchText(text: string): string {
  return text.replaceAll('\u00AD', '').normalize('NFKC');
}

/** Returns the words of `text`, not yet folded, and separately its runs of characters in scripts without spaces. */
function splitText(text: string): { words: string[]; runs: string[] } {
  const spacedText = text.replace(UNSPACED_SCRIPT_RUN, ' ');
  const runs = findAll(text, UNSPACED_SCRIPT_RUN).flatMap((run) => findAll(run, WORD));
  return { words: findAll(spacedText, WORD), runs };
}

/** Folds `word`, drops its punctuation and cuts it to `TOKEN_MAX_LENGTH` characters. */
export function toToken(word: string): string {
  return Array.from(findAll(foldText(word), WORD).join(''))
    .slice(0, TOKEN_MAX_LENGTH)
    .join('');
}

function getPrefixes(token: string, minLength: number): string[] {
  const characters = Array.from(token);
  return characters.map((_character, index) => characters.slice(0, index + 1).join('')).slice(minLength - 1);
}

/** Cuts before folding, because folding drops the `e` that starts the last part of `Bauelement`. */
function getCompoundTokens(word: string): string[] {
  const characters = Array.from(word);
  return characters
    .map((_character, index) => toToken(characters.slice(index).join('')))
    .slice(COMPOUND_HEAD_MIN_LENGTH)
    .filter((tail) => tail.length >= COMPOUND_TAIL_MIN_LENGTH)
    .flatMap((tail) => [tail, ...getPrefixes(tail, INFIX_MIN_LENGTH)]);
}

function getCharacterPairs(run: string): string[] {
  return Array.from({ length: run.length - 1 }, (_value, index) => run.slice(index, index + 2));
}

function getTextTokens(rawText: string, isHeading: boolean): string[] {
  const text = normalizeSearchText(rawText);
  const { words, runs } = splitText(text);
  const numbers = findAll(text, HYPHENATED_NUMBER).map(removeHyphens);
  // `E-Bike` is also typed as `ebike`.
  const joinedWords = isHeading ? splitText(removeHyphens(text)).words : [];
  return [
    ...[...words, ...numbers, ...joinedWords].flatMap((word) => getPrefixes(toToken(word), 1)),
    ...(isHeading ? words.flatMap(getCompoundTokens) : []),
    ...runs.flatMap((run) => [...Array.from(run), ...getCharacterPairs(run)]),
  ];
}

/** Returns every term that finds a document with this text. A token contains no character that a field path reserves. */
export function getDocumentTokens({ headings, bodies }: SearchableText): string[] {
  const tokens = new Set([
    ...headings.flatMap((heading) => getTextTokens(heading, true)),
    ...bodies.flatMap((body) => getTextTokens(body, false)),
  ]);
  return [...tokens].slice(0, TOKEN_MAX_COUNT);
}

/**
 * Returns the distinct terms of `query`, longest and therefore most selective first. Queries that differ only in
 * spelling or word order have equal results. The list is empty if `query` has no letter or digit.
 */
export function getQueryTerms(query: string): string[] {
  const text = normalizeSearchText(query).replace(SEPARATE_HYPHENATED_NUMBER, (number) => ` ${removeHyphens(number)} `);
  const { words, runs } = splitText(text);
  const terms = [...words.map(toToken), ...runs.flatMap((run) => (run.length === 1 ? [run] : getCharacterPairs(run)))];
  return [...new Set(terms)]
    .filter(Boolean)
    .sort((left, right) => right.length - left.length || (left < right ? -1 : 1));
}

/** Returns whether each of `terms` is one of `tokens`. No terms match nothing. */
export function matchesAllTerms(tokens: string[], terms: string[]): boolean {
  return terms.length > 0 && terms.every((term) => tokens.includes(term));
}
