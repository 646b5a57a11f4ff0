import { test } from '@/e2e/support/screenshot-test';

test('notices', async ({ page, openApp, server, t, captureScreen }) => {
  await openApp({ preferences: { communities: ['monsey', 'lakewood', 'jerusalem'] } });
  await page.getByRole('tab', { name: t('notices.title') }).click();
  await captureScreen('notices-unread');

  await page.getByText('Community blood drive').first().click();
  await captureScreen('notices-sheet');
  await page.getByText(t('common.close'), { exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByText('Third challah free').click();
  await captureScreen('notices-sheet-several-days');
  await page.getByText(t('common.close'), { exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.evaluate(() => phone.network.setConnection('none'));
  await page.getByText(t('notices.offline'), { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen('notices-read-offline');

  await page.route('**/notices?*', (route) => route.fulfill({ status: 418 }));
  await page.evaluate(() => phone.network.setConnection('wifi'));
  await page.getByText(t('notices.refreshFailed')).scrollIntoViewIfNeeded();
  await captureScreen('notices-blocked');

  await page.unrouteAll();
  server.runSql('UPDATE notices SET withdrawn_at = now()');
  await page.getByText(t('notices.emptyTitle')).waitFor();
  await captureScreen('notices-empty');

  await page.route('**/notices?*', () => {});
  await page.getByRole('button', { name: t('notices.refresh') }).click();
  await captureScreen('notices-refreshing');
});

test('notices before the first fetch', async ({ page, openApp, t, captureScreen }) => {
  await page.route('**/notices?*', () => {});
  await openApp({
    preparePhone: (phone) => phone.runtimePermissions.store.setState({ notifications: 'denied' }),
  });
  await page.getByRole('tab', { name: t('notices.title') }).click();
  await captureScreen('notices-loading');

  await page.evaluate(() => phone.network.setConnection('none'));
  await captureScreen('notices-offline-empty');

  await page.unrouteAll();
  await page.evaluate(() => phone.network.setConnection('wifi'));
  await page.reload();
  await page.getByRole('tab', { name: t('notices.title') }).click();
  await page.getByText(t('notices.notificationsOffTitle')).waitFor();
  await captureScreen('notices-notifications-denied');
});
