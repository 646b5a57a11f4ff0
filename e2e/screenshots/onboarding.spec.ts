import { SEED_COMMUNITIES } from '@/dev/seed/communities';
import { expect, test } from '@/e2e/support/screenshot-test';
import { answerWithBlockPage, stallDownload } from '@/e2e/support/network-faults';
import { pressButton } from '@/e2e/support/press-button';

async function openPicker(page, t) {
  await pressButton(page, t('onboarding.welcome.start'));
  await pressButton(page, t('onboarding.role.notNow'));
  await pressButton(page, t('onboarding.continue'));
}

async function chooseCommunities(page, communityIds) {
  for (const communityId of communityIds) {
    const { name, hebrewName } = SEED_COMMUNITIES.find(({ id }) => id === communityId);
    await page.getByRole('checkbox', { name: new RegExp(`${name}|${hebrewName}`) }).click();
  }
  await page.getByRole('switch').first().scrollIntoViewIfNeeded();
}

function startDownloads(page) {
  return page.getByRole('button', { name: '·' }).click();
}

test('welcome, role and permissions', async ({ page, openApp, t, captureScreen }) => {
  async function answerPermission(name, dialogAnswer) {
    await page.evaluate(
      (answer) => phone.runtimePermissions.store.setState({ dialogAnswer: answer }),
      dialogAnswer,
    );
    await pressButton(
      page,
      t('onboarding.permissions.allowName', { name: t(`onboarding.permissions.${name}`) }),
    );
  }

  await openApp({ isFreshInstall: true });
  await captureScreen('onboarding-welcome');
  await pressButton(page, t('onboarding.welcome.start'));
  await captureScreen('onboarding-role');

  await page.evaluate(() => phone.telecom.store.setState({ shouldGrantRole: false }));
  await pressButton(page, t('preferences.role.request'));
  await captureScreen('onboarding-role-refused');
  await pressButton(page, t('onboarding.role.notNow'));
  await captureScreen('onboarding-permissions-directory-only');

  await pressButton(page, t('common.back'));
  await page.evaluate(() => {
    phone.telecom.setRole('held');
    return services.permissions.refreshStatuses();
  });
  await captureScreen('onboarding-role-granted');

  await pressButton(page, t('onboarding.continue'));
  await answerPermission('phone', 'allowed');
  await answerPermission('contacts', 'denied');
  await answerPermission('notifications', 'blocked');
  await captureScreen('onboarding-permissions');
});

test('the community list while it is missing', async ({ page, openApp, t, captureScreen }) => {
  await openApp({ isFreshInstall: true });
  const pendingRoute = new Promise((resolve) =>
    page.route('**/communities', resolve, { times: 1 }),
  );
  await openPicker(page, t);
  await captureScreen('onboarding-picker-loading');

  await (await pendingRoute).fulfill({ status: 500, json: { message: 'internal error' } });
  await captureScreen('onboarding-picker-failed');

  await page.route('**/communities', answerWithBlockPage);
  await pressButton(page, t('common.retry'));
  await captureScreen('onboarding-picker-blocked');

  await page.evaluate(() => phone.network.setConnection('none'));
  await captureScreen('onboarding-picker-offline');
});

test('picker and first download', async ({ page, openApp, t, captureScreen }) => {
  await openApp({ isFreshInstall: true });
  await openPicker(page, t);
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen('onboarding-picker-none-selected');
  await chooseCommunities(page, ['monsey', 'antwerp', 'lakewood', 'baltimore']);
  await captureScreen('onboarding-picker');

  await page.route('**/antwerp/directory', (route) => route.fulfill({ status: 500, json: {} }));
  await stallDownload(page, 'lakewood');
  await startDownloads(page);
  await expect(page.getByText(t('communities.status.failed'))).toBeVisible();
  await captureScreen('onboarding-download');
});

test('first download on mobile data', async ({ page, openApp, t, captureScreen }) => {
  await openApp({
    isFreshInstall: true,
    preparePhone: (phone) => phone.network.setConnection('cellular'),
  });
  await openPicker(page, t);
  await chooseCommunities(page, ['monsey']);
  await page.getByRole('switch', { name: t('onboarding.picker.wifiOnly') }).click();
  await captureScreen('onboarding-picker-mobile-data');
  await startDownloads(page);
  await captureScreen('onboarding-download-waiting');

  await page.evaluate(() => phone.network.setConnection('wifi'));
  await expect(page.getByText(t('onboarding.download.readyTitle'))).toBeVisible();
  await captureScreen('onboarding-download-ready');
});
