import { act, screen } from '@testing-library/react-native';

import { pressControl } from '@/dev/testing/press-control';
import { renderApp } from '@/dev/testing/render-app';
import { i18n } from '@/locales/i18n';
import { formatSize } from '@/utils/format-size';

async function openPreferences(options) {
  const app = await renderApp(options);
  await pressControl('Preferences');
  return app;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test.each([
  [/Update on Wi-Fi only/, 'switch', { wifiOnly: true }],
  [/Events/, 'switch', { notifyEvents: false }],
  [/Promotions/, 'switch', { notifyPromotions: false }],
  [/Shabbos and Yom Tov/, 'switch', { holdNoticesOnShabbos: false }],
  [/Directory first/, 'radio', { callerIdOrder: 'listingFirst' }],
])('the control %s saves its preference', async (name, role, expectedPreferences) => {
  const { services } = await openPreferences();

  await pressControl(name, role);

  expect(services.preferences.store.getState()).toMatchObject(expectedPreferences);
});

test('a change that cannot be saved is reported and undone', async () => {
  const { services } = await openPreferences();
  services.device.keyValueStorage.setItem = () => Promise.reject(new Error('ENOSPC'));

  await pressControl(/Events/, 'switch');

  expect(await screen.findByText(/Couldn’t save the change/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Events/ })).toBeChecked();
});

test.each(['Communities', 'Speed dial', 'Blocked numbers'])('a row opens %s', async (name) => {
  await openPreferences();

  await pressControl(new RegExp(name));

  expect(
    await screen.findByRole('heading', { name: new RegExp(`^${name}$`, 'i') }),
  ).toBeOnTheScreen();
});

test('names the selected communities', async () => {
  await openPreferences({ preferences: { communities: ['monsey', 'lakewood', 'antwerp'] } });

  expect(await screen.findByText('Monsey, Lakewood and 1 more')).toBeOnTheScreen();
});

test('shows the measured storage', async () => {
  const { services } = await openPreferences();

  const expectedText = formatSize(await services.listings.getStorageBytes(), i18n.t);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('"Update directory now"', () => {
  test('confirms that the directory is current', async () => {
    await openPreferences();

    await pressControl(/Update directory now/);

    expect(await screen.findByText('Your directory is up to date')).toBeOnTheScreen();
  });

  test('shows that it is checking', async () => {
    const { backend } = await openPreferences();
    backend.listCommunities = () => new Promise(() => undefined);

    await pressControl(/Update directory now/);

    expect(await screen.findByText('Checking for updates…')).toBeOnTheScreen();
  });

  test('says that Wi-Fi only skipped it', async () => {
    const { phone } = await openPreferences({ preferences: { wifiOnly: true } });
    act(() => phone.network.setConnection('cellular'));

    await pressControl(/Update directory now/);

    expect(
      await screen.findByRole('button', { name: /Update skipped on mobile data/ }),
    ).toBeOnTheScreen();
  });

  test('names the host that a filter blocks', async () => {
    const { backend } = await openPreferences();
    backend.setFailureMode('blocked');

    await pressControl(/Update directory now/);

    expect(await screen.findByText(new RegExp(`blocks ${backend.host}`))).toBeOnTheScreen();
  });
});

describe('a change of language', () => {
  const RESTART_LABEL = 'הפעלה מחדש';

  test('offers a restart', async () => {
    const { phone } = await openPreferences();

    await pressControl('עברית', 'tab');
    await pressControl(RESTART_LABEL);

    expect(phone.locale.store.getState()).toMatchObject({ isRightToLeft: true, restartCount: 1 });
  });

  test('offers the restart only once the call has ended', async () => {
    const { phone } = await openPreferences();
    await act(() => phone.telecom.placeCall('+18455550142'));

    await pressControl('עברית', 'tab');
    await screen.findByRole('heading', { name: 'העדפות' });
    expect(screen.queryByRole('button', { name: RESTART_LABEL })).toBeNull();
    await act(async () => phone.telecom.hangUpRemotely());

    expect(await screen.findByRole('button', { name: RESTART_LABEL })).toBeOnTheScreen();
  });
});

test('the directory-only banner requests the role', async () => {
  await openPreferences({ prepare: ({ phone }) => phone.telecom.setRole('notHeld') });

  await pressControl('Set as phone app');

  expect(await screen.findByText('Default phone app')).toBeOnTheScreen();
});

test('the directory-only banner offers Settings after a refusal', async () => {
  const { phone } = await openPreferences({
    prepare: (app) => app.phone.telecom.setRole('notHeld'),
  });
  phone.telecom.store.setState({ shouldGrantRole: false });

  await pressControl('Set as phone app');
  await pressControl('Open Settings');

  expect(phone.telecom.store.getState().requests).toEqual([
    { type: 'settings', value: 'defaultApps' },
  ]);
});

test.each([
  ['canPostCallNotifications', 'notifications'],
  ['canUseFullScreenIntent', 'fullScreenIntent'],
])('without %s, a warning opens the %s setting', async (capability, expectedScreen) => {
  const { phone } = await openPreferences({
    prepare: (app) =>
      app.phone.telecom.store.setState(({ dialerStatus }) => ({
        dialerStatus: { ...dialerStatus, [capability]: false },
      })),
  });
  await screen.findByText('Calls may ring with no screen');

  await pressControl('Open Settings');

  expect(phone.telecom.store.getState().requests).toEqual([
    { type: 'settings', value: expectedScreen },
  ]);
});
