import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { CONSOLE_LOGINS } from './console-logins';
import { EXPO_CLI, PROJECT_DIRECTORY } from './local/paths';
import {
  checkPostgres,
  createDatabase,
  DATABASE_URL,
  getDatabaseName,
  hasDatabase,
} from './local/postgres';
import { runCommand } from './local/run-command';
import { buildServer, prepareDatabase, startServer } from './local/server';

const API_PORT = Number(process.env.API_PORT || 8080);
const PREVIEW_PORT = process.env.PREVIEW_PORT || '8100';

async function runPreview(apiUrl: string): Promise<number> {
  const expo = spawn(
    process.execPath,
    [EXPO_CLI, 'start', 'dev', '--localhost', '--port', PREVIEW_PORT],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: 'inherit',
      env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  return exitCode ?? 0;
}

async function startDevelopment(): Promise<void> {
  checkPostgres();
  const databaseName = getDatabaseName(DATABASE_URL);
  if (!hasDatabase(databaseName)) createDatabase(databaseName);

  console.log(`Building the server and preparing the database ${databaseName}`);
  buildServer();
  prepareDatabase(DATABASE_URL);

  const previewUrl = `http://localhost:${PREVIEW_PORT}`;
  const server = await startServer({
    databaseUrl: DATABASE_URL,
    port: API_PORT,
    previewUrl,
    logLevel: 'info',
  });
  const { email, password } = CONSOLE_LOGINS.administrator;
  console.log(`
  App      ${previewUrl}
  Server   ${server.url}
  Console  ${server.url}/console (${email}, password "${password}")
`);
  try {
    process.exitCode = await runPreview(server.url);
  } finally {
    await server.stop();
  }
}

runCommand(startDevelopment);
