import { screen } from '@testing-library/react-native';

import { runAndSettle } from '@/dev/testing/calls';
import { pressControl } from '@/dev/testing/press-control';
import { renderApp } from '@/dev/testing/render-app';

const BAR_LABEL = 'Return to call: Dovid Rosenfeld';

async function leaveCallScreen() {
  const { telecom } = (await renderApp()).phone;
  await runAndSettle(async () => {
    await telecom.placeCall('+18455550142');
    await telecom.closeCallScreen();
  });
  await screen.findByRole('button', { name: BAR_LABEL });
  return telecom;
}

test('the bar returns to the call screen', async () => {
  const telecom = await leaveCallScreen();

  await pressControl(BAR_LABEL);

  expect(telecom.store.getState().isCallScreenVisible).toBe(true);
});

test('the bar goes when the call ends', async () => {
  const telecom = await leaveCallScreen();

  await runAndSettle(() => telecom.hangUpRemotely());

  expect(screen.queryByRole('button', { name: BAR_LABEL })).toBeNull();
});
