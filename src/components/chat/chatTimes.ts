import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { intlFormat } from 'date-fns/intlFormat';
import { isSameYear } from 'date-fns/isSameYear';
import { getLanguageTag } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

export function formatClockTime(timeMs: number): string {
  return intlFormat(timeMs, { hour: 'numeric', minute: '2-digit' }, { locale: getLanguageTag() });
}

/** Returns "Today", "Yesterday", the weekday within a week, and the date after that. */
export function formatDay(timeMs: number, nowMs = Date.now()): string {
  const ageDays = differenceInCalendarDays(nowMs, timeMs);
  const locale = getLanguageTag();
  if (ageDays <= 0) return i18n.t('chat.room.today');
  if (ageDays === 1) return i18n.t('chat.room.yesterday');
  if (ageDays < 7) return intlFormat(timeMs, { weekday: 'long' }, { locale });
  return intlFormat(
    timeMs,
    { day: 'numeric', month: 'short', year: isSameYear(timeMs, nowMs) ? undefined : 'numeric' },
    { locale },
  );
}

export function formatActivityTime(timeMs: number, nowMs = Date.now()): string {
  return differenceInCalendarDays(nowMs, timeMs) <= 0 ? formatClockTime(timeMs) : formatDay(timeMs, nowMs);
}
