import { CALL_TYPES, toCallLogEntry } from './call-log-entry';
import { buildRecentsItems } from './recents-items';

const ROSENFELD = '+18455550142';
const UNKNOWN = '+19175550149';

/** Returns 'day' for each heading and the number of calls for each group. */
function summarizeItems(calls) {
  const entries = calls.map(([number, type = 'incoming', time = '2027-01-12T12:00'], index) => {
    const row = {
      id: String(index),
      number,
      type: CALL_TYPES[type],
      startedAtMs: Date.parse(time),
    };
    return toCallLogEntry(row, 'US');
  });
  return buildRecentsItems(entries).map((item) => item.calls?.length ?? item.type);
}

test('groups consecutive calls with one number in any written form', () => {
  expect(summarizeItems([[ROSENFELD], ['8455550142', 'outgoing'], ['18455550142']])).toEqual([
    'day',
    3,
  ]);
});

test('does not group across another number', () => {
  expect(summarizeItems([[ROSENFELD], [UNKNOWN], [ROSENFELD]])).toEqual(['day', 1, 1, 1]);
});

test('keeps missed calls apart from the others', () => {
  expect(summarizeItems([[UNKNOWN], [UNKNOWN, 'missed'], [UNKNOWN, 'missed']])).toEqual([
    'day',
    1,
    2,
  ]);
});

test('does not group withheld numbers', () => {
  expect(summarizeItems([[null], [null]])).toEqual(['day', 1, 1]);
});

test('does not group numbers of two countries that share their last ten digits', () => {
  expect(summarizeItems([['+3235550129'], ['3235550129']])).toEqual(['day', 1, 1]);
});

test('starts a new day at local midnight', () => {
  const calls = [
    [UNKNOWN, 'incoming', '2027-01-12T00:00'],
    [UNKNOWN, 'incoming', '2027-01-11T23:59'],
  ];

  expect(summarizeItems(calls)).toEqual(['day', 1, 'day', 1]);
});
