import { z } from 'zod/v3';
import { toAsciiDigits } from '@lichthof/domain/core/digits';
import { encodeValidationError } from '@lichthof/domain/core/validation';

const AMOUNT_MAX_EUROS = 10_000;
export const AMOUNT_MAX_CENTS = AMOUNT_MAX_EUROS * 100;

export const amountCentsSchema = z
  .number()
  .int()
  .min(0, 'amountNegative')
  .max(AMOUNT_MAX_CENTS, encodeValidationError('amountTooHigh', AMOUNT_MAX_EUROS));
export const positiveCentsSchema = amountCentsSchema.min(1, 'amountZero');

/** Each notation captures the euros, then the decimals. Thousands separators need a decimal separator beside them. */
const NOTATIONS = [
  /^(\d+)$/,
  /^(\d*)[.,](\d{1,2})$/,
  /^(\d+)[.,][-–]{0,2}$/,
  /^(\d{1,3}(?:\.\d{3})+),(?:(\d{1,2})|[-–]{1,2})$/,
  /^(\d{1,3}(?:,\d{3})+)\.(\d{1,2})$/,
  /^(\d{1,3}(?:\s\d{3})+)[.,](?:(\d{1,2})|[-–]{1,2})$/,
];

function normalizeAmountText(text: string): string {
  return toAsciiDigits(text)
    .replace(/^\s*(€|euro?)|(€|euro?)\s*$/gi, '')
    .trim();
}

/** Returns the cents of an amount in German or English notation, or null. It uses integer arithmetic only. */
export function parseAmountCents(text: string): number | null {
  const amountText = normalizeAmountText(text);
  const match = NOTATIONS.map((notation) => notation.exec(amountText)).find(Boolean);
  if (!match) return null;
  const [, euros = '', decimals = ''] = match;
  return Number(euros.replace(/\D/g, '') + decimals.padEnd(2, '0'));
}

function getNotationError(text: string): string {
  const amountText = normalizeAmountText(text);
  if (amountText === '') return 'amountRequired';
  if (/^[-–−]/.test(amountText)) return 'amountNegative';
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(amountText)) return 'amountAmbiguous';
  if (/^[\d.,]*[.,]\d{3,}$/.test(amountText)) return 'amountTooPrecise';
  return 'amountNotNumeric';
}

/** Converts typed text to cents, or fails with the cause. Pipe it into a cents schema for the limits. */
export const amountTextSchema = z.string().transform((text, context) => {
  const amountCents = parseAmountCents(text);
  if (amountCents !== null) return amountCents;
  context.addIssue({ code: 'custom', message: getNotationError(text) });
  return z.NEVER;
});
