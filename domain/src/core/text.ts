import { z } from 'zod/v3';
import { encodeValidationError } from './validation';

// Control characters except tab and line feed, and the bidirectional overrides that reorder adjacent text.
const REMOVED_CHARACTERS = /[^\P{Cc}\t\n]|[\u202A-\u202E]/gu;
const INVISIBLE_CHARACTERS = /[\s\u200B-\u200F\u2060-\u2069\u2800\u3164]/g;
// Includes the commas of Chinese, Japanese and Arabic keyboards.
const LIST_SEPARATOR = /[,;\n\uFF0C\u3001\u060C]/;
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

export function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(REMOVED_CHARACTERS, '').normalize('NFC').trim();
}

export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Counts Unicode code points after normalization. Every length limit uses this count. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

/** Returns one line of at most `maxLength` code points, ending in an ellipsis if `text` is longer. */
export function truncateText(text: string, maxLength: number): string {
  const characters = Array.from(normalizeLine(text));
  return characters.length <= maxLength ? characters.join('') : `${characters.slice(0, maxLength - 1).join('')}…`;
}

function hasVisibleCharacter(text: string): boolean {
  return text.replace(INVISIBLE_CHARACTERS, '') !== '';
}

/** Splits a typed list into its normalized entries. */
export function splitList(text: string): string[] {
  return text.split(LIST_SEPARATOR).map(normalizeLine).filter(hasVisibleCharacter);
}

interface LengthLimits {
  min: number;
  max: number;
}

function getTextError(text: string, { min, max }: LengthLimits): string | null {
  const length = countCharacters(text);
  if (LONE_SURROGATE.test(text)) return 'invalidCharacter';
  if (min > 0 && !hasVisibleCharacter(text)) return 'required';
  if (length < min) return encodeValidationError('tooShort', min);
  if (length > max) return encodeValidationError('tooLong', max);
  return null;
}

type TextSchema = z.ZodType<string, z.ZodTypeDef, string>;

function createNormalizedSchema(normalize: (text: string) => string, limits: LengthLimits): TextSchema {
  return z
    .string()
    .transform(normalize)
    .superRefine((text, context) => {
      const message = getTextError(text, limits);
      if (message) context.addIssue({ code: 'custom', message });
    });
}

/** Accepts text with line breaks. */
export function createTextSchema(limits: LengthLimits): TextSchema {
  return createNormalizedSchema(normalizeText, limits);
}

/** Accepts text and collapses each run of whitespace, line breaks included, to one space. */
export function createLineSchema(limits: LengthLimits): TextSchema {
  return createNormalizedSchema(normalizeLine, limits);
}

export const TITLE_MAX_LENGTH = 120;
export const titleSchema = createLineSchema({ min: 1, max: TITLE_MAX_LENGTH });
