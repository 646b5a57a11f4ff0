import type { Page } from '@playwright/test';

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

const DESKTOP_OPTIONS = { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1 };

const EMPTY_PAGE_NAMES = ['Listings', 'Publish', 'Notices'];

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
}

for (const [prefix, options] of Object.entries({
  console: {},
  'console-desktop': DESKTOP_OPTIONS,
})) {
  test.describe(prefix, () => {
    test.use(options);
    test.beforeEach(({ page, server }) => signIn(page, server.url, CONSOLE_LOGINS.administrator));

    test('pages', async ({ page, server, captureScreen }) => {
      for (const [name, path] of Object.entries(PATHS)) {
        await page.goto(`${server.url}/console/${path}`);
        await captureScreen(`${prefix}-${name}`);
      }
    });

    test('import', async ({ page, captureScreen }) => {
      await followLink(page, 'Monsey');
      const buffer = Buffer.from('שם,טלפון\nדוד,9.72526E+11');
      await uploadSheet(page, { name: 'members.csv', mimeType: 'text/csv', buffer });
      await captureScreen(`${prefix}-preview-errors`);
      await uploadSheet(page, SAMPLE_SHEET_PATH);
      await captureScreen(`${prefix}-preview`);
      await pressButton(page, 'Apply import');
      await captureScreen(`${prefix}-publish`);
      await pressButton(page, 'Publish now');
      await page.getByRole('switch').check();
      await captureScreen(`${prefix}-mass-removal`);
      await pressButton(page, 'Publish now');
      await captureScreen(`${prefix}-published`);
      await uploadSheet(page, SAMPLE_SHEET_PATH);
      await captureScreen(`${prefix}-preview-unchanged`);
      await followLink(page, 'Import');
      await pressButton(page, 'Undo');
      await captureScreen(`${prefix}-undo`);
    });

    test('new community', async ({ page, captureScreen }) => {
      await followLink(page, 'New community');
      await fillFields(page, {
        Name: 'Waterbury',
        Region: 'North America',
        ID: 'waterbury',
        'Country code': 'US',
        'Time zone': 'Eastern',
      });
      await pressButton(page, 'Create community');
      await captureScreen(`${prefix}-form-error`);
      await fillFields(page, { 'Time zone': 'America/New_York' });
      await pressButton(page, 'Create community');
      for (const name of EMPTY_PAGE_NAMES) {
        await followLink(page, name);
        await captureScreen(`${prefix}-${name.toLowerCase()}-empty`);
      }
    });

    test('password reset', async ({ page, captureScreen }) => {
      await followLink(page, 'Editors');
      await followLink(page, CONSOLE_LOGINS.monseyEditor.name);
      await captureScreen(`${prefix}-editor`);
      await pressButton(page, 'Reset password');
      await captureScreen(`${prefix}-link`);
      await page.goto(await page.getByLabel('Single-use link').inputValue());
      await captureScreen(`${prefix}-set-password`);
    });
  });
}
