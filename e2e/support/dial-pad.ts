import type { Locator, Page } from '@playwright/test';

/** Longer than the 500 ms after which a press is a long press. */
const LONG_PRESS_MS = 900;

export function getDialPadKey(page: Page, name: string): Locator {
  return page.locator('#main-root').getByRole('button', { name, exact: true });
}

export async function typeNumber(page: Page, keys: string): Promise<void> {
  for (const key of keys) await getDialPadKey(page, key).click();
}

export async function longPressKey(page: Page, name: string): Promise<void> {
  await getDialPadKey(page, name).click({ delay: LONG_PRESS_MS });
}
