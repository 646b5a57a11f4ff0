import { buildNotice } from '@/dev/testing/build-notice';
import { createTestApp } from '@/dev/testing/test-app';

const THURSDAY = '2027-01-14T10:00-05:00';
const SHABBOS_MORNING = '2027-01-16T10:00-05:00';
const SHABBOS_AFTERNOON = '2027-01-16T14:00-05:00';
const SATURDAY_NIGHT = '2027-01-16T20:00-05:00';

function setTime(time) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
}

beforeEach(() => setTime(THURSDAY));

/** Returns an app that has already fetched the notices of its communities once. */
async function createSubscribedApp(preferences) {
  const app = await createTestApp({ preferences });
  const { refreshNotices } = app.services.notices;
  await refreshNotices('automatic');
  return {
    ...app,
    refreshNotices,
    async receiveNotices(...notices) {
      notices.forEach(app.backend.publishNotice);
      await refreshNotices('automatic');
    },
    listTitles: () =>
      app.phone.notifications.store.getState().shownNotifications.map(({ title }) => title),
  };
}

test('shows one notification for each new notice', async () => {
  const app = await createSubscribedApp();

  await app.receiveNotices(buildNotice('lecture'), buildNotice('sale', { kind: 'promotion' }));

  expect(app.listTitles().sort()).toEqual(['lecture', 'sale']);
});

test("does not notify of a community's first fetch", async () => {
  const app = await createSubscribedApp();
  await app.services.preferences.updatePreferences({ communities: ['monsey', 'lakewood'] });

  await app.receiveNotices(buildNotice('lecture', { communityId: 'lakewood' }));

  expect(app.listTitles()).toEqual([]);
});

test('does not notify of an edit', async () => {
  const app = await createSubscribedApp();
  await app.receiveNotices(buildNotice('lecture'));

  await app.receiveNotices(buildNotice('lecture', { title: 'edited lecture' }));

  expect(app.listTitles()).toEqual(['lecture']);
});

test.each([
  [{ notifyEvents: false }, ['sale']],
  [{ notifyPromotions: false }, ['lecture']],
])('with %j notifies only of %j', async (preferences, expectedTitles) => {
  const app = await createSubscribedApp(preferences);

  await app.receiveNotices(buildNotice('lecture'), buildNotice('sale', { kind: 'promotion' }));

  expect(app.listTitles()).toEqual(expectedTitles);
});

test('does not notify of past notices when their kind is turned on', async () => {
  const app = await createSubscribedApp({ notifyEvents: false });
  await app.receiveNotices(buildNotice('lecture'));

  await app.services.preferences.updatePreferences({ notifyEvents: true });
  await app.refreshNotices('automatic');

  expect(app.listTitles()).toEqual([]);
});

test('does not notify without the permission', async () => {
  const app = await createSubscribedApp();
  app.phone.runtimePermissions.store.setState({ notifications: 'denied' });

  await app.receiveNotices(buildNotice('lecture'));

  expect(app.listTitles()).toEqual([]);
});

test('dismisses the notification of a notice that is read', async () => {
  const app = await createSubscribedApp();
  await app.receiveNotices(buildNotice('lecture'), buildNotice('dinner'));

  await app.services.notices.markNoticeRead('lecture');

  expect(app.listTitles()).toEqual(['dinner']);
});

test('dismisses the notification of a withdrawn notice', async () => {
  const app = await createSubscribedApp();
  await app.receiveNotices(buildNotice('lecture'), buildNotice('dinner'));

  app.backend.withdrawNotice('lecture');
  await app.refreshNotices('automatic');

  expect(app.listTitles()).toEqual(['dinner']);
});

describe('on Shabbos', () => {
  beforeEach(() => setTime(SHABBOS_MORNING));

  test('holds notifications', async () => {
    const app = await createSubscribedApp();

    await app.receiveNotices(buildNotice('lecture'));

    expect(app.listTitles()).toEqual([]);
  });

  test.each(['wifi', 'none'])(
    'delivers one summary after nightfall with connection %s',
    async (connection) => {
      const app = await createSubscribedApp();
      await app.receiveNotices(buildNotice('lecture'), buildNotice('dinner'));

      setTime(SATURDAY_NIGHT);
      app.phone.network.setConnection(connection);
      await app.refreshNotices('automatic');

      expect(app.listTitles()).toEqual(['2 new notices']);
    },
  );

  test('does not hold a refresh that the user asks for', async () => {
    const app = await createSubscribedApp();
    app.backend.publishNotice(buildNotice('lecture'));

    await app.refreshNotices('user');

    expect(app.listTitles()).toEqual(['lecture']);
  });

  test('does not hold when the preference is off', async () => {
    const app = await createSubscribedApp({ holdNoticesOnShabbos: false });

    await app.receiveNotices(buildNotice('lecture'));

    expect(app.listTitles()).toEqual(['lecture']);
  });

  test('follows nightfall at the first selected community', async () => {
    setTime(SHABBOS_AFTERNOON);
    const app = await createSubscribedApp({ communities: ['jerusalem', 'monsey'] });
    await app.services.updates.runScheduledUpdate();

    await app.receiveNotices(buildNotice('lecture'));

    expect(app.listTitles()).toEqual(['lecture']);
  });
});
