import { randomBytes } from 'node:crypto';

import { test as baseTest, expect } from '@playwright/test';

import { createDatabase, dropDatabase, getDatabaseUrl, runSql } from '@/dev/local/postgres';
import { startServer } from '@/dev/local/server';

import { openPreview, type OpenAppOptions } from './open-preview';

export { expect };

interface TestServer {
  url: string;
  /** Runs `sql` in psql, as an editor would. */
  runSql(sql: string): string;
}

export interface TestOptions {
  /** Android's text size setting. */
  fontScale: number;
}

interface Fixtures extends TestOptions {
  /** The Go server, on this test's own copy of the seeded database. */
  server: TestServer;
  openApp(options?: OpenAppOptions): Promise<void>;
}

const previewUrl = process.env.E2E_PREVIEW_URL ?? '';

export const test = baseTest.extend<Fixtures>({
  fontScale: [1, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find dependencies.
  async server({}, provide) {
    const databaseName = `kol_kehila_e2e_${randomBytes(6).toString('hex')}`;
    const databaseUrl = getDatabaseUrl(databaseName);
    createDatabase(databaseName, process.env.E2E_TEMPLATE_DATABASE);
    try {
      const server = await startServer({ databaseUrl, port: 0, previewUrl, logLevel: 'error' });
      await provide({ url: server.url, runSql: (sql) => runSql(databaseUrl, sql) });
      await server.stop();
    } finally {
      dropDatabase(databaseName);
    }
  },

  async openApp({ page, server, fontScale }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    const url = `${previewUrl}/?api=${server.url}&fontScale=${fontScale}`;
    await provide((options) => openPreview(page, url, options));
    expect(uncaughtErrors).toEqual([]);
  },
});
