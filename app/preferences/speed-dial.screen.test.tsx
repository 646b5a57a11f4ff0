import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildContact } from '@/dev/stand-ins/fake-address-book';
import { longPressControl, renderDialPad } from '@/dev/testing/dial-pad';
import { pressControl } from '@/dev/testing/press-control';

const preferences = { speedDial: [{ digit: '2', dialString: '+18455550142' }] };

function getSpeedDial(services) {
  return services.preferences.store.getState().speedDial;
}

async function openPicker(digit, text) {
  await longPressControl(digit);
  await pressControl('Choose a number');
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

async function openSpeedDial() {
  await pressControl('Preferences');
  fireEvent.press(await screen.findByRole('button', { name: /Speed dial/ }));
}

test('calls the number of a held key', async () => {
  const { phone } = await renderDialPad({ preferences });

  await longPressControl('2');

  expect(phone.telecom.listRequests('call')).toEqual(['+18455550142']);
});

test('assigns a contact to a held key that has no number', async () => {
  const contacts = [buildContact('Chaya Rosen', '(845) 555-0118')];
  const { services } = await renderDialPad({ contacts });
  await openPicker('3', '');

  await pressControl(/^Chaya Rosen/);

  expect(getSpeedDial(services)).toEqual([{ digit: '3', dialString: '8455550118' }]);
});

test("assigns any of a business's phones", async () => {
  const { services } = await renderDialPad();
  await openPicker('4', 'golden');

  await pressControl(/^Golden Crust Bakery.*Mobile/);

  expect(getSpeedDial(services)).toEqual([{ digit: '4', dialString: '+18455550127' }]);
});

test('assigns a typed number', async () => {
  const { services } = await renderDialPad();
  await openPicker('5', '(917) 555-0149');

  await pressControl('Use this number');

  expect(getSpeedDial(services)).toEqual([{ digit: '5', dialString: '9175550149' }]);
});

test('says so when the picker finds no one', async () => {
  await renderDialPad();

  await openPicker('5', 'zzz');

  expect(await screen.findByText('No one found')).toBeOnTheScreen();
});

test('replaces the number of an assigned key', async () => {
  const { services } = await renderDialPad({ preferences });
  await openSpeedDial();
  await pressControl('Key 2: Dovid Rosenfeld');
  fireEvent.changeText(await screen.findByRole('searchbox'), 'gelb');

  await pressControl(/^Shaindy Gelbman/);

  expect(getSpeedDial(services)).toEqual([{ digit: '2', dialString: '+18455550171' }]);
});

test("shows the number instead of the name once the listing's community is removed", async () => {
  const { services } = await renderDialPad({ preferences });
  await openSpeedDial();
  await screen.findByRole('button', { name: 'Key 2: Dovid Rosenfeld' });

  await act(() => services.directory.removeCommunity('monsey'));

  expect(await screen.findByLabelText(/^Key 2: .\(845\) 555-0142/)).toBeOnTheScreen();
});

test('removes a key', async () => {
  const { services } = await renderDialPad({ preferences });
  await openSpeedDial();

  await pressControl('Remove key 2');

  expect(getSpeedDial(services)).toEqual([]);
});

test('restores a removed key on Undo', async () => {
  const { services } = await renderDialPad({ preferences });
  await openSpeedDial();
  await pressControl('Remove key 2');

  await pressControl('Undo');

  expect(getSpeedDial(services)).toEqual(preferences.speedDial);
});
