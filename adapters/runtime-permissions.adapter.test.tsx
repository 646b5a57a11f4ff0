import { requestPermissionsAsync } from 'expo-notifications';
import { PermissionsAndroid } from 'react-native';

import { createMemoryStorage } from '@/dev/stand-ins/memory-storage';

import { createRuntimePermissions } from './runtime-permissions.adapter';

jest.mock('expo-notifications', () => ({ requestPermissionsAsync: jest.fn() }));

let permissions;

beforeEach(() => {
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
  permissions = createRuntimePermissions(createMemoryStorage());
});

function answerContactsDialog(readResult, writeResult = readResult) {
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.READ_CONTACTS': readResult,
    'android.permission.WRITE_CONTACTS': writeResult,
  });
  return permissions.requestPermission('contacts');
}

test('a permission is not requested until its first dialog', async () => {
  expect(await permissions.getStatus('contacts')).toBe('notRequested');
});

test.each([
  ['granted', 'granted', 'allowed'],
  ['granted', 'denied', 'denied'],
  ['never_ask_again', 'never_ask_again', 'blocked'],
])('the results %s and %s mean %s', async (readResult, writeResult, expectedAnswer) => {
  expect(await answerContactsDialog(readResult, writeResult)).toBe(expectedAnswer);
});

test('remembers that a permission is blocked', async () => {
  await answerContactsDialog('never_ask_again');

  expect(await permissions.getStatus('contacts')).toBe('blocked');
});

test('a permission that was revoked in Settings is denied', async () => {
  await answerContactsDialog('granted');

  expect(await permissions.getStatus('contacts')).toBe('denied');
});

test('a blocked permission that was granted in Settings is allowed', async () => {
  await answerContactsDialog('never_ask_again');

  PermissionsAndroid.check.mockResolvedValue(true);

  expect(await permissions.getStatus('contacts')).toBe('allowed');
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'allowed'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'blocked'],
])('the notification response %o means %s', async (response, expectedAnswer) => {
  requestPermissionsAsync.mockResolvedValue(response);

  expect(await permissions.requestPermission('notifications')).toBe(expectedAnswer);
});
