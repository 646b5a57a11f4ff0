import { formatNoticeDates, formatNoticeSchedule } from './notice-dates';

test.each([
  [undefined, undefined, 'Sun 10 Jan · 2 Shevat'],
  ['2027-01-17T10:00', undefined, 'Sun 17 Jan · 9 Shevat · 10:00 AM'],
  ['2027-01-17T10:00', '2027-01-17T16:00', 'Sun 17 Jan · 9 Shevat · 10:00 AM–4:00 PM'],
  ['2027-01-17T10:00', '2027-01-17T10:00', 'Sun 17 Jan · 9 Shevat · 10:00 AM'],
  ['2027-01-17T19:30', '2027-01-18T00:30', 'Sun 17 Jan · 9 Shevat · 7:30 PM–12:30 AM'],
  ['2027-01-17T00:00', '2027-01-17T01:30', 'Sun 17 Jan · 9 Shevat · 12:00 AM–1:30 AM'],
  ['2027-01-17T00:00', '2027-01-17T23:59', 'Sun 17 Jan · 9 Shevat'],
  ['2027-01-13T09:00', '2027-01-14T18:00', '13–14 Jan · 5–6 Shevat'],
  ['2027-01-31T09:00', '2027-02-02T18:00', '31 Jan – 2 Feb · 23–25 Shevat'],
  [undefined, '2027-01-14T18:00', 'Until Thu 14 Jan · 6 Shevat'],
])('formats a notice from %s to %s as %s', (startsAt, endsAt, expectedText) => {
  const notice = { startsAt, endsAt, publishedAt: '2027-01-10T08:00' };

  expect(formatNoticeDates(notice, 'en')).toBe(expectedText);
});

test.each([
  ['2027-01-17T10:00', '2027-01-17T16:00', ['Sun 17 Jan', '9 Shevat', '10:00 AM–4:00 PM']],
  [
    '2027-01-13T09:00',
    '2027-01-14T18:00',
    ['From Wed 13 Jan · 9:00 AM', 'Until Thu 14 Jan · 6:00 PM', '5–6 Shevat'],
  ],
  ['2027-01-13T00:00', '2027-01-14T23:59', ['From Wed 13 Jan', 'Until Thu 14 Jan', '5–6 Shevat']],
  [undefined, '2027-01-14T18:00', ['Until Thu 14 Jan · 6:00 PM', '6 Shevat']],
])('the schedule of a notice from %s to %s is %j', (startsAt, endsAt, expectedLines) => {
  const notice = { startsAt, endsAt, publishedAt: '2027-01-10T08:00' };

  expect(formatNoticeSchedule(notice, 'en').split('\n')).toEqual(expectedLines);
});
