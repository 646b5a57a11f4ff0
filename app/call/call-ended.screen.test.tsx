import { screen } from '@testing-library/react-native';

import { renderCallRoot, runAndSettle } from '@/dev/testing/calls';
import { pressControl } from '@/dev/testing/press-control';

const ROSENFELD = '+18455550142';

async function endOutgoingCall(endCall) {
  const { telecom } = (await renderCallRoot()).phone;
  await runAndSettle(() => telecom.placeCall(ROSENFELD));
  await runAndSettle(() => endCall(telecom));
  return telecom;
}

test('shows the duration of a call that the other party ended', async () => {
  await endOutgoingCall((telecom) => {
    const [call] = telecom.store.getState().calls;
    telecom.store.setState({ calls: [{ ...call, connectedAtMs: Date.now() - 65_000 }] });
    telecom.hangUpRemotely();
  });

  expect(screen.getByText('Call ended')).toBeVisible();
  expect(screen.getByRole('timer', { name: '01:05' })).toBeVisible();
});

test.each([
  ['busy', 'Line busy'],
  ['restricted', 'Call not allowed'],
  ['error', 'Call failed'],
])('explains a call that ended as %s', async (cause, expectedText) => {
  await endOutgoingCall((telecom) => telecom.failCall(cause));

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('prefers the explanation of the system', async () => {
  await endOutgoingCall((telecom) => telecom.failCall('error', 'Mobile network not available'));

  expect(screen.getByRole('alert')).toHaveTextContent('Mobile network not available');
});

test('explains a failure by the label of the system if it has no description', async () => {
  await endOutgoingCall(({ failCall, store }) => {
    failCall('error');
    const { lastDisconnect } = store.getState();
    store.setState({ lastDisconnect: { ...lastDisconnect, label: 'Invalid number' } });
  });

  expect(screen.getByRole('alert')).toHaveTextContent('Invalid number');
});

test('Call again dials the failed number', async () => {
  const telecom = await endOutgoingCall(({ failCall }) => failCall('busy'));

  await pressControl('Call again');

  expect(telecom.listRequests('call')).toEqual([ROSENFELD, ROSENFELD]);
});

test('Close closes the call screen at once', async () => {
  const telecom = await endOutgoingCall(({ failCall }) => failCall('busy'));

  await pressControl('Close');

  expect(telecom.store.getState().isCallScreenVisible).toBe(false);
});
