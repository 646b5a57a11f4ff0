import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from './network.adapter';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

function readState(netInfoState) {
  NetInfo.refresh.mockResolvedValue(netInfoState);
  return createNetwork().getState();
}

test.each([
  ['none', null, 'none'],
  ['wifi', { isConnectionExpensive: true }, 'wifi'],
  ['cellular', { isConnectionExpensive: false }, 'cellular'],
  ['ethernet', { isConnectionExpensive: false }, 'wifi'],
  ['vpn', { isConnectionExpensive: true }, 'cellular'],
  ['unknown', null, 'cellular'],
])('reports the type %s with details %j as %s', async (type, details, expectedConnection) => {
  const { connection } = await readState({ type, details });

  expect(connection).toBe(expectedConnection);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports reachability %s as isValidated %s', async (isInternetReachable, expectedValue) => {
  const { isValidated } = await readState({ type: 'wifi', isInternetReachable });

  expect(isValidated).toBe(expectedValue);
});
