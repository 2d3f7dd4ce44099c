const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

/** A layer imports only from itself, from the layers after it, and from packages/. */
const CLIENT_LAYERS = [
  ['index.ts'],
  ['app'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services'],
  ['utils', 'config', 'constants', 'locales', 'assets'],
];
const CLIENT_PATHS = CLIENT_LAYERS.flat();
const TEST_PATHS = ['test', '__tests__', 'e2e', 'bench'];
const TOOL_PATHS = ['dev', 'scripts', 'plugins'];

const IMPORT_ZONES = [
  ...CLIENT_LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: CLIENT_LAYERS.slice(0, index + 1).flat(),
    message: 'A client layer imports only from the layers below it.',
  })),
  {
    target: [...CLIENT_PATHS, 'packages', 'server'],
    from: [...TOOL_PATHS, ...TEST_PATHS],
    message: 'Production code does not import development or test code.',
  },
  { target: TOOL_PATHS, from: TEST_PATHS, message: 'Only tests import test code.' },
  { target: CLIENT_PATHS, from: 'server', message: 'The app reaches the server through HTTP.' },
  { target: 'server', from: CLIENT_PATHS, message: 'The server imports only from packages/.' },
  { target: 'packages', from: [...CLIENT_PATHS, 'server'], message: 'Packages are pure.' },
  { target: 'packages/domain', from: ['packages/formats', 'packages/geocoder'] },
];

const ADAPTER_LIBRARIES = {
  group: [
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'axios',
    'expo-document-picker',
    'expo-file-system',
    'expo-secure-store',
    'expo-sharing',
  ],
  allowTypeImports: true,
  message: 'Only services/adapters/ imports this library.',
};
const PLATFORM_LIBRARIES = {
  regex: '^(node:|react($|-|/)|expo($|-|/)|@react-native)',
  message: 'Packages run in the app and on the server, so they use neither React nor Node.',
};
const BARREL_MODULES = {
  regex: '^(date-fns|date-fns/locale|@expo/vector-icons)$',
  allowTypeImports: true,
  message: 'Import by path: this module adds the whole library to the bundle.',
};

function getSourceGlobs(paths) {
  return paths.map((path) => (path.endsWith('.ts') ? path : `${path}/**/*.{ts,tsx}`));
}

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'build/',
    'android/',
    'ios/',
    'coverage/',
    'test-results/',
    '**/public/',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    linterOptions: { noInlineConfig: true },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      // `npm run map:build` generates these modules.
      'import/no-unresolved': ['error', { ignore: ['^@/build/'] }],
      'max-lines': ['error', 300],
      'no-warning-comments': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // The type checker reports these, and the rules parse every imported module.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: getSourceGlobs([...CLIENT_PATHS, ...TOOL_PATHS, 'packages', 'server']),
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: getSourceGlobs(CLIENT_PATHS),
    rules: restrictImports(ADAPTER_LIBRARIES, BARREL_MODULES),
  },
  { files: getSourceGlobs(['services/adapters']), rules: restrictImports(BARREL_MODULES) },
  {
    files: getSourceGlobs(['packages']),
    rules: restrictImports(ADAPTER_LIBRARIES, BARREL_MODULES, PLATFORM_LIBRARIES),
  },
  {
    files: getSourceGlobs(CLIENT_PATHS),
    ignores: ['constants/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'dev/index.ts hands in whatever differs in development.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
          message: 'Colours are defined in constants/.',
        },
      ],
    },
  },
]);
