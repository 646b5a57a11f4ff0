// Exports the production entry for Android, and fails if the bundle contains development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { EXPO_CLI, PROJECT_DIRECTORY } from './local/paths';

const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'dist');
const FORBIDDEN_SOURCE = /^\/(dev|e2e|bench|fixtures)\/|\/(sqlite-wasm|react-native-web|libsql)\//;
const REQUIRED_SOURCES = ['/index.ts', '/app/main-root.tsx', '/app/call/call-root.tsx'];

function exportBundleSources(): string[] {
  execFileSync(process.execPath, [EXPO_CLI, 'export', '--platform', 'android', '--source-maps'], {
    cwd: PROJECT_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://directory.example', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8')).sources);
}

const sources = exportBundleSources();
const problems = [
  ...REQUIRED_SOURCES.filter((source) => !sources.includes(source)).map(
    (source) => `lacks ${source}`,
  ),
  ...sources
    .filter((source) => FORBIDDEN_SOURCE.test(source))
    .map((source) => `contains ${source}`),
];
if (problems.length > 0) throw new Error(`the Android bundle ${problems.join(', ')}`);
console.log(`The Android bundle has ${sources.length} modules, and none is development code.`);
