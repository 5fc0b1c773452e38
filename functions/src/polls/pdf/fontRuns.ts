import { readFileSync } from 'node:fs';
import { create as createFont, type Font } from 'fontkit';

export const REGULAR_FONT = require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf');
export const BOLD_FONT = require.resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf');
const ARABIC_FONT = require.resolve('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf');
const FALLBACK_FONTS = [
  ARABIC_FONT,
  require.resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf'),
  require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
];

/** Consecutive characters that one font draws. */
export interface FontRun {
  text: string;
  fontPath: string;
}

const graphemeSegmenter = new Intl.Segmenter();
const fontsByPath = new Map<string, Font>();

export function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

function loadFont(fontPath: string): Font {
  // fontkit returns a collection only for a .ttc file.
  const font = fontsByPath.get(fontPath) ?? (createFont(readFileSync(fontPath)) as Font);
  fontsByPath.set(fontPath, font);
  return font;
}

function selectFont(grapheme: string, preferredFont: string): string {
  const characters = Array.from(grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, ''));
  const hasGlyphs = (fontPath: string): boolean =>
    characters.every((character) => loadFont(fontPath).hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
  return [preferredFont, ...FALLBACK_FONTS].find(hasGlyphs) ?? preferredFont;
}

/** Splits `line` into runs that one font each can draw, because pdfkit has no font fallback. */
export function splitFontRuns(line: string, preferredFont: string): FontRun[] {
  const graphemes = splitGraphemes(line);
  const fontPaths = graphemes.map((grapheme) => selectFont(grapheme, preferredFont));
  const runs: FontRun[] = [];
  for (const [index, grapheme] of graphemes.entries()) {
    const previousRun = runs.at(-1);
    const fontPath = fontPaths[index] ?? preferredFont;
    // fontkit reverses a right-to-left run as a whole, so a space between two of its words must stay inside it.
    const isInnerSpace =
      grapheme === ' ' && previousRun?.fontPath === ARABIC_FONT && fontPaths[index + 1] === ARABIC_FONT;
    if (previousRun && (previousRun.fontPath === fontPath || isInnerSpace)) previousRun.text += grapheme;
    else runs.push({ text: grapheme, fontPath });
  }
  return runs;
}
