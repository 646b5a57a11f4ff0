import { convertNumberToHebrew, toJewishDate, type JewishMonthType } from 'jewish-date';

import { i18n } from '@/locales/i18n';
import type { Language } from '@/types/preferences.types';

type HebrewMonth = Exclude<JewishMonthType, 'None'>;

function formatDayNumber(date: Date, language: Language): string {
  const { day } = toJewishDate(date);
  return language === 'he' ? convertNumberToHebrew(day) : String(day);
}

function appendMonth(day: string, date: Date, language: Language): string {
  const t = i18n.getFixedT(language);
  const month = toJewishDate(date).monthName as HebrewMonth;
  return t('date.hebrewDate', { day, month: t(`date.hebrewMonths.${month}`) });
}

/** Returns the Hebrew date of the civil day's daytime: "4 Shevat" or "ד׳ בשבט". */
export function formatHebrewDate(instant: Date | number, language: Language): string {
  const date = new Date(instant);
  return appendMonth(formatDayNumber(date, language), date, language);
}

/** Returns "5–6 Shevat" within a Hebrew month, and "29 Teves – 2 Shevat" across months. */
export function formatHebrewDateRange(start: Date, end: Date, language: Language): string {
  const first = toJewishDate(start);
  const last = toJewishDate(end);
  if (first.year !== last.year || first.month !== last.month) {
    return `${formatHebrewDate(start, language)} – ${formatHebrewDate(end, language)}`;
  }
  const days = `${formatDayNumber(start, language)}–${formatDayNumber(end, language)}`;
  return appendMonth(days, end, language);
}
