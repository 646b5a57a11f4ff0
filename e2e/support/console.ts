import { join } from 'node:path';

import type { Locator, Page } from '@playwright/test';

import type { ConsoleLogin } from '@/dev/console-logins';
import { PROJECT_DIRECTORY } from '@/dev/local/paths';

export const SAMPLE_SHEET_PATH = join(PROJECT_DIRECTORY, 'dev', 'sample-directory.csv');

export async function signIn(page: Page, serverUrl: string, login: ConsoleLogin): Promise<void> {
  await page.goto(`${serverUrl}/console`);
  await page.getByLabel('E-mail').fill(login.email);
  await page.getByLabel('Password').fill(login.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('heading', { name: 'Communities' }).waitFor();
}

export async function followLink(page: Page, name: string): Promise<void> {
  await page.getByRole('link', { name, exact: true }).click();
}

/** Starts on any page of a community and ends on the preview of `file`. */
export async function uploadSheet(
  page: Page,
  file: Parameters<Locator['setInputFiles']>[0],
): Promise<void> {
  await followLink(page, 'Import');
  await page.getByLabel('Spreadsheet').setInputFiles(file);
  await page.getByRole('button', { name: 'Upload and preview' }).click();
}
