import { z } from 'zod/v3';
import { createLineSchema, normalizeLine, normalizeText, splitList } from './text';
import { encodeValidationError } from './validation';

export const TAG_MAX_COUNT = 10;
export const TAG_MAX_LENGTH = 30;
/** Every `#` but the one that ends the word `C#` or `F#`. */
const TAG_MARKER = /#(?=[\p{L}\p{N}])|(?<!(?:^|[\s,;#-])[cf])#/giu;

function normalizeTag(text: string): string {
  return normalizeLine(text.replace(TAG_MARKER, ' ').toLowerCase()).replaceAll(' ', '-');
}

/** Splits typed text such as `#Analysis #klausur, Lineare Algebra` into normalized tags. */
export function parseTags(text: string): string[] {
  return splitList(normalizeText(text).replace(TAG_MARKER, ',')).map(normalizeTag);
}

export const tagsSchema = z
  .array(
    z
      .string()
      .transform(normalizeTag)
      .pipe(createLineSchema({ min: 1, max: TAG_MAX_LENGTH })),
  )
  .transform((tags) => [...new Set(tags)])
  .refine((tags) => tags.length <= TAG_MAX_COUNT, encodeValidationError('tooManyItems', TAG_MAX_COUNT));
