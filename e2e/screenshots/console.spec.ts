import { CONSOLE_LOGINS } from '@/dev/console-logins';
import { followLink, SAMPLE_SHEET_PATH, signIn, uploadSheet } from '@/e2e/support/console';
import { test } from '@/e2e/support/screenshot-test';

const PATHS = {
  'sign-in': 'sign-in',
  'forgot-password': 'forgot-password',
  communities: '',
  account: 'account',
  editors: 'admin/editors',
  'not-found': 'communities/unknown/listings',
  listings: 'communities/monsey/listings',
  'no-results': 'communities/monsey/listings?q=zzz',
  listing: 'communities/monsey/listings/dovid-rosenfeld',
  notices: 'communities/monsey/notices',
  notice: 'communities/monsey/notices/new',
  settings: 'communities/monsey/settings',
  import: 'communities/monsey/import',
};

test('console', async ({ page, server, captureScreen }) => {
  await signIn(page, server.url, CONSOLE_LOGINS.administrator);
  for (const [name, path] of Object.entries(PATHS)) {
    await page.goto(`${server.url}/console/${path}`);
    await captureScreen(`console-${name}`);
  }

  const buffer = Buffer.from('שם,טלפון\nדוד,9.72526E+11');
  await uploadSheet(page, { name: 'members.csv', mimeType: 'text/csv', buffer });
  await captureScreen('console-preview-errors');
  await uploadSheet(page, SAMPLE_SHEET_PATH);
  await captureScreen('console-preview');
  await page.getByRole('button', { name: 'Apply import' }).click();
  await captureScreen('console-publish');

  await followLink(page, 'Editors');
  await followLink(page, CONSOLE_LOGINS.monseyEditor.name);
  await captureScreen('console-editor');
  await page.getByRole('button', { name: 'Reset password' }).click();
  await captureScreen('console-link');
  await page.goto(await page.getByLabel('Single-use link').inputValue());
  await captureScreen('console-set-password');
});
