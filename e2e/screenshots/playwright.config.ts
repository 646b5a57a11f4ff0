import { defineConfig } from '@playwright/test';

import type { TestOptions } from '@/e2e/support/test';
import baseConfig from '@/playwright.config';

export default defineConfig<TestOptions>({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'hebrew', use: { locale: 'he-IL' } },
    { name: 'compact', use: { viewport: { width: 320, height: 480 } } },
    { name: 'large-text', use: { fontScale: 2 } },
  ],
});
