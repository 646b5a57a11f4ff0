import { AndroidConfig, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { extractMatches, MAIN_SOURCE_SET, readSources } from '@/dev/testing/kotlin-sources';

const REPOSITORY_DIRECTORY = join(__dirname, '..');

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'kol-kehila-prebuild-'));
let projectDirectory: string;
let manifest: AndroidConfig.Manifest.AndroidManifest;

function runCommand(directory: string, commandLine: string, variables = {}) {
  const [command, ...commandArguments] = commandLine.split(' ');
  return execFileSync(join(directory, 'node_modules/.bin', command!), commandArguments, {
    cwd: directory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
  });
}

/** Runs in a copy, because prebuild deletes an existing `android` directory. */
function prebuildProject(apiUrl: string) {
  const directory = mkdtempSync(join(temporaryDirectory, 'project-'));
  for (const path of ['app.json', 'package.json', 'assets', 'plugins', 'modules/telecom']) {
    cpSync(join(REPOSITORY_DIRECTORY, path), join(directory, path), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_DIRECTORY, 'node_modules'), join(directory, 'node_modules'));
  runCommand(directory, 'expo prebuild -p android --no-install', { EXPO_PUBLIC_API_URL: apiUrl });
  return directory;
}

function describeIntent({
  action = [],
  category = [],
  data = [],
}: AndroidConfig.Manifest.ManifestIntentFilter) {
  const values = [...action, ...category, ...data].flatMap((element) => Object.values(element.$));
  return values.join(' ').replace(/android\.intent\.\w+\./g, '');
}

async function readSecurityConfig(sourceSet: string) {
  const path = join(
    projectDirectory,
    'android/app/src',
    sourceSet,
    'res/xml/network_security_config.xml',
  );
  return (await XML.readXMLAsync({ path }))['network-security-config'];
}

beforeAll(async () => {
  projectDirectory = prebuildProject('https://directory.example.org:8443/api');
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
});

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

test.each([
  'DIAL DEFAULT',
  'DIAL DEFAULT tel',
  'VIEW DEFAULT BROWSABLE tel',
  'CALL_BUTTON DEFAULT',
])('the main activity handles %s', (intent) => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);

  expect(activity['intent-filter']?.map(describeIntent)).toContain(intent);
});

test('the main activity stays behind the lock screen', () => {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);

  expect(activity.$).not.toHaveProperty('android:showWhenLocked');
});

test('the call activity survives each configuration change that the main activity does', () => {
  const mainChanges =
    AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$['android:configChanges'];
  const [callChanges] = extractMatches(
    readSources(MAIN_SOURCE_SET, '.xml'),
    /configChanges="(.+)"/g,
  );

  expect(callChanges!.split('|')).toEqual(expect.arrayContaining(mainChanges!.split('|')));
});

test('each intent that the app hands to another app is queried once', () => {
  const intents = manifest.manifest.queries.flatMap((query) => query.intent ?? []);

  expect(intents.map(describeIntent).sort()).toEqual([
    'DIAL tel',
    'SENDTO mailto',
    'SENDTO smsto',
    'VIEW BROWSABLE https',
    'VIEW geo',
    'VIEW mailto',
    'VIEW smsto',
  ]);
});

test('the application uses the network security configuration', () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

  expect(application.$['android:networkSecurityConfig']).toBe('@xml/network_security_config');
});

test('a release build requires TLS and trusts user authorities for the API host only', async () => {
  expect(await readSecurityConfig('main')).toEqual({
    'base-config': [{ $: { cleartextTrafficPermitted: 'false' } }],
    'domain-config': [
      {
        domain: [{ $: { includeSubdomains: 'false' }, _: 'directory.example.org' }],
        'trust-anchors': [{ certificates: [{ $: { src: 'system' } }, { $: { src: 'user' } }] }],
      },
    ],
  });
});

test.each(['debug', 'debugOptimized'])('a %s build permits cleartext', async (sourceSet) => {
  expect(await readSecurityConfig(sourceSet)).toHaveProperty('base-config', [
    { $: { cleartextTrafficPermitted: 'true' } },
  ]);
});

test.each(['TelecomModule', 'TelecomPackage'])('autolinking finds %s', (className) => {
  const output = runCommand(projectDirectory, 'expo-modules-autolinking resolve -p android --json');

  expect(output).toContain(`"app.kolkehila.telecom.${className}"`);
});

test('prebuild rejects an API URL without a scheme', () => {
  expect(() => prebuildProject('localhost:8080')).toThrow(
    'EXPO_PUBLIC_API_URL must be an http or https URL',
  );
});
