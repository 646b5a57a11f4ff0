import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';
import { join } from 'node:path';

const RESOURCE_NAME = 'network_security_config';

/**
 * Android ignores `usesCleartextTraffic` once this resource exists, so each debug source set
 * overrides the resource with one that lets the app reach Metro.
 */
const SOURCE_SETS = [
  { name: 'main', isCleartextPermitted: false },
  { name: 'debug', isCleartextPermitted: true },
  { name: 'debugOptimized', isCleartextPermitted: true },
];

/** Returns null if `apiUrl` is unset. Throws if it is not an HTTP or HTTPS URL. */
function parseApiHost(apiUrl: string | undefined): string | null {
  if (!apiUrl) {
    return null;
  }
  if (!/^https?:\/\//i.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an http or https URL, received "${apiUrl}"`);
  }
  return new URL(apiUrl).hostname;
}

function createSecurityConfig(
  apiHost: string | null,
  isCleartextPermitted: boolean,
): XML.XMLObject {
  return {
    'network-security-config': {
      'base-config': { $: { cleartextTrafficPermitted: String(isCleartextPermitted) } },
      ...(apiHost && {
        'domain-config': {
          domain: { $: { includeSubdomains: 'false' }, _: apiHost },
          'trust-anchors': { certificates: [{ $: { src: 'system' } }, { $: { src: 'user' } }] },
        },
      }),
    },
  };
}

/**
 * Trusts user-installed certificate authorities for the API host only, because community
 * content filters re-sign TLS with an authority that the user installs.
 */
const withNetworkSecurity: ConfigPlugin = (config) => {
  const configWithReference = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

  return withDangerousMod(configWithReference, [
    'android',
    async (modConfig) => {
      const apiHost = parseApiHost(process.env.EXPO_PUBLIC_API_URL);
      const sourceDirectory = join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const { name, isCleartextPermitted } of SOURCE_SETS) {
        await XML.writeXMLAsync({
          path: join(sourceDirectory, name, 'res', 'xml', `${RESOURCE_NAME}.xml`),
          xml: createSecurityConfig(apiHost, isCleartextPermitted),
        });
      }
      return modConfig;
    },
  ]);
};

export default withNetworkSecurity;
