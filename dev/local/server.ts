import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { buildEditorAddArguments, CONSOLE_LOGINS } from '@/dev/console-logins';
import { createSeedSql } from '@/dev/seed/seed-sql';

import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from './paths';
import { runSql } from './postgres';

const SERVER_BINARY = join(CACHE_DIRECTORY, process.platform === 'win32' ? 'kehila.exe' : 'kehila');
const READINESS_POLL_INTERVAL_MS = 25;

export interface LocalServer {
  url: string;
  stop(): Promise<void>;
}

interface ServerOptions {
  databaseUrl: string;
  /** 0 takes any free port. */
  port: number;
  previewUrl: string;
  logLevel: 'info' | 'error';
}

export function buildServer(): void {
  execFileSync('go', ['build', '-o', SERVER_BINARY, './cmd/kehila'], {
    cwd: join(PROJECT_DIRECTORY, 'server'),
    stdio: 'inherit',
  });
}

function runServerCommand(databaseUrl: string, commandArguments: string[], input = ''): void {
  execFileSync(SERVER_BINARY, commandArguments, {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    input,
    stdio: 'pipe',
  });
}

/** Migrates the database, and seeds it if it has no community. */
export function prepareDatabase(databaseUrl: string): void {
  runServerCommand(databaseUrl, ['migrate']);
  if (runSql(databaseUrl, 'SELECT count(*) FROM communities') !== '0') return;
  runSql(databaseUrl, createSeedSql());
  for (const login of Object.values(CONSOLE_LOGINS)) {
    runServerCommand(databaseUrl, buildEditorAddArguments(login), login.password);
  }
}

/** Returns `port`, or a free port for 0. Rejects with EADDRINUSE if `port` is taken. */
async function resolvePort(port: number): Promise<number> {
  const probe = createServer().listen(port, '127.0.0.1');
  await once(probe, 'listening');
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

async function waitUntilReady(child: ChildProcess, url: string): Promise<void> {
  while (isRunning(child)) {
    const isReady = await fetch(`${url}/readyz`).then(
      (response) => response.ok,
      () => false,
    );
    if (isReady) return;
    await setTimeout(READINESS_POLL_INTERVAL_MS);
  }
  throw new Error(`kehila serve exited with code ${child.exitCode} before ${url} was ready`);
}

export async function startServer(options: ServerOptions): Promise<LocalServer> {
  const address = `127.0.0.1:${await resolvePort(options.port)}`;
  const url = `http://${address}`;
  const child = spawn(SERVER_BINARY, ['serve'], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      JWT_SECRET: randomBytes(32).toString('hex'),
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      LISTEN_ADDRESS: address,
      CACHE_DIRECTORY: join(CACHE_DIRECTORY, 'directories'),
      CORS_ORIGINS: options.previewUrl,
      LOG_LEVEL: options.logLevel,
    },
  });
  await waitUntilReady(child, url);
  return {
    url,
    async stop() {
      if (!isRunning(child)) return;
      child.kill();
      await once(child, 'exit');
    },
  };
}
