import { createFakePhone } from '@/dev/stand-ins/fake-phone';

import { createCallsService } from './calls.service';

function createTelecom() {
  const { telecom } = createFakePhone();
  telecom.setRole('held');
  return telecom;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an event is not overwritten by an older response', async () => {
  const telecom = createTelecom();
  const calls = createCallsService({ telecom });

  calls.start();
  telecom.ring('+19175550149');
  await jest.advanceTimersByTimeAsync(0);

  expect(calls.store.getState().calls).toMatchObject([{ state: 'ringing' }]);
});

describe('endAndAnswerCall', () => {
  async function receiveWaitingCall(overrides) {
    const telecom = createTelecom();
    const calls = createCallsService({ telecom: { ...telecom, ...overrides } });
    calls.start();
    telecom.ring('+18455550142');
    telecom.pressHardwareKey('call');
    telecom.ring('+19175550149');
    const callIds = telecom.store.getState().calls.map(({ id }) => id);
    const getStates = () => telecom.store.getState().calls.map(({ state }) => state);
    return { telecom, getStates, endAndAnswer: () => calls.endAndAnswerCall(...callIds) };
  }

  const slowNetwork = { endCall: async () => {} };

  test('does not answer while the first call is still ending', async () => {
    const { endAndAnswer, getStates } = await receiveWaitingCall(slowNetwork);

    void endAndAnswer();
    await jest.advanceTimersByTimeAsync(500);

    expect(getStates()).toEqual(['active', 'ringing']);
  });

  test('answers after a timeout if the first call does not end', async () => {
    const { endAndAnswer, getStates } = await receiveWaitingCall(slowNetwork);

    void endAndAnswer();
    await jest.runAllTimersAsync();

    expect(getStates()).toEqual(['holding', 'active']);
  });

  test('answers if the first call has already ended', async () => {
    const { telecom, endAndAnswer, getStates } = await receiveWaitingCall();
    telecom.hangUpRemotely('+18455550142');

    await endAndAnswer();

    expect(getStates()).toEqual(['active']);
  });
});
