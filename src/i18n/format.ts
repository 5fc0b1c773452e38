import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { intlFormat } from 'date-fns/intlFormat';
import { isSameYear } from 'date-fns/isSameYear';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { LANGUAGE_TAGS } from '@lichthof/domain/core/locale';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@lichthof/domain/core/time';
import { getLocale, i18n } from './i18n';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function getLanguageTag(): string {
  return LANGUAGE_TAGS[getLocale()];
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

/** Formats a time in the phone's time zone: "Mi., 13. Jan., 18:00". */
export function formatDateTime(timeMs: number): string {
  const year = isSameYear(timeMs, Date.now()) ? undefined : 'numeric';
  return intlFormat(
    timeMs,
    { weekday: 'short', day: 'numeric', month: 'short', year, hour: '2-digit', minute: '2-digit' },
    { locale: getLanguageTag() },
  );
}

/** Formats the time until a deadline in its two largest units: "2 Std. 14 Min." */
export function formatRemainingTime(remainingMs: number): string {
  const days = Math.floor(remainingMs / DAY_MS);
  const hours = Math.floor((remainingMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((remainingMs % HOUR_MS) / MINUTE_MS);
  const parts = [
    days > 0 && i18n.t('common.duration.days', { count: days }),
    hours > 0 && i18n.t('common.duration.hours', { count: hours }),
    days === 0 && minutes > 0 && i18n.t('common.duration.minutes', { count: minutes }),
  ];
  return parts.filter(Boolean).join(' ') || i18n.t('common.duration.underOneMinute');
}

/** Formats "2 days 3 h", then "02:14:08" on the last day, and "5:00" in the last hour. It rounds up to reach 0:00 at the end. */
export function formatCountdown(remainingMs: number): string {
  if (remainingMs >= DAY_MS) return formatRemainingTime(remainingMs);
  const totalSeconds = Math.ceil(Math.max(0, remainingMs) / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const padDigits = (value: number): string => String(value).padStart(2, '0');
  const seconds = padDigits(totalSeconds % 60);
  return hours > 0 ? `${padDigits(hours)}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** Joins the parts of a meta line, skipping absent ones: "Physik · vor 1 Std." */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
