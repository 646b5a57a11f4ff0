import { answerWithBlockPage, stallDownload } from '@/e2e/support/network-faults';
import { pressButton } from '@/e2e/support/press-button';
import { expect, test } from '@/e2e/support/screenshot-test';

test('preferences', async ({ page, openApp, t, captureScreen }) => {
  await openApp({
    preferences: { communities: ['monsey', 'lakewood', 'antwerp'], wifiOnly: true },
  });
  await pressButton(page, t('common.header.preferences'));
  await captureScreen('preferences');

  const pendingRoute = new Promise((resolve) =>
    page.route('**/communities', resolve, { times: 1 }),
  );
  await pressButton(page, new RegExp(t('preferences.update.title')));
  await captureScreen('preferences-update-checking');
  await answerWithBlockPage(await pendingRoute);
  await captureScreen('preferences-update-blocked');

  await page.evaluate(() => phone.network.setConnection('cellular'));
  await pressButton(page, new RegExp(t('preferences.update.title')));
  await captureScreen('preferences-update-skipped');

  await page.evaluate(() => phone.network.setConnection('wifi'));
  await pressButton(page, new RegExp(t('preferences.update.title')));
  await expect(page.getByText(t('preferences.update.current'))).toBeVisible();
  await page.getByText(t('preferences.privacy')).scrollIntoViewIfNeeded();
  await captureScreen('preferences-update-current');

  await page.getByRole('tab', { selected: false }).click();
  await captureScreen('preferences-restart');
});

test('phone role warnings', async ({ page, openApp, t, captureScreen }) => {
  await openApp({ preparePhone: (phone) => phone.telecom.setRole('notHeld') });
  await pressButton(page, t('common.header.preferences'));
  await captureScreen('preferences-directory-only');

  await page.evaluate(() => {
    phone.telecom.store.setState({
      dialerStatus: { role: 'held', canPostCallNotifications: false, canUseFullScreenIntent: true },
    });
    phone.runtimePermissions.store.setState({ notifications: 'blocked' });
    return services.permissions.refreshStatuses();
  });
  await captureScreen('preferences-call-screen-warning');
  await page.getByText(t('notices.notificationsOffTitle')).scrollIntoViewIfNeeded();
  await captureScreen('preferences-notifications-off');
});

test('communities', async ({ page, openApp, server, t, captureScreen }) => {
  await openApp({ preferences: { communities: ['monsey', 'antwerp'] } });
  await pressButton(page, t('common.header.preferences'));
  await pressButton(page, new RegExp(t('communities.title')));
  await captureScreen('communities');

  await page.route('**/antwerp/directory', answerWithBlockPage);
  server.runSql(`
    UPDATE listings SET street = '11 Lindenhof' WHERE id = 'mendel-rozen';
    SELECT * FROM publish_community('antwerp');
  `);
  await stallDownload(page, 'lakewood');
  await page.evaluate(async () => {
    await services.updates.checkForUpdates();
    await services.updates.addCommunity('lakewood');
    await services.updates.addCommunity('boro-park');
    await services.updates.cancelDownloads(['boro-park']);
  });
  await captureScreen('communities-states');

  await page.evaluate(async () => {
    await services.preferences.updatePreferences({ wifiOnly: true });
    phone.network.setConnection('cellular');
  });
  await page
    .getByText(t('communities.status.waitingForWifi'), { exact: true })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen('communities-waiting-for-wifi');

  await page
    .getByRole('button', { name: t('communities.actions.remove') })
    .first()
    .click();
  await captureScreen('communities-remove');
});

test('search all communities', async ({ page, openApp, t, captureScreen }) => {
  await openApp({ preferences: { searchAllCommunities: true } });
  await page.evaluate(() => services.updates.runScheduledUpdate());
  await pressButton(page, t('common.header.preferences'));
  await pressButton(page, new RegExp(t('communities.title')));
  await captureScreen('communities-search-all');

  await page.getByRole('switch').click();
  await captureScreen('communities-search-all-off');
});

test('the download card', async ({ page, openApp, t, captureScreen }) => {
  await page.route('**/directory', answerWithBlockPage, { times: 2 });
  await openApp({
    preferences: { communities: ['monsey', 'lakewood'] },
    shouldWaitForDirectory: false,
  });
  await page.getByRole('tab', { name: t('common.tabs.search') }).click();
  const retryButton = page.getByRole('button', { name: t('common.retry') });
  await retryButton.scrollIntoViewIfNeeded();
  await captureScreen('download-card-failed');

  await stallDownload(page, 'monsey');
  await retryButton.click();
  await captureScreen('download-card-running');

  await pressButton(page, new RegExp(t('common.cancel')));
  await captureScreen('download-card-needed');
});
