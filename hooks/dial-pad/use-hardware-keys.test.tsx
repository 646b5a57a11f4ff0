import { act, screen } from '@testing-library/react-native';

import { renderDialPad } from '@/dev/testing/dial-pad';
import { pressControl } from '@/dev/testing/press-control';

async function pressKeys(phone, keys) {
  for (const key of keys) await act(async () => phone.telecom.pressHardwareKey(key));
}

async function longPressKey(phone, key) {
  await pressKeys(phone, [key]);
  await act(async () => phone.telecom.pressHardwareKey(key, true));
}

test('the Call key calls the typed digits', async () => {
  const { phone } = await renderDialPad();

  await pressKeys(phone, [...'4112', 'backspace', 'call']);

  expect(phone.telecom.listRequests('call')).toEqual(['411']);
});

test('a digit starts a new number from another screen', async () => {
  const { phone } = await renderDialPad();
  await pressKeys(phone, '55');
  await pressControl('Preferences');

  await pressKeys(phone, '911');

  expect(await screen.findByRole('button', { name: 'Number: 911' })).toBeOnTheScreen();
});

test('no digit is lost when several arrive before the dial pad renders', async () => {
  const { phone } = await renderDialPad();
  await pressControl('Preferences');

  await act(async () => [...'911'].forEach((key) => phone.telecom.pressHardwareKey(key)));

  expect(await screen.findByRole('button', { name: 'Number: 911' })).toBeOnTheScreen();
});

test('no digit is lost when several arrive at once on another tab', async () => {
  const { phone } = await renderDialPad();
  await pressControl('Notices', 'tab');

  await act(async () => [...'911'].forEach((key) => phone.telecom.pressHardwareKey(key)));

  expect(await screen.findByRole('button', { name: 'Number: 911' })).toBeOnTheScreen();
});

test('the Call key does not dial digits that another screen hides', async () => {
  const { phone } = await renderDialPad();
  await pressKeys(phone, '55');
  await pressControl('Preferences');

  await pressKeys(phone, ['call']);

  expect(phone.telecom.listRequests('call')).toEqual([]);
});

test('digits dial before onboarding ends', async () => {
  const { phone } = await renderDialPad({ isFreshInstall: true });

  await pressKeys(phone, [...'911', 'call']);

  expect(phone.telecom.listRequests('externalDialer')).toEqual(['911']);
});

test('letters open Search', async () => {
  const { phone } = await renderDialPad();

  await act(async () => [...'ros'].forEach((key) => phone.telecom.pressHardwareKey(key)));

  expect(await screen.findByRole('searchbox')).toHaveDisplayValue('ros');
});

test('a held 0 gives only a plus', async () => {
  const { phone } = await renderDialPad();

  await longPressKey(phone, '0');

  expect(screen.getByRole('button', { name: 'Number: +' })).toBeOnTheScreen();
});

test('a held digit calls its speed dial number', async () => {
  const preferences = { speedDial: [{ digit: '7', dialString: '+18455550142' }] };
  const { phone } = await renderDialPad({ preferences });

  await longPressKey(phone, '7');

  expect(phone.telecom.listRequests('call')).toEqual(['+18455550142']);
});

test('digits pressed on the call screen do not reach the dial pad', async () => {
  const { phone, services } = await renderDialPad();
  await pressKeys(phone, [...'411', 'call']);

  await pressKeys(phone, '12');

  expect(services.dialPad.store.getState().dialString).toBe('');
});
