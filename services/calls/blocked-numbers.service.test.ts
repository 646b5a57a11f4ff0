import { createTestApp } from '@/dev/testing/test-app';

test('a blocked number does not ring', async () => {
  const { services, phone } = await createTestApp();
  await services.blockedNumbers.blockNumbers(['(917) 555-0149']);

  phone.telecom.ring('+19175550149');

  expect(phone.telecom.store.getState().calls).toEqual([]);
});

test('saves a number in international form and without its extension', async () => {
  const { services, phone } = await createTestApp();

  await services.blockedNumbers.blockNumbers(['718-555-0164 ext. 12']);

  expect(await phone.telecom.listBlockedNumbers()).toMatchObject([{ number: '+17185550164' }]);
});

test('does not take a number in Los Angeles for a blocked one in Antwerp', async () => {
  const { services } = await createTestApp();

  await services.blockedNumbers.blockNumbers(['+3235550129']);

  expect(services.blockedNumbers.isBlocked('3235550129')).toBe(false);
});

test('unblocks a text sender that another app blocked', async () => {
  const { services, phone } = await createTestApp();
  await phone.telecom.blockNumber('OFFERS');
  await services.blockedNumbers.blockNumbers(['+19175550149']);

  await services.blockedNumbers.unblockNumbers(['OFFERS']);

  expect(await phone.telecom.listBlockedNumbers()).toMatchObject([{ number: '+19175550149' }]);
});
