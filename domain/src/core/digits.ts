// In both ranges, the last four bits of a code point are the value of its digit.
const ARABIC_AND_PERSIAN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Converts the digits and separators of East Asian, Arabic and Persian keyboards to ASCII. */
export function toAsciiDigits(text: string): string {
  return text
    .replace(/[\uFF0C-\uFF19]/g, (character) => character.normalize('NFKC'))
    .replace(ARABIC_AND_PERSIAN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('\u066B', '.')
    .replaceAll('\u066C', ',');
}
