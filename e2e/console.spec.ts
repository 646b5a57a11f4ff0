import type { Page } from '@playwright/test';

import { CONSOLE_LOGINS } from '@/dev/console-logins';

import { followLink, SAMPLE_SHEET_PATH, signIn, uploadSheet } from './support/console';
import { searchFor } from './support/search';
import { expect, test } from './support/test';

async function openMonsey(page: Page, serverUrl: string) {
  await signIn(page, serverUrl, CONSOLE_LOGINS.monseyEditor);
  await followLink(page, 'Monsey');
}

test('a listing uploaded and published in the console is found in the app', async ({
  page,
  context,
  openApp,
  server,
}) => {
  await openApp();
  const consolePage = await context.newPage();
  await openMonsey(consolePage, server.url);

  await uploadSheet(consolePage, SAMPLE_SHEET_PATH);
  await expect(consolePage.getByRole('list', { name: 'Added' })).toContainText('Zilberschlag');
  await consolePage.getByRole('button', { name: 'Apply import' }).click();
  await consolePage.getByRole('button', { name: 'Publish now' }).click();
  await consolePage.getByRole('switch', { name: /from every phone/ }).check();
  await consolePage.getByRole('button', { name: 'Publish now' }).click();
  await expect(consolePage.getByRole('status')).toContainText('Version 2 is published');

  await page.bringToFront();
  await searchFor(page, 'zilberschlag');
  await expect(page.getByRole('button', { name: /^Nachum Zilberschlag 41 Linden/ })).toBeVisible();
});

test('a downloaded export imports back unchanged', async ({ page, server }) => {
  await openMonsey(page, server.url);
  const download = page.waitForEvent('download');
  await followLink(page, 'Export');

  await uploadSheet(page, await (await download).path());

  await expect(page.getByText('The directory already matches this file.')).toBeVisible();
});

test('leaving a form with unsaved text asks first', async ({ page, server }) => {
  await openMonsey(page, server.url);
  await followLink(page, 'Add listing');
  await page.waitForLoadState();
  await page.getByRole('textbox', { name: 'Name', exact: true }).pressSequentially('Dovid');
  const dialog = page.waitForEvent('dialog');

  await page.close({ runBeforeUnload: true });

  expect((await dialog).type()).toBe('beforeunload');
});
