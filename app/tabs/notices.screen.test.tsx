import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildNotice } from '@/dev/testing/build-notice';
import { renderApp } from '@/dev/testing/render-app';

const bloodDrive = buildNotice('blood-drive', { title: 'Blood drive' });

async function openNotices(prepare) {
  const app = await renderApp({ prepare });
  fireEvent.press(screen.getByRole('tab', { name: /Notices/ }));
  return app;
}

async function openNoticesWithBloodDrive() {
  const app = await openNotices(({ backend }) => backend.publishNotice(bloodDrive));
  await screen.findByText('Blood drive');
  return app;
}

afterEach(() => jest.restoreAllMocks());

test('says that there are no notices', async () => {
  await openNotices();

  expect(await screen.findByText('No notices for your communities')).toBeVisible();
});

test('marks a tapped notice as read', async () => {
  await openNoticesWithBloodDrive();

  fireEvent.press(screen.getByRole('button', { name: /^Unread, Blood drive/ }));

  expect(await screen.findByLabelText(/^Blood drive, Event, Monsey/)).toBeOnTheScreen();
});

test('counts unread notices on the tab', async () => {
  await openNoticesWithBloodDrive();

  expect(screen.getByRole('tab', { name: /Notices/ })).toHaveAccessibleName(/1/);
});

test('labels cached notices while offline', async () => {
  const { phone } = await openNoticesWithBloodDrive();

  act(() => phone.network.setConnection('none'));

  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('Blood drive')).toBeVisible();
});

test('shows a notice that is published while the app is open', async () => {
  const { backend } = await openNoticesWithBloodDrive();

  backend.publishNotice(buildNotice('Lecture'));

  expect(await screen.findByText('Lecture')).toBeVisible();
});

test('shows a notice that was published while the app was in the background', async () => {
  const { phone, backend } = await openNoticesWithBloodDrive();
  act(() => phone.lifecycle.setForeground(false));
  backend.publishNotice(buildNotice('Lecture'));

  act(() => phone.lifecycle.setForeground(true));

  expect(await screen.findByText('Lecture')).toBeVisible();
});

test('recovers from a failed first fetch with Retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { backend } = await openNotices((app) => {
    app.backend.publishNotice(bloodDrive);
    app.backend.setFailureMode('serverError');
  });
  await screen.findByText('Couldn’t refresh notices');

  backend.setFailureMode(null);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Blood drive')).toBeVisible();
});

test('offers to turn on denied notifications', async () => {
  await openNotices(({ phone }) =>
    phone.runtimePermissions.store.setState({ notifications: 'denied' }),
  );

  expect(await screen.findByRole('button', { name: 'Turn on notifications' })).toBeVisible();
});

test('opens the notice of a tapped notification', async () => {
  const { phone } = await renderApp({
    prepare: ({ backend }) => backend.publishNotice(bloodDrive),
  });

  act(() => phone.notifications.tapNotification('blood-drive'));

  expect(await screen.findByRole('heading', { name: 'Blood drive' })).toBeOnTheScreen();
});
