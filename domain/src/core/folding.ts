/** Folds case, accents, ß and the three spellings of an umlaut (ü, ue, u) to one form. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replaceAll('ß', 'ss')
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
