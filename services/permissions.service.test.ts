import { createFakePhone, grantFullAccess } from '@/dev/stand-ins/fake-phone';

import { canReadCallLog, createPermissionsService } from './permissions.service';

let phone;
let permissions;

beforeEach(() => {
  phone = createFakePhone();
  permissions = createPermissionsService(phone);
});

test.each(['allowed', 'denied', 'blocked'])('stores the answer %s', async (dialogAnswer) => {
  phone.runtimePermissions.store.setState({ dialogAnswer });

  await permissions.requestPermission('contacts');

  expect(permissions.store.getState().contacts).toBe(dialogAnswer);
});

test.each([
  ['contacts', 'appDetails'],
  ['notifications', 'notifications'],
])('opens Settings if %s is blocked', async (name, expectedScreen) => {
  phone.runtimePermissions.store.setState({ [name]: 'blocked' });

  await permissions.requestPermission(name);

  expect(phone.telecom.store.getState().requests).toEqual([
    { type: 'settings', value: expectedScreen },
  ]);
});

test('does not request the call log in directory-only mode', async () => {
  await permissions.requestPermission('callLog');

  expect(phone.runtimePermissions.store.getState().callLog).toBe('notRequested');
});

test('forbids reading the call log in directory-only mode, although it is allowed', async () => {
  phone.runtimePermissions.store.setState({ callLog: 'allowed' });

  await permissions.refreshStatuses();

  expect(canReadCallLog(permissions.store.getState())).toBe(false);
});

test('remembers that the role was refused', async () => {
  phone.telecom.store.setState({ shouldGrantRole: false });

  await permissions.requestDialerRole();

  expect(permissions.store.getState()).toMatchObject({ role: 'notHeld', wasRoleRefused: true });
});

test('reads changes made in Settings on the return to the foreground', async () => {
  permissions.start();
  await permissions.refreshStatuses();
  phone.lifecycle.setForeground(false);
  grantFullAccess(phone);

  phone.lifecycle.setForeground(true);
  const state = await new Promise((resolve) => permissions.store.subscribe(resolve));

  expect(state).toMatchObject({ role: 'held', contacts: 'allowed' });
});
