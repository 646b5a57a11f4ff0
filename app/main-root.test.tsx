import { fireEvent, screen, waitFor } from '@testing-library/react-native';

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

test('a tel: link closes the sheet of the screen that it leaves', async () => {
  const { phone } = await renderApp({
    prepare: (app) =>
      app.phone.telecom.setCallHistory([
        { number: '+18455550142', type: 'incoming', minutesAgo: 1 },
      ]),
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Recents' }));
  await pressControl('Options for Dovid Rosenfeld');
  await screen.findByText('View details');

  await runAndSettle(() =>
    phone.telecom.launch({ screen: 'dialPad', dialString: 'tel:7185550199' }),
  );

  await waitFor(() => expect(screen.queryByText('View details')).toBeNull());
});

test('a restart during the first download returns to that step', async () => {
  await renderApp({ isFreshInstall: true, preferences: { communities: ['monsey'] } });

  expect(screen.getByRole('button', { name: 'Go to Dial Pad' })).toBeOnTheScreen();
});
