const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory in src/ may import only from its own row and the rows below it.
const LAYERS = [
  ['phone'],
  ['App.tsx'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['theme', 'i18n'],
  ['jobs'],
  ['transfer'],
  ['storage'],
  ['webview'],
  ['pdf'],
  ['notes'],
  ['device'],
  ['records'],
  ['utils'],
];
const FRAMEWORK_FREE_FILES = [
  'src/{jobs,transfer,storage,webview,pdf,notes,device,records,utils}/**',
];
// These run in a WebView, not on Hermes.
const WEBVIEW_SCRIPT_FILES = ['src/webview/*/{script,worker}/**'];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((higherLayer) => ({
      target: layer.map((name) => `./src/${name}`),
      from: `./src/${higherLayer}`,
      except: higherLayer === 'navigation' && layer.includes('screens') ? ['./routes.ts'] : [],
      message: 'Imports in src/ only point down the layers in docs/architecture.md.',
    })),
);
const toolingZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './e2e', './bench', './scripts'],
  message: 'Development code must not reach the phone bundle.',
};

const HERMES_MESSAGE = 'Hermes does not provide this.';
const MISSING_GLOBALS = ['Buffer', 'crypto', 'WebAssembly', 'document', 'window', 'DOMParser'];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'toBase64' },
  { property: 'throwIfAborted' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/generated/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }],
      // tsc checks these, and they make ESLint parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', '{src,dev,plugins,scripts,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: WEBVIEW_SCRIPT_FILES,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'Deckle makes no network calls.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name="TextInput"]:not(:has(JSXAttribute[name.name="disableFullscreenUI"]))',
          message:
            'Without disableFullscreenUI, Android covers the screen with its own editor in landscape.',
        },
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > JSXExpressionContainer > Literal[raw=/^'/]",
          message: 'A browser tolerates a string outside a Text, but React Native does not.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon from lucide-react-native/icons/<name>.',
        },
        { name: 'pdf-lib', message: 'Import pdf-lib/cjs: the ES build fails under Metro.' },
      ],
    },
  },
  {
    files: FRAMEWORK_FREE_FILES.map((pattern) => `${pattern}/*.ts`),
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@tanstack|i18next)',
              allowTypeImports: true,
              message: 'No React or Expo from jobs/ down.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
