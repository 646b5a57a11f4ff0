import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';

import { i18n } from '@/locales/i18n';
import type { Notice } from '@/types/notice.types';
import type { Language } from '@/types/preferences.types';
import { formatDate, formatTime } from '@/utils/date/format-date';
import { formatHebrewDate, formatHebrewDateRange } from '@/utils/date/format-hebrew-date';

/** Hebrew uses a hyphen, which keeps the two numbers in left-to-right order. */
function formatRange(start: string, end: string, language: Language): string {
  return i18n.t('date.range', { start, end, lng: language });
}

function describeDay(day: Date, language: Language): string[] {
  return [formatDate(day, 'day', language), formatHebrewDate(day, language)];
}

function describeDays(start: Date, end: Date, language: Language): string[] {
  const lastDay = formatDate(end, 'dayAndMonth', language);
  const civilDays = isSameMonth(start, end)
    ? formatRange(String(start.getDate()), lastDay, language)
    : `${formatDate(start, 'dayAndMonth', language)} – ${lastDay}`;
  return [civilDays, formatHebrewDateRange(start, end, language)];
}

function describeDates({ startsAt, endsAt, publishedAt }: Notice, language: Language): string[] {
  if (!startsAt) return describeDay(new Date(endsAt ?? publishedAt), language);
  const start = new Date(startsAt);
  const end = new Date(endsAt ?? startsAt);
  if (!isSameDay(start, end)) return describeDays(start, end, language);

  // An editor who gives only a date gets midnight, which is not a starting time.
  const isAllDay = start.getHours() === 0 && start.getMinutes() === 0;
  if (isAllDay) return describeDay(start, language);
  const startTime = formatTime(start, language);
  const times = endsAt ? formatRange(startTime, formatTime(end, language), language) : startTime;
  return [...describeDay(start, language), times];
}

/** Returns the civil and Hebrew dates of `notice` in the phone's time zone, with any times. */
export function formatNoticeDates(notice: Notice, language: Language, separator = ' · '): string {
  const dates = describeDates(notice, language).join(separator);
  return notice.endsAt && !notice.startsAt
    ? i18n.t('notices.until', { dates, lng: language })
    : dates;
}
