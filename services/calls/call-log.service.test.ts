import { startNumberServices } from '@/dev/testing/number-sources';

import { UNDO_TIMEOUT_MS } from './pending-deletion';

const ROSENFELD = '+18455550142';
const UNKNOWN = '+19175550149';

/** `calls` are newest first. */
async function startCallLog(calls) {
  const { services, phone } = await startNumberServices({
    calls: calls.map((call, minutesAgo) => ({ type: 'outgoing', minutesAgo, ...call })),
  });
  const entryIds = phone.telecom.store.getState().callLog.map(({ id }) => id);
  return { ...services, phone, entryIds };
}

function getNumbers(entries) {
  return entries.map(({ number }) => number);
}

afterEach(() => jest.useRealTimers());

describe('getPage', () => {
  test.each([
    ['incoming', ['incoming', 'rejected', 'blocked', 'incoming']],
    ['outgoing', ['outgoing']],
    ['missed', ['missed', 'missed']],
    [
      'all',
      ['incoming', 'outgoing', 'missed', 'missed', 'rejected', 'blocked', 'incoming', 'other'],
    ],
  ])('maps types 1 to 8 for the filter %s', async (filter, expectedDirections) => {
    const { callLog, phone } = await startCallLog(Array(8).fill({ number: UNKNOWN }));
    const rows = phone.telecom.store.getState().callLog;
    phone.telecom.store.setState({
      callLog: rows.map((row, index) => ({ ...row, type: index + 1 })),
    });

    const { entries } = await callLog.getPage({ filter, limit: 10 });

    expect(entries.map(({ direction }) => direction)).toEqual(expectedDirections);
  });

  test('reads nothing without the dialer role, even with the permission', async () => {
    const { callLog, permissions, phone } = await startCallLog([{ number: UNKNOWN }]);
    phone.telecom.setRole('notHeld');
    await permissions.refreshStatuses();

    expect(await callLog.getPage({ filter: 'all', limit: 10 })).toEqual({
      entries: [],
      hasMore: false,
    });
  });
});

describe('findRecentNumbers', () => {
  test('returns each number once, newest first', async () => {
    const { callLog } = await startCallLog([
      { number: '8455550142' },
      { number: UNKNOWN },
      { number: ROSENFELD },
      { number: null },
    ]);

    expect(getNumbers(callLog.findRecentNumbers('5014', 10))).toEqual(['8455550142', UNKNOWN]);
  });

  test('matches the national form of an international number', async () => {
    const { callLog } = await startCallLog([{ number: '+972525550191' }, { number: UNKNOWN }]);

    expect(getNumbers(callLog.findRecentNumbers('052', 10))).toEqual(['+972525550191']);
  });

  test('finds a number that is many pages back', async () => {
    const { callLog } = await startCallLog([
      ...Array(1_200).fill({ number: UNKNOWN }),
      { number: ROSENFELD },
    ]);

    expect(getNumbers(callLog.findRecentNumbers('0142', 10))).toEqual([ROSENFELD]);
  });
});

describe('findCallsWithNumbers', () => {
  test('merges the calls of several numbers, newest first', async () => {
    const { callLog } = await startCallLog([
      { number: ROSENFELD },
      { number: UNKNOWN },
      { number: '+18455550147' },
      { number: '8455550142' },
    ]);

    const calls = callLog.findCallsWithNumbers(['(845) 555-0147', ROSENFELD], 5);

    expect(getNumbers(calls)).toEqual([ROSENFELD, '+18455550147', '8455550142']);
  });

  test('does not give a call with Los Angeles to a number in Antwerp', async () => {
    const { callLog } = await startCallLog([{ number: '3235550129' }]);

    expect(callLog.findCallsWithNumbers(['+3235550129'], 5)).toEqual([]);
  });
});

test('the last dialed number skips incoming calls and voicemail', async () => {
  const { callLog } = await startCallLog([
    { number: UNKNOWN, type: 'incoming' },
    { number: null },
    { number: ROSENFELD },
  ]);

  expect(await callLog.getLastDialedNumber()).toBe(ROSENFELD);
});

describe('deleteEntries', () => {
  async function deleteNewestCall() {
    const app = await startCallLog([{ number: UNKNOWN }, { number: ROSENFELD }]);
    jest.useFakeTimers();
    const getLoggedNumbers = () => getNumbers(app.phone.telecom.store.getState().callLog);
    return {
      ...app,
      getLoggedNumbers,
      deletion: app.callLog.deleteEntries(app.entryIds.slice(0, 1)),
    };
  }

  test('hides the number from the dial pad at once', async () => {
    const { callLog } = await deleteNewestCall();

    expect(getNumbers(callLog.findRecentNumbers('555', 10))).toEqual([ROSENFELD]);
  });

  test('deletes from the phone after the undo timeout', async () => {
    const { getLoggedNumbers } = await deleteNewestCall();

    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS);

    expect(getLoggedNumbers()).toEqual([ROSENFELD]);
  });

  test('deletes from the phone when the app leaves the foreground', async () => {
    const { phone, deletion, getLoggedNumbers } = await deleteNewestCall();

    phone.lifecycle.setForeground(false);
    await deletion.result;

    expect(getLoggedNumbers()).toEqual([ROSENFELD]);
  });

  test('deletes nothing after an undo', async () => {
    const { deletion, getLoggedNumbers } = await deleteNewestCall();

    deletion.undo();
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS);

    expect(getLoggedNumbers()).toEqual([UNKNOWN, ROSENFELD]);
  });

  test('shows the entry again if the phone refuses', async () => {
    const { callLog, phone, deletion } = await deleteNewestCall();
    phone.telecom.store.setState({ failingMethods: ['deleteCallLogEntries'] });

    phone.lifecycle.setForeground(false);

    await expect(deletion.result).rejects.toThrow('deleteCallLogEntries');
    expect(callLog.store.getState().deletedEntryIds.size).toBe(0);
  });
});
