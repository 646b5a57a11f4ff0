import type { Page } from '@playwright/test';

import { grantFullAccess, type FakePhone } from '@/dev/stand-ins/fake-phone';
import { PREFERENCES_KEY } from '@/services/preferences.service';
import type { Preferences } from '@/types/preferences.types';

export interface OpenAppOptions {
  /** Starts before onboarding, without the role or any permission. */
  isFreshInstall?: boolean;
  preferences?: Partial<Preferences>;
  /** Runs in the page before the first launch, so it can use no variable of the test. */
  preparePhone?(phone: FakePhone): void;
  /** Defaults to true. Set it to false if a selected community cannot be installed. */
  shouldWaitForDirectory?: boolean;
  hasDevPanel?: boolean;
}

/** Resolves once the selected communities are searchable and in the caller ID snapshot. */
export async function waitForDirectory(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const { subscriptions } = services.directory.store.getState();
    const { communities } = services.preferences.store.getState();
    return communities.every((id) => subscriptions[id]?.status === 'installed');
  });
  await page.evaluate(() => services.callerIdSnapshot.refreshSnapshot());
}

/** By default the user has finished onboarding, selected Monsey and granted everything. */
export async function openPreview(
  page: Page,
  url: string,
  options: OpenAppOptions = {},
): Promise<void> {
  const { isFreshInstall, preparePhone, hasDevPanel, shouldWaitForDirectory = true } = options;
  const preferences = {
    ...(!isFreshInstall && { isOnboardingComplete: true, communities: ['monsey'] }),
    ...options.preferences,
  };
  await page.addInitScript(
    ({ key, json }) => localStorage.setItem(key, localStorage.getItem(key) ?? json),
    { key: PREFERENCES_KEY, json: JSON.stringify(preferences) },
  );
  for (const prepare of [!isFreshInstall && grantFullAccess, preparePhone].filter(Boolean)) {
    await page.addInitScript(
      `addEventListener('phonecreated', (event) => (${prepare})(event.detail))`,
    );
  }

  await page.goto(hasDevPanel ? url : `${url}&panel=off`);
  await page.locator('#root').getByRole('button').first().waitFor();
  if (shouldWaitForDirectory) await waitForDirectory(page);
}
