import type { Page } from '@playwright/test';

/** Opens the Search tab, in either language, and types `text`. */
export async function searchFor(page: Page, text: string): Promise<void> {
  await page.getByRole('tab', { name: /^(Search|חיפוש)$/ }).click();
  await page.getByRole('searchbox').fill(text);
}

export async function selectBusinessSide(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /^(Business|עסקים)$/ }).click();
}

/** Opens the first result whose text starts with `namePattern`. */
export async function openResult(page: Page, namePattern: string): Promise<void> {
  await page
    .getByRole('button', { name: new RegExp(`^(${namePattern})`) })
    .first()
    .click();
}

export async function openBusiness(page: Page, name: string): Promise<void> {
  await searchFor(page, name);
  await selectBusinessSide(page);
  await openResult(page, name);
}
