import { createFakePhone } from '@/dev/stand-ins/fake-phone';

import { createDialerService } from './dialer.service';

function createDialer(role = 'held') {
  const { telecom } = createFakePhone();
  telecom.setRole(role);
  return {
    dialer: createDialerService({ telecom }),
    getRequests: () => telecom.store.getState().requests,
  };
}

test.each(['911', '*100#', '**21*02079460154#', '8455550161,,3;4410#'])(
  'dials %s unchanged',
  async (dialString) => {
    const { dialer, getRequests } = createDialer();

    await dialer.placeCall(dialString);

    expect(getRequests()).toEqual([{ type: 'call', value: dialString }]);
  },
);

test('requests a call without awaiting anything first', () => {
  const { dialer, getRequests } = createDialer();

  void dialer.placeCall('911');

  expect(getRequests()).toEqual([{ type: 'call', value: '911' }]);
});

test('broadcasts a special code instead of dialling it', async () => {
  const { dialer, getRequests } = createDialer();

  await dialer.placeCall('*#*#4636#*#*');

  expect(getRequests()).toEqual([{ type: 'specialCode', value: '4636' }]);
});

test('gives a SIM PIN code to the system instead of dialling it', async () => {
  const { dialer, getRequests } = createDialer();

  await dialer.placeCall('**04*1111*2222*2222#');

  expect(getRequests()).toEqual([{ type: 'mmiCode', value: '**04*1111*2222*2222#' }]);
});

test('does not keep a SIM PIN code for redial', async () => {
  const { dialer } = createDialer();

  await dialer.placeCall('**04*1111*2222*2222#');

  expect(dialer.getLastDialString()).toBeNull();
});

test.each(['911', '*#*#4636#*#*', '**04*1111*2222*2222#'])(
  'hands %s to the system dialer without the role',
  async (dialString) => {
    const { dialer, getRequests } = createDialer('notHeld');

    await dialer.placeCall(dialString);

    expect(getRequests()).toEqual([{ type: 'externalDialer', value: dialString }]);
  },
);
