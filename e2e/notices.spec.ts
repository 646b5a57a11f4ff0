import { expect, test } from './support/test';

const INSERT_EVENT = `INSERT INTO notices (id, community_id, kind, title, body)
  VALUES ('siyum', 'monsey', 'event', 'Community siyum', 'Everyone is welcome.');`;

async function openNotices(page, openApp) {
  // These tests also run on Saturdays.
  await openApp({ preferences: { holdNoticesOnShabbos: false } });
  await page.getByRole('tab', { name: 'Notices' }).click();
  await page.getByText('Community blood drive').waitFor();
}

test('acceptance 11: after a refresh a new event is notified and appears unread', async ({
  page,
  openApp,
  server,
}) => {
  // A socket that delivers nothing leaves the refresh as the only source.
  await page.routeWebSocket(/\/live/, () => {});
  await openNotices(page, openApp);
  server.runSql(INSERT_EVENT);

  await page.getByRole('button', { name: 'Refresh' }).click();

  await expect(page.getByRole('button', { name: 'Unread, Community siyum' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => phone.notifications.store.getState().shownNotifications))
    .toMatchObject([{ title: 'Community siyum' }]);
});

test('a notice inserted in psql appears without a refresh', async ({ page, openApp, server }) => {
  await openNotices(page, openApp);

  server.runSql(INSERT_EVENT);

  await expect(page.getByText('Community siyum')).toBeVisible();
});

test('a scheduled notice appears when its time comes', async ({ page, openApp, server }) => {
  await openNotices(page, openApp);

  server.runSql(`INSERT INTO notices (community_id, kind, title, body, published_at)
    VALUES ('monsey', 'event', 'Community siyum', 'Everyone is welcome.', now() + interval '2 seconds')`);

  await expect(page.getByText('Community siyum')).toBeVisible();
});

test('a withdrawn notice leaves the list', async ({ page, openApp, server }) => {
  await openNotices(page, openApp);

  server.runSql("UPDATE notices SET withdrawn_at = now() WHERE title = 'Community blood drive'");

  await expect(page.getByText('Community blood drive')).toBeHidden();
});

test('cached notices are shown after an offline launch', async ({ page, openApp }) => {
  await openNotices(page, openApp);
  await page.evaluate(() => phone.network.setConnection('none'));

  await page.reload();
  await page.getByRole('tab', { name: 'Notices' }).click();

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText('Community blood drive')).toBeVisible();
});
