import { createSeedNotices } from './notices';

const HOURS_UNTIL_FRIDAY = { sunday: 120, monday: 96, tuesday: 72, wednesday: 48 };

test('ends every notice before Friday, so that none falls on Shabbos', () => {
  const lateNotices = createSeedNotices().filter(
    ({ weekday, startHour, durationHours = 0 }) =>
      startHour + durationHours > HOURS_UNTIL_FRIDAY[weekday],
  );

  expect(lateNotices).toEqual([]);
});
