import { differenceInHours } from 'date-fns/differenceInHours';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';

import { i18n } from '@/locales/i18n';
import type { Notice } from '@/types/notice.types';
import type { Language } from '@/types/preferences.types';
import { formatDate, formatTime } from '@/utils/date/format-date';
import { formatHebrewDate, formatHebrewDateRange } from '@/utils/date/format-hebrew-date';
import { joinDetails } from '@/utils/join-details';

/** An event that passes midnight but is shorter than this belongs to the day on which it starts. */
const OVERNIGHT_LIMIT_HOURS = 12;
/** The start and the end of a whole day, which are not shown as times. */
const DAY_BOUNDARIES = ['00:00', '23:59'];

function hasTime(date: Date): boolean {
  return !DAY_BOUNDARIES.includes(format(date, 'HH:mm'));
}

function isSingleDay(start: Date, end: Date): boolean {
  return isSameDay(start, end) || differenceInHours(end, start) < OVERNIGHT_LIMIT_HOURS;
}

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
  if (!isSingleDay(start, end)) return describeDays(start, end, language);
  if (!hasTime(start) && !hasTime(end)) return describeDay(start, language);

  const startTime = formatTime(start, language);
  const times =
    end > start ? formatRange(startTime, formatTime(end, language), language) : startTime;
  return [...describeDay(start, language), times];
}

function formatBoundary(boundary: 'from' | 'until', date: Date, language: Language): string {
  const day = formatDate(date, 'day', language);
  const dates = joinDetails(day, hasTime(date) && formatTime(date, language));
  return i18n.t(`notices.${boundary}`, { dates, lng: language });
}

/** One line with the civil and Hebrew dates in the phone's time zone, and a single day's times. */
export function formatNoticeDates(notice: Notice, language: Language): string {
  const dates = joinDetails(...describeDates(notice, language));
  return notice.endsAt && !notice.startsAt
    ? i18n.t('notices.until', { dates, lng: language })
    : dates;
}

/** Every date and time of `notice`, on several lines. */
export function formatNoticeSchedule(notice: Notice, language: Language): string {
  const start = notice.startsAt ? new Date(notice.startsAt) : null;
  const end = notice.endsAt ? new Date(notice.endsAt) : null;
  if (!end || (start && isSingleDay(start, end))) return describeDates(notice, language).join('\n');

  const endLine = formatBoundary('until', end, language);
  const lines = start
    ? [
        formatBoundary('from', start, language),
        endLine,
        formatHebrewDateRange(start, end, language),
      ]
    : [endLine, formatHebrewDate(end, language)];
  return lines.join('\n');
}
