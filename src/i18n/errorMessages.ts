import type { ParseKeys } from 'i18next';
import { decodeValidationError } from '@lichthof/domain/core/validation';
import { RefusalError, type Refusal } from '@/services/refusalError';
import { UnconfirmedError } from '@/services/unconfirmedError';
import { formatDuration, formatNumber } from './format';
import { i18n } from './i18n';
import { SECTIONS } from './translations';

/** Translates `code` with the first section that defines it. */
function translateCode(group: 'refusals' | 'validation', code: string, values: object): string {
  const keys = Object.keys(SECTIONS).map((section) => `${section}.${group}.${code}` as ParseKeys);
  return i18n.t(keys, { replace: values, defaultValue: i18n.t('common.refusals.invalidRequest') });
}

export function getRefusalMessage(refusal: Refusal): string {
  const { retryAfterMs } = refusal;
  const retryAfter = typeof retryAfterMs === 'number' ? formatDuration(retryAfterMs) : undefined;
  return translateCode('refusals', refusal.status, { ...refusal, retryAfter });
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof UnconfirmedError) return i18n.t('common.requestUnconfirmed');
  return error instanceof RefusalError ? getRefusalMessage(error.refusal) : i18n.t('common.requestFailed');
}

/** Translates the message of a domain schema's issue. */
export function getValidationMessage(message: string | undefined): string | undefined {
  if (message === undefined) return undefined;
  const { code, limit } = decodeValidationError(message);
  return translateCode('validation', code, { limit: formatNumber(limit ?? 0) });
}
