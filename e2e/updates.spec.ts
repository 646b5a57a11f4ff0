import { answerWithBlockPage, stallDownload } from './support/network-faults';
import { pressButton } from './support/press-button';
import { searchFor } from './support/search';
import { expect, test } from './support/test';

const PUBLISH_NEW_ADDRESS = `
  UPDATE listings SET street = '7 Walnut Way' WHERE id = 'dovid-rosenfeld';
  SELECT * FROM publish_community('monsey');
`;

async function openCommunities(page) {
  await pressButton(page, 'Preferences');
  await pressButton(page, /^Communities/);
}

async function closeCommunities(page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Without the socket, only a check finds a new version. */
function disableLiveUpdates(page) {
  return page.routeWebSocket('**/live?*', (socket) => socket.close());
}

test('acceptance 1: a fresh install downloads the chosen community and searches it', async ({
  page,
  openApp,
}) => {
  await openApp({ isFreshInstall: true });

  await pressButton(page, 'Get started');
  await pressButton(page, 'Set as phone app');
  for (const name of ['Phone', 'Call log', 'Contacts', 'Notifications']) {
    await pressButton(page, `Allow ${name}`);
  }
  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Monsey' }).click();
  await pressButton(page, /^Download 1 community/);

  await expect(getVisibleText(page, 'Installed')).toBeVisible();
  await pressButton(page, 'Go to Dial Pad');
  await searchFor(page, 'rosenfeld');
  await expect(page.getByText('18 Alder Lane')).toBeVisible();
});

test('acceptance 10: an interrupted update keeps the old data and succeeds on retry', async ({
  page,
  openApp,
  server,
}) => {
  await openApp();
  await openCommunities(page);
  await stallDownload(page, 'monsey');
  server.runSql(PUBLISH_NEW_ADDRESS);
  await expect(page.getByRole('progressbar', { name: 'Progress of Monsey' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );

  await page.evaluate(() => phone.network.setConnection('none'));

  await expect(getVisibleText(page, 'Download failed')).toBeVisible();
  await closeCommunities(page);
  await searchFor(page, 'rosenfeld');
  await expect(page.getByText('18 Alder Lane')).toBeVisible();

  await page.evaluate(() => phone.network.setConnection('wifi'));
  await openCommunities(page);
  await pressButton(page, 'Retry Monsey');
  await expect(getVisibleText(page, 'Installed')).toBeVisible();
  await closeCommunities(page);
  await expect(page.getByText('7 Walnut Way')).toBeVisible();
});

test('a listing that an editor publishes in psql appears after an update', async ({
  page,
  openApp,
  server,
}) => {
  await disableLiveUpdates(page);
  await openApp();
  server.runSql(PUBLISH_NEW_ADDRESS);

  await pressButton(page, 'Preferences');
  await pressButton(page, /^Update directory now/);

  await expect(page.getByText('Your directory is up to date')).toBeVisible();
  await pressButton(page, 'Back');
  await searchFor(page, 'rosenfeld');
  await expect(page.getByText('7 Walnut Way')).toBeVisible();
});

test('a published listing reaches an open search by itself', async ({ page, openApp, server }) => {
  await openApp();
  await searchFor(page, 'rosenfeld');
  await expect(page.getByText('18 Alder Lane')).toBeVisible();

  server.runSql(PUBLISH_NEW_ADDRESS);

  await expect(page.getByText('7 Walnut Way')).toBeVisible();
});

for (const [network, answerRequest] of [
  ['a content filter', answerWithBlockPage],
  ['a captive portal', (route) => route.fulfill({ contentType: 'text/html', body: 'Sign in' })],
]) {
  test(`${network} is reported with the host, and the old data stays`, async ({
    page,
    openApp,
    server,
  }) => {
    await disableLiveUpdates(page);
    await openApp();
    server.runSql(PUBLISH_NEW_ADDRESS);
    await page.route('**/directory', answerRequest);

    await pressButton(page, 'Preferences');
    await pressButton(page, /^Update directory now/);

    await expect(
      page.getByText(`This network blocks ${new URL(server.url).hostname}`),
    ).toBeVisible();
    await pressButton(page, 'Back');
    await searchFor(page, 'rosenfeld');
    await expect(page.getByText('18 Alder Lane')).toBeVisible();
  });
}

test('refusing the role leads to directory-only mode', async ({ page, openApp }) => {
  await openApp({ isFreshInstall: true });

  for (const name of ['Get started', 'Not now', 'Continue']) await pressButton(page, name);
  await page.getByRole('checkbox', { name: 'Monsey' }).click();
  await pressButton(page, /^Download 1 community/);
  await pressButton(page, 'Go to Dial Pad');

  await expect(page.getByText('Directory-only mode')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Set as phone app' })).toBeVisible();
});

test('onboarding can be finished by keys alone on a keypad phone', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openApp({ isFreshInstall: true });

  for (const text of [
    'Get started',
    'Not now',
    'Continue',
    'Baltimore',
    'Download 1',
    'Go to Dial Pad',
  ]) {
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await page.evaluate(() => document.activeElement.textContent)).toMatch(
        new RegExp(`^\\W?${text}`),
      );
    }).toPass({ intervals: [10] });
    await page.keyboard.press('Enter');
  }

  await expect(page.getByRole('tab', { name: 'Dial Pad' })).toBeVisible();
});

test('removing a community lowers the storage figure', async ({ page, openApp }) => {
  const storageRow = page.getByText('Storage used').locator('../..');
  await openApp({ preferences: { communities: ['monsey', 'jerusalem'] } });
  await pressButton(page, 'Preferences');
  await expect(storageRow).toContainText('MB');
  await pressButton(page, /^Communities/);

  for (const name of ['Monsey', 'Jerusalem']) {
    await pressButton(page, `Remove ${name}`);
    await pressButton(page, 'Remove');
  }

  await pressButton(page, 'Back');
  await expect(storageRow).toContainText(/used0 listings\d+\sKB/);
});

test('removing a community unresolves its names in Recents', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('tab', { name: 'Recents' }).click();
  await expect(getVisibleText(page, 'Dovid Rosenfeld').first()).toBeVisible();

  await openCommunities(page);
  await pressButton(page, 'Remove Monsey');
  await pressButton(page, 'Remove');
  await closeCommunities(page);

  await expect(page.getByText('(845) 555-0142').first()).toBeVisible();
  await expect(getVisibleText(page, 'Dovid Rosenfeld')).toHaveCount(0);
});
