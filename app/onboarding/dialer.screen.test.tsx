import { act, screen } from '@testing-library/react-native';

import { typeKeys } from '@/dev/testing/dial-pad';
import { pressControl } from '@/dev/testing/press-control';
import { renderApp } from '@/dev/testing/render-app';

async function openDialer(dialString) {
  const { phone } = await renderApp({ isFreshInstall: true });
  await act(async () => phone.telecom.launch({ screen: 'dialPad', dialString }));
  return phone;
}

test('hands an emergency number to the system dialer before onboarding ends', async () => {
  const phone = await openDialer('');

  await typeKeys('911');
  await pressControl('Call');

  expect(phone.telecom.listRequests('externalDialer')).toEqual(['911']);
});

test('is filled from a tel: link before onboarding ends', async () => {
  await openDialer('tel:*135%23');

  expect(await screen.findByRole('button', { name: 'Number: *135#' })).toBeOnTheScreen();
});

test('does not offer Search before onboarding ends', async () => {
  await openDialer('');
  await screen.findByRole('button', { name: 'Enter a number' });

  expect(screen.queryByRole('button', { name: 'Search by name' })).toBeNull();
});
