import { openLiveSocket } from './live-socket';

let sockets;
let listener;
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  sockets = [];
  // Node 20 has no WebSocket. The end-to-end tests use a real one.
  globalThis.WebSocket = class {
    close = jest.fn(() => this.onclose?.());
    constructor() {
      sockets.push(this);
    }
  };
  listener = { onOpen: jest.fn(), onMessage: jest.fn() };
  unsubscribe = openLiveSocket('ws://127.0.0.1/live', listener);
});

afterEach(() => jest.useRealTimers());

/** Closes the newest socket and returns the time until the next one is created. */
function measureReconnectDelayMs() {
  const closedAtMs = Date.now();
  sockets.at(-1).onclose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

test('delivers a message', () => {
  const message = { type: 'directory', communityId: 'monsey', dataVersion: 2 };

  sockets[0].onmessage({ data: JSON.stringify(message) });

  expect(listener.onMessage).toHaveBeenCalledWith(message);
});

test.each(['<html>', '{"type":"addedLater","communityId":"monsey"}'])(
  'drops the frame %s',
  (data) => {
    jest.spyOn(console, 'warn').mockImplementation();

    sockets[0].onmessage({ data });

    expect(listener.onMessage).not.toHaveBeenCalled();
  },
);

test('reports each reconnection', () => {
  sockets[0].onopen();
  measureReconnectDelayMs();

  sockets[1].onopen();

  expect(listener.onOpen).toHaveBeenCalledTimes(2);
});

test('doubles the delay after each failure, up to a minute', () => {
  const delaysSec = Array.from({ length: 8 }, () => measureReconnectDelayMs() / 1_000);

  expect(delaysSec).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test.each([
  ['resets the delay after a lasting connection', 10_000, 1_000],
  ['keeps backing off if a connection closes at once', 100, 2_000],
])('%s', (_behaviour, connectedMs, expectedDelayMs) => {
  measureReconnectDelayMs();
  sockets[1].onopen();

  jest.advanceTimersByTime(connectedMs);

  expect(measureReconnectDelayMs()).toBe(expectedDelayMs);
});

test('unsubscribing closes the socket for good', () => {
  unsubscribe();
  jest.runAllTimers();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

test('unsubscribing cancels a pending reconnection', () => {
  sockets[0].onclose();

  unsubscribe();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
