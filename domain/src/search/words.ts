const LETTERS = String.raw`[\p{L}\p{N}][\p{L}\p{N}\p{M}]*`;
const HYPHEN = String.raw`[-\u2010-\u2013]`;

/** `C++`, `C#` and `F#` keep their signs, because the letter alone is a prefix of too many words. */
export const WORD = new RegExp(String.raw`[cf](?:\+\+|#)|${LETTERS}`, 'giu');
/** The check digit of an ISBN-10 can be `X`. */
export const HYPHENATED_NUMBER = new RegExp(String.raw`\d+(?:${HYPHEN}\d+)+(?:${HYPHEN}?x\b)?`, 'gi');
/** Excludes `3060-12GB`, whose last digits start a word. */
export const SEPARATE_HYPHENATED_NUMBER = new RegExp(
  String.raw`${HYPHENATED_NUMBER.source}(?![\p{L}\p{N}\p{M}]|${HYPHEN}\d)`,
  'giu',
);
const HYPHENS = new RegExp(HYPHEN, 'g');

/** Thai, Japanese, Chinese and Korean, in which a space does not end every word. */
export const UNSPACED_SCRIPT_RUN = /[\u0E00-\u0E7F\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF]+/g;

export function findAll(text: string, pattern: RegExp): string[] {
  return text.match(pattern) ?? [];
}

export function removeHyphens(text: string): string {
  return text.replace(HYPHENS, '');
}
