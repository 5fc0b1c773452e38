import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { intlFormat } from 'date-fns/intlFormat';
import { isSameYear } from 'date-fns/isSameYear';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@lichthof/domain/core/time';
import { getLocale, i18n } from './i18n';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** The BCP 47 tag for `Intl`. British English has the 24-hour clock and day-month order used in Germany. */
export function getLanguageTag(): string {
  return getLocale() === 'de' ? 'de-DE' : 'en-GB';
}

export function formatNumber(value: number, maximumFractionDigits = 0): string {
  return value.toLocaleString(getLanguageTag(), { maximumFractionDigits });
}

export function formatByteCount(byteCount: number): string {
  if (byteCount >= MEGABYTE) return `${formatNumber(byteCount / MEGABYTE, 1)} MB`;
  return `${formatNumber(Math.ceil(byteCount / KILOBYTE))} KB`;
}

/** Formats a duration in its largest unit, rounded up: "3 minutes". */
export function formatDuration(durationMs: number): string {
  return formatDistanceStrict(0, durationMs, { roundingMethod: 'ceil', locale: getLocale() === 'de' ? de : enUS });
}

/** Formats a past time for a list row: "12 min ago", or the date after a week. */
export function formatAge(timeMs: number, nowMs = Date.now()): string {
  const ageMs = nowMs - timeMs;
  if (ageMs < MINUTE_MS) return i18n.t('common.age.now');
  if (ageMs < HOUR_MS) return i18n.t('common.age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return i18n.t('common.age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  if (ageMs < 7 * DAY_MS) return i18n.t('common.age.days', { count: Math.floor(ageMs / DAY_MS) });
  const year = isSameYear(timeMs, nowMs) ? undefined : 'numeric';
  return intlFormat(timeMs, { day: 'numeric', month: 'short', year }, { locale: getLanguageTag() });
}

/** Joins the parts of a meta line, skipping absent ones: "Physik · vor 1 Std." */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
