import { createTestApp } from '@/dev/testing/test-app';

import { MAX_DIAL_STRING_LENGTH } from './dial-pad.service';

async function createDialPad(typedKeys, options) {
  const { phone, services } = await createTestApp(options);
  const { dialPad } = services;
  for (const key of typedKeys) dialPad.pressKey(key);
  return {
    phone,
    dialPad,
    getField: () => dialPad.store.getState().dialString,
    getCalls: () =>
      phone.telecom.store.getState().requests.filter(({ type }) => type !== 'keyTone'),
  };
}

function holdKey(dialPad, digit) {
  dialPad.pressKey(digit);
  return dialPad.longPressKey(digit);
}

test.each([
  ['', '0', '+'],
  ['5550142', '*', '5550142,'],
  ['5550142', '#', '5550142;'],
])('after %j a long press on %s gives %s', async (typedKeys, digit, expectedField) => {
  const { dialPad, getField } = await createDialPad(typedKeys);

  await holdKey(dialPad, digit);

  expect(getField()).toBe(expectedField);
});

test('types a slowly pressed # at the end of a service code', async () => {
  const { dialPad, getField } = await createDialPad('*100');

  await holdKey(dialPad, '#');

  expect(getField()).toBe('*100#');
});

test.each(['1', '2'])('types a slowly pressed %s inside a number', async (digit) => {
  const preferences = { speedDial: [{ digit: '2', dialString: '5550142' }] };
  const { dialPad, getField, getCalls } = await createDialPad('9', { preferences });

  await holdKey(dialPad, digit);

  expect(getField()).toBe(`9${digit}`);
  expect(getCalls()).toEqual([]);
});

test('types a slowly pressed first digit before onboarding ends', async () => {
  const { dialPad, getField } = await createDialPad('', { isFreshInstall: true });

  await holdKey(dialPad, '9');

  expect(getField()).toBe('9');
});

test('does not repair a typed number', async () => {
  const { dialPad, getCalls } = await createDialPad('+4402079460116');

  await dialPad.pressCall();

  expect(getCalls()).toEqual([{ type: 'call', value: '+4402079460116' }]);
});

test('places one call for a double tap on Call', async () => {
  const { dialPad, getCalls } = await createDialPad('5550142');

  await Promise.all([dialPad.pressCall(), dialPad.pressCall()]);

  expect(getCalls()).toHaveLength(1);
});

test('recalls the last number without access to the call log', async () => {
  const { dialPad, getField } = await createDialPad('5550142', { isFreshInstall: true });
  await dialPad.pressCall();

  await dialPad.pressCall();

  expect(getField()).toBe('5550142');
});

test('refuses a number above the length limit and keeps the field', async () => {
  const { dialPad, getField } = await createDialPad('12');

  expect(dialPad.enterNumber('5'.repeat(MAX_DIAL_STRING_LENGTH))).toBe('tooLong');
  expect(getField()).toBe('12');
});

test('refuses a long pasted text without searching it', async () => {
  const { dialPad } = await createDialPad('');

  expect(dialPad.enterNumber('*'.repeat(1_000_000))).toBe('tooLong');
});

test.each([
  ['רבי עקיבא 101, 03-555-0142', '035550142'],
  ['Route 911, 845-555-0142', '8455550142'],
  ['Monsey, NY 10952 (845) 555-0142', '8455550142'],
  ['845-555-0142 / 845-555-0143', '8455550142'],
  ['Call 845-555-0142 24/7', '8455550142'],
  ['*845-555-0142*', '8455550142'],
  ['Office: 845-555-0142, ext. 12', '8455550142,12'],
  ['845-555-0161,,3,4410#', '8455550161,,3,4410#'],
  ['1-800-FLOWERS', '18003569377'],
])('enters the pasted text %s as %s', async (text, expectedField) => {
  const { dialPad, getField } = await createDialPad('');

  dialPad.enterNumber(text);

  expect(getField()).toBe(expectedField);
});

test('recalls a national number that was dialled abroad with its country code', async () => {
  const { phone, services } = await createTestApp();
  phone.telecom.setCallHistory([
    { number: '025550134', type: 'outgoing', minutesAgo: 1, region: 'IL' },
  ]);
  await services.permissions.refreshStatuses();

  await services.dialPad.pressCall();

  expect(services.dialPad.store.getState().dialString).toBe('+97225550134');
});
