/**
 * Encodes a validation failure as a zod message, `code` or `code:limit`.
 * The app translates `validation.<code>` and interpolates `limit`.
 */
export function encodeValidationError(code: string, limit: number): string {
  return `${code}:${limit}`;
}

export function decodeValidationError(message: string): { code: string; limit?: number } {
  const [code = '', limit] = message.split(':');
  return { code, limit: limit === undefined ? undefined : Number(limit) };
}

export function hasNoDuplicates(values: string[]): boolean {
  return new Set(values).size === values.length;
}
