import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@/dev/testing/press-control';
import { renderApp } from '@/dev/testing/render-app';

const ROSENFELD = '+18455550142';

const blockRosenfeld = (telecom) => telecom.blockNumber(ROSENFELD);

async function openBlockedNumbers(prepareTelecom) {
  const { phone } = await renderApp({ prepare: (app) => prepareTelecom?.(app.phone.telecom) });
  await pressControl('Preferences');
  await pressControl(/^Blocked numbers/);
  return phone.telecom;
}

async function submitNumber(text) {
  fireEvent.changeText(await screen.findByLabelText('Number to block'), text);
  await pressControl('Block');
}

afterEach(() => jest.restoreAllMocks());

test('blocks a typed number and lists it by name', async () => {
  await openBlockedNumbers();

  await submitNumber('(845) 555-0142');

  expect(await screen.findByText('Dovid Rosenfeld')).toBeVisible();
});

test.each([
  ['*#', 'Enter a phone number.'],
  ['845 555 0142', 'This number is already blocked.'],
])('refuses %s', async (text, expectedMessage) => {
  await openBlockedNumbers(blockRosenfeld);

  await submitNumber(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('keeps the typed number if blocking fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await openBlockedNumbers(({ store }) => store.setState({ failingMethods: ['blockNumber'] }));

  await submitNumber('8455550142');

  expect(screen.getByRole('alert')).toHaveTextContent(/didn’t work/);
  expect(screen.getByLabelText('Number to block')).toHaveDisplayValue('8455550142');
});

test('unblocks a number', async () => {
  await openBlockedNumbers(blockRosenfeld);

  await pressControl('Unblock Dovid Rosenfeld');

  expect(await screen.findByText('No blocked numbers')).toBeVisible();
});

test('Undo blocks the number again', async () => {
  const telecom = await openBlockedNumbers(blockRosenfeld);
  await pressControl('Unblock Dovid Rosenfeld');

  await pressControl('Undo');

  expect(await telecom.listBlockedNumbers()).toMatchObject([{ number: ROSENFELD }]);
});

test('explains that blocking needs the dialer role', async () => {
  await openBlockedNumbers((telecom) => telecom.setRole('notHeld'));

  expect(await screen.findByText('Blocking isn’t available')).toBeVisible();
});

test('a failed read can be retried', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const telecom = await openBlockedNumbers(({ store }) =>
    store.setState({ failingMethods: ['listBlockedNumbers'] }),
  );
  telecom.store.setState({ failingMethods: [] });

  await pressControl('Retry');

  expect(await screen.findByText('No blocked numbers')).toBeVisible();
});
