const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.*', 'e2e/**/*.spec.ts', 'e2e/screenshots/**'];

/** The layers that each layer may import, besides itself and `SHARED_DIRECTORIES`. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'providers'],
  components: ['hooks'],
  hooks: ['providers', 'store', 'services'],
  providers: ['hooks', 'store', 'services'],
  store: ['hooks', 'providers', 'services'],
  services: ['database'],
  database: [],
  adapters: ['modules'],
};
const SHARED_DIRECTORIES = ['types', 'schema', 'utils', 'config', 'locales'];
const TOOLING_DIRECTORIES = ['dev', 'e2e', 'bench'];
const LAYERS = [...Object.keys(ALLOWED_IMPORTS), 'modules', ...TOOLING_DIRECTORIES];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'axios',
  'expo',
  'expo-background-task',
  'expo-clipboard',
  'expo-contacts',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-localization',
  'expo-mail-composer',
  'expo-notifications',
  'expo-sms',
  'expo-splash-screen',
  'expo-sqlite',
  'expo-task-manager',
];
const DEVICE_MESSAGE = 'Only adapters/ imports device and network libraries.';
const DEVICE_PATTERNS = [
  { regex: `^(${DEVICE_PACKAGES.join('|')})(/|$)`, message: DEVICE_MESSAGE },
  {
    regex: '^react-native$',
    importNames: ['AppState', 'Linking', 'PermissionsAndroid', 'Platform', 'Share'],
    message: DEVICE_MESSAGE,
  },
];

function createImportRule(directory, allowedLayers, extraPatterns = []) {
  const layerPattern = {
    group: LAYERS.filter((layer) => !allowedLayers.includes(layer)).map((layer) => `@/${layer}/*`),
    message: `${directory}/ may not import this layer; see docs/architecture.md.`,
  };
  const parentPattern = { group: ['../*'], message: 'Use the @/ alias.' };
  const devicePatterns = directory === 'adapters' ? [] : DEVICE_PATTERNS;
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [layerPattern, parentPattern, ...devicePatterns, ...extraPatterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  { ignores: ['android', '**/dist', '.cache', '**/.expo', '**/target', 'types/api.generated.ts'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    // TypeScript checks these, and the plugin parses every imported package to repeat the check.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['dev/testing/*.js'],
    languageOptions: { globals: { afterEach: 'readonly', jest: 'readonly' } },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, layers]) =>
    createImportRule(directory, [directory, ...layers]),
  ),
  ...SHARED_DIRECTORIES.map((directory) => createImportRule(directory, [])),
  createImportRule(
    'components/ui',
    ['components', 'hooks'],
    [
      {
        regex: '^@/(components/(?!ui/)|hooks/(?!use-(theme|direction|haptics|is-root-in-front)$))',
        message: 'A primitive may use other primitives and the hooks of UiRoot only.',
      },
    ],
  ),
  {
    files: ['index.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: TOOLING_DIRECTORIES.map((directory) => `**/${directory}/*`) },
      ],
    },
  },
]);
