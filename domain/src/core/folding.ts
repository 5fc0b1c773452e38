// The combining accents of Latin, Greek and Cyrillic, and the optional vowel marks of Hebrew and Arabic.
const OPTIONAL_MARKS = /[\u0300-\u036F\u0591-\u05BD\u05C1\u05C2\u064B-\u0652]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** Folds case, accents, ß and the three spellings of an umlaut (ü, ue, u) to one form. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/([aou])e+/g, '$1')
    .normalize('NFC');
}

/** Returns whether `text` contains every word of `query`, in any order, after folding. */
export function containsAllWords(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
