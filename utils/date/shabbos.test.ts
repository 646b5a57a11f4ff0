import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

import { isRestDay, isShabbosOrYomTov } from './shabbos';

const monsey = { countryCode: 'US', lat: 41.111, lng: -74.068 };
const jerusalem = { countryCode: 'IL', lat: 31.789, lng: 35.217 };
const melbourne = { countryCode: 'AU', lat: -37.88, lng: 145.0 };
const gateshead = { countryCode: 'GB', lat: 54.95, lng: -1.6 };

const FIRST_DAYS = [
  '1 Tishri',
  '2 Tishri',
  '10 Tishri',
  '15 Tishri',
  '22 Tishri',
  '15 Nisan',
  '21 Nisan',
  '6 Sivan',
];
const SECOND_DAYS = ['16 Tishri', '23 Tishri', '16 Nisan', '22 Nisan', '7 Sivan'];

test.each([
  ['IL', FIRST_DAYS],
  ['US', [...FIRST_DAYS, ...SECOND_DAYS]],
])("rest days in %s agree with Intl's Hebrew calendar for 20 years", (countryCode, festivals) => {
  const hebrewFormat = new Intl.DateTimeFormat('en-u-ca-hebrew', { day: 'numeric', month: 'long' });
  const days = eachDayOfInterval({ start: new Date(2027, 0, 1), end: new Date(2046, 11, 31) });
  const festivalDays = days.filter((day) => festivals.includes(hebrewFormat.format(day)));
  const expectedDays = days.filter((day) => day.getDay() === 6 || festivalDays.includes(day));

  expect(festivalDays).toHaveLength(20 * festivals.length);
  expect(days.filter((day) => isRestDay(day, countryCode))).toEqual(expectedDays);
});

test.each([
  ['an hour before Friday sunset', monsey, '2027-01-15T15:50-05:00', false],
  ['half an hour before Friday sunset', monsey, '2027-01-15T16:20-05:00', true],
  ['an hour after Saturday sunset', monsey, '2027-01-16T17:52-05:00', true],
  ['90 minutes after Saturday sunset', monsey, '2027-01-16T18:22-05:00', false],
  ['the night between two days of Pesach', monsey, '2027-04-22T23:00-04:00', true],
  ['the second day of Pesach outside Israel', monsey, '2027-04-23T10:00-04:00', true],
  ['the second day of Pesach in Israel', jerusalem, '2027-04-23T10:00+03:00', false],
  ['Shabbos morning in Melbourne', melbourne, '2027-01-16T08:00+11:00', true],
  ['Sunday morning in Melbourne', melbourne, '2027-01-17T08:00+11:00', false],
  [
    'a northern summer twilight, 80 minutes after sunset',
    gateshead,
    '2027-06-19T23:09+01:00',
    true,
  ],
  ['Friday afternoon without coordinates', { countryCode: 'US' }, '2027-01-15T14:00', true],
  ['Sunday without coordinates', { countryCode: 'US' }, '2027-01-17T00:30', false],
])('decides whether %s is in a rest period', (_description, location, time, expectedResult) => {
  expect(isShabbosOrYomTov(Date.parse(time), location)).toBe(expectedResult);
});
