import { join } from 'node:path';

import type { TFunction } from 'i18next';

import { PROJECT_DIRECTORY } from '@/dev/local/paths';
import { i18n } from '@/locales/i18n';

import { test as appTest } from './test';

export { expect } from './test';

/** Longer than the slowest entering animation. */
const ANIMATION_WAIT_MS = 450;

interface Fixtures {
  /** Translates into the variant's language. */
  t: TFunction;
  /** Writes `screenshots/<variant>/<name>.png`. */
  captureScreen(name: string): Promise<void>;
}

export const test = appTest.extend<Fixtures>({
  async t({ locale }, provide) {
    await provide(i18n.getFixedT(locale === 'he-IL' ? 'he' : 'en'));
  },

  async captureScreen({ page }, provide, { project }) {
    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_WAIT_MS);
      await page.screenshot({
        path: join(PROJECT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
      });
    });
  },
});
