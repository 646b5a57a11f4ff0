import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '@/dev/testing/press-control';
import { renderApp } from '@/dev/testing/render-app';

const STEP_BUTTONS = {
  welcome: [],
  role: ['Get started'],
  permissions: ['Get started', 'Set as phone app'],
  picker: ['Get started', 'Set as phone app', 'Continue'],
};

async function openStep(step, prepare) {
  const app = await renderApp({ isFreshInstall: true, prepare });
  for (const name of STEP_BUTTONS[step]) await pressControl(name);
  return app;
}

async function downloadMonsey() {
  await pressControl(/Monsey/, 'checkbox');
  await pressControl(/^Download 1 community/);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test.each(Object.keys(STEP_BUTTONS))('the %s step leads to Emergency', async (step) => {
  await openStep(step);

  await pressControl('Emergency');

  expect(await screen.findByRole('heading', { name: 'Emergency' })).toBeOnTheScreen();
});

test('the download step leads to Emergency', async () => {
  await openStep('picker');
  await downloadMonsey();
  await screen.findByText('Your directory is ready');

  await pressControl('Emergency');

  expect(await screen.findByRole('heading', { name: 'Emergency' })).toBeOnTheScreen();
});

test('the language can be changed before anything is asked', async () => {
  const { phone } = await openStep('welcome');

  await pressControl('המשך בעברית');

  expect(await screen.findByRole('button', { name: 'מתחילים' })).toBeOnTheScreen();
  expect(phone.locale.store.getState()).toMatchObject({ isRightToLeft: true, restartCount: 1 });
});

test('a refused role offers the default apps setting', async () => {
  const { phone } = await openStep('role');
  phone.telecom.store.setState({ shouldGrantRole: false });

  await pressControl('Set as phone app');
  await pressControl('Open Settings');

  expect(phone.telecom.store.getState().requests).toEqual([
    { type: 'settings', value: 'defaultApps' },
  ]);
});

test('directory-only mode does not ask for the call log', async () => {
  await openStep('role');

  await pressControl('Not now');

  expect(await screen.findByText('Not needed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Allow Call log' })).toBeNull();
});

test.each([
  ['allowed', 'Allowed'],
  ['denied', 'Not allowed'],
  ['blocked', 'Turned off in Settings'],
])('a permission that is %s shows "%s"', async (dialogAnswer, expectedText) => {
  const { phone } = await openStep('permissions');
  phone.runtimePermissions.store.setState({ dialogAnswer });

  await pressControl('Allow Contacts');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the picker needs at least one community', async () => {
  await openStep('picker');

  expect(await screen.findByRole('button', { name: 'Choose at least one' })).toBeDisabled();
});

test('"Search all communities" counts every community in the download', async () => {
  await openStep('picker');

  await pressControl(/Monsey/, 'checkbox');
  await pressControl(/Search all communities/, 'switch');

  expect(screen.getByRole('button', { name: /^Download 4 communities/ })).toBeEnabled();
});

test('the picker loads by itself when the phone comes online', async () => {
  const { phone } = await openStep('picker', (app) => app.phone.network.setConnection('none'));
  await screen.findByText('You’re offline');

  act(() => phone.network.setConnection('wifi'));

  expect(await screen.findByRole('checkbox', { name: /Monsey/ })).toBeOnTheScreen();
});

test('the picker names the host that a filter blocks', async () => {
  const { backend } = await openStep('picker', (app) => app.backend.setFailureMode('blocked'));

  expect(await screen.findByText(new RegExp(`blocks ${backend.host}`))).toBeOnTheScreen();
});

test('Retry loads the picker after a failure', async () => {
  const { backend } = await openStep('picker', (app) => app.backend.setFailureMode('serverError'));
  await screen.findByText('Couldn’t load communities');
  backend.setFailureMode(null);

  await pressControl('Retry');

  expect(await screen.findByRole('checkbox', { name: /Monsey/ })).toBeOnTheScreen();
});

test('onboarding can end without a list of communities', async () => {
  await openStep('picker', (app) => app.phone.network.setConnection('none'));

  await pressControl('Choose later');

  expect(await screen.findByRole('button', { name: 'Choose communities' })).toBeOnTheScreen();
});

test('an installed community starts checked if the preferences were lost', async () => {
  await openStep('picker', (app) => app.services.updates.downloadCommunities(['antwerp']));

  expect(await screen.findByRole('checkbox', { name: /Antwerp/ })).toBeChecked();
});

test('the first download shows its progress', async () => {
  await openStep('picker', (app) => app.backend.setFailureMode('stall'));

  await downloadMonsey();

  await waitFor(() =>
    expect(
      screen.getByRole('progressbar', { name: 'Progress of Monsey' }),
    ).toHaveAccessibilityValue({ now: 50 }),
  );
  await pressControl('Cancel downloading Monsey');
});

test('a cancelled first download is marked as needed', async () => {
  await openStep('picker', (app) => app.backend.setFailureMode('stall'));
  await downloadMonsey();

  await pressControl('Cancel downloading Monsey');

  expect(await screen.findByText('Download needed')).toBeOnTheScreen();
});

test('a failed first download can be retried', async () => {
  const { backend } = await openStep('picker', (app) =>
    app.backend.setFailureMode('dropConnection'),
  );
  await downloadMonsey();
  await screen.findByText(/The connection dropped/);
  backend.setFailureMode(null);

  await pressControl('Retry Monsey');

  expect(await screen.findByText('Your directory is ready')).toBeOnTheScreen();
});

test('on mobile data the first download can wait for Wi-Fi', async () => {
  await openStep('picker', (app) => app.phone.network.setConnection('cellular'));

  await pressControl(/Download on Wi-Fi only/, 'switch');
  await downloadMonsey();

  expect(await screen.findByText('Waiting for Wi-Fi')).toBeOnTheScreen();
});

test('the last step leads to the Dial Pad', async () => {
  await openStep('picker');
  await downloadMonsey();
  await screen.findByText('Installed');

  await pressControl('Go to Dial Pad');

  expect(await screen.findByRole('heading', { name: 'Dial Pad' })).toBeOnTheScreen();
});
