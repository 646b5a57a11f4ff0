import { screen } from '@testing-library/react-native';

import { runAndSettle } from '@/dev/testing/calls';
import { pressControl } from '@/dev/testing/press-control';
import { renderApp } from '@/dev/testing/render-app';

async function startCallOverSheet() {
  const { telecom } = (await renderApp()).phone;
  await pressControl('Enter a number');
  await screen.findByText('Paste');
  await runAndSettle(() => telecom.placeCall('+18455550142'));
  return telecom;
}

test('an open sheet does not cover the call screen', async () => {
  await startCallOverSheet();

  expect(screen.queryByText('Paste')).toBeNull();
});

test('an open sheet returns after the call screen closes', async () => {
  const telecom = await startCallOverSheet();

  await runAndSettle(() => telecom.closeCallScreen());

  expect(screen.getByText('Paste')).toBeOnTheScreen();
});
