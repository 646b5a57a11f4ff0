import { buildNotice } from '@/dev/testing/build-notice';

import { filterVisibleNotices } from './visible-notices';

const now = Date.parse('2027-03-01T12:00Z');

test.each([
  ['a notice published 29 days ago', { publishedAt: '2027-01-31T12:00Z' }, 1],
  ['a notice published 30 days ago', { publishedAt: '2027-01-30T12:00Z' }, 0],
  [
    'an old notice that ended 29 days ago',
    { publishedAt: '2026-12-01T12:00Z', endsAt: '2027-01-31T12:00Z' },
    1,
  ],
  ['a notice that ended 30 days ago', { endsAt: '2027-01-30T12:00Z' }, 0],
  ['a notice of an unselected community', { communityId: 'lakewood' }, 0],
  ['a promotion while promotions are off', { kind: 'promotion' }, 0],
])('filters %s', (_description, fields, expectedCount) => {
  const notice = buildNotice('lecture', { publishedAt: '2027-02-28T12:00Z', ...fields });
  const preferences = { communities: ['monsey'], notifyPromotions: false };

  expect(filterVisibleNotices([notice], preferences, now)).toHaveLength(expectedCount);
});
