import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { he } from 'date-fns/locale/he';

import type { en } from '@/locales/en';
import { i18n } from '@/locales/i18n';
import type { Language } from '@/types/preferences.types';

type Instant = Date | number;
type DatePattern = keyof typeof en.date.patterns;

const DATE_LOCALES = { en: enUS, he };

export function formatDate(date: Instant, pattern: DatePattern, language: Language): string {
  const t = i18n.getFixedT(language);
  return format(date, t(`date.patterns.${pattern}`), { locale: DATE_LOCALES[language] });
}

/** Returns "2:14 PM" in English and "14:14" in Hebrew. */
export function formatTime(date: Instant, language: Language): string {
  return formatDate(date, 'time', language);
}

/** Returns "Today", "Yesterday", a weekday of the past week, or the date. */
export function formatDay(date: Instant, now: Instant, language: Language): string {
  const t = i18n.getFixedT(language);
  const ageInDays = differenceInCalendarDays(now, date);
  if (ageInDays === 0) return t('date.today');
  if (ageInDays === 1) return t('date.yesterday');
  if (ageInDays > 1 && ageInDays < 7) return formatDate(date, 'weekday', language);
  return formatDate(date, isSameYear(date, now) ? 'day' : 'dayWithYear', language);
}

/** Returns "Today, 11:05 AM". */
export function formatDayAndTime(date: Instant, now: Instant, language: Language): string {
  const t = i18n.getFixedT(language);
  return t('date.dayAndTime', {
    day: formatDay(date, now, language),
    time: formatTime(date, language),
  });
}

/** Returns the two largest units of `durationSec`: "38 s", "4 min 12 s" or "1 h 5 min". */
export function formatDuration(durationSec: number, language: Language): string {
  const t = i18n.getFixedT(language);
  const hours = Math.floor(durationSec / 3600);
  const minutes = Math.floor(durationSec / 60) % 60;
  const seconds = durationSec % 60;
  if (hours > 0) return t('date.hours', { hours, minutes });
  return minutes > 0 ? t('date.minutes', { minutes, seconds }) : t('date.seconds', { seconds });
}
