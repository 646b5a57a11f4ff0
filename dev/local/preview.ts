import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import sirv from 'sirv';

import { EXPO_CLI, PROJECT_DIRECTORY } from './paths';
import type { LocalServer } from './server';

const DEV_DIRECTORY = join(PROJECT_DIRECTORY, 'dev');

/** Builds the dev entry in production mode and serves it on a free loopback port. */
export async function startStaticPreview(): Promise<LocalServer> {
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'web'], {
    cwd: DEV_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = createServer(sirv(join(DEV_DIRECTORY, 'dist'))).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
