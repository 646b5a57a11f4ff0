import { addDays } from 'date-fns/addDays';
import { isSaturday } from 'date-fns/isSaturday';
import { toJewishDate, type JewishMonthType } from 'jewish-date';
import { getPosition, getTimes } from 'suncalc';

/** A missing field lengthens the rest period, and never shortens it. */
interface CommunityLocation {
  countryCode?: string;
  lat?: number;
  lng?: number;
}

type FestivalDays = Partial<Record<JewishMonthType, number[]>>;

const ISRAEL_FESTIVAL_DAYS: FestivalDays = {
  Tishri: [1, 2, 10, 15, 22],
  Nisan: [15, 21],
  Sivan: [6],
};
const DIASPORA_FESTIVAL_DAYS: FestivalDays = {
  Tishri: [1, 2, 10, 15, 16, 22, 23],
  Nisan: [15, 16, 21, 22],
  Sivan: [6, 7],
};

const MINUTE_MS = 60_000;
/** Jerusalem's candle lighting, the earliest common custom. */
const MARGIN_BEFORE_SUNSET_MS = 40 * MINUTE_MS;
/** Rabbeinu Tam's nightfall. */
const MARGIN_AFTER_SUNSET_MS = 72 * MINUTE_MS;
/** In a northern summer the sun reaches this altitude later than the fixed margin ends. */
const NIGHTFALL_ALTITUDE_RADIANS = (-8.5 * Math.PI) / 180;

/** True if the daytime of the civil date `day` is Shabbos or Yom Tov in `countryCode`. */
export function isRestDay(day: Date, countryCode?: string): boolean {
  const festivalDays = countryCode === 'IL' ? ISRAEL_FESTIVAL_DAYS : DIASPORA_FESTIVAL_DAYS;
  const hebrewDate = toJewishDate(day);
  return isSaturday(day) || (festivalDays[hebrewDate.monthName] ?? []).includes(hebrewDate.day);
}

/**
 * Returns candle lighting and nightfall on the civil date `day`. Without coordinates or a sunset,
 * noon and midnight on the phone's clock enclose both.
 */
function getEvening(
  day: Date,
  { lat, lng }: CommunityLocation,
): { startMs: number; endMs: number } {
  const wholeAfternoon = {
    startMs: new Date(day).setHours(12, 0, 0, 0),
    endMs: new Date(day).setHours(24, 0, 0, 0),
  };
  if (lat === undefined || lng === undefined) return wholeAfternoon;

  // Noon at `lng`, so that the result does not depend on the phone's time zone.
  const noonMs =
    Date.UTC(day.getFullYear(), day.getMonth(), day.getDate(), 12) - lng * 4 * MINUTE_MS;
  const sunsetMs = getTimes(new Date(noonMs), lat, lng).sunset.getTime();
  if (Number.isNaN(sunsetMs)) return wholeAfternoon;

  const midnightMs = noonMs + 12 * 60 * MINUTE_MS;
  let endMs = sunsetMs + MARGIN_AFTER_SUNSET_MS;
  while (
    endMs < midnightMs &&
    getPosition(new Date(endMs), lat, lng).altitude > NIGHTFALL_ALTITUDE_RADIANS
  ) {
    endMs += MINUTE_MS;
  }
  return { startMs: sunsetMs - MARGIN_BEFORE_SUNSET_MS, endMs };
}

/** True from candle lighting before Shabbos or Yom Tov at `location` until nightfall after it. */
export function isShabbosOrYomTov(timeMs: number, location: CommunityLocation): boolean {
  // The phone's date can be a day away from the community's.
  const nearbyDays = [-1, 0, 1, 2].map((offset) => addDays(timeMs, offset));
  return nearbyDays.some(
    (day) =>
      isRestDay(day, location.countryCode) &&
      timeMs >= getEvening(addDays(day, -1), location).startMs &&
      timeMs < getEvening(day, location).endMs,
  );
}
