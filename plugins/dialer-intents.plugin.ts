import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

interface IntentPattern {
  action: string;
  categories?: string[];
  scheme?: string;
}

/** Android offers the dialer role only to an app that has both DIAL filters. */
const HANDLED_INTENTS: IntentPattern[] = [
  { action: 'DIAL', categories: ['DEFAULT'] },
  { action: 'DIAL', categories: ['DEFAULT'], scheme: 'tel' },
  { action: 'VIEW', categories: ['DEFAULT', 'BROWSABLE'], scheme: 'tel' },
  { action: 'CALL_BUTTON', categories: ['DEFAULT'] },
];

/** Since Android 11, an app can detect only the handlers of intents that it declares. */
const QUERIED_INTENTS: IntentPattern[] = [
  { action: 'VIEW', scheme: 'geo' },
  { action: 'VIEW', scheme: 'mailto' },
  { action: 'VIEW', scheme: 'smsto' },
  { action: 'VIEW', categories: ['BROWSABLE'], scheme: 'https' },
  { action: 'SENDTO', scheme: 'mailto' },
  { action: 'SENDTO', scheme: 'smsto' },
  { action: 'DIAL', scheme: 'tel' },
];

function createIntentElement(pattern: IntentPattern): AndroidConfig.Manifest.ManifestIntentFilter {
  const category = pattern.categories?.map((name) => ({
    $: { 'android:name': `android.intent.category.${name}` },
  }));
  return {
    action: [{ $: { 'android:name': `android.intent.action.${pattern.action}` } }],
    ...(category && { category }),
    ...(pattern.scheme && { data: [{ $: { 'android:scheme': pattern.scheme } }] }),
  };
}

/** Prebuild can run on a manifest that this plugin has already changed. */
function appendMissing<Element>(elements: Element[], additions: Element[]): Element[] {
  const existingJson = new Set(elements.map((element) => JSON.stringify(element)));
  return [
    ...elements,
    ...additions.filter((element) => !existingJson.has(JSON.stringify(element))),
  ];
}

const withDialerIntents: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    activity['intent-filter'] = appendMissing(
      activity['intent-filter'] ?? [],
      HANDLED_INTENTS.map(createIntentElement),
    );

    const { manifest } = modConfig.modResults;
    const [firstQuery, ...otherQueries] = manifest.queries;
    const intent = appendMissing(
      firstQuery?.intent ?? [],
      QUERIED_INTENTS.map(createIntentElement),
    );
    manifest.queries = [{ ...firstQuery, intent }, ...otherQueries];
    return modConfig;
  });

export default withDialerIntents;
