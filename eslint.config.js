const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TOOLING = ['./dev', './test', './e2e', './bench', './scripts'];
const UI = ['./app', './components', './hooks'];
const SHIPPED_FILES = ['index.ts', '{app,components,hooks,lib,widgets,drizzle}/**/*.{ts,tsx}'];

/** Each layer, and what it must not import. Imports run from `app` down to `lib/domain`. */
const LAYER_ZONES = [
  { target: [...UI, './lib', './widgets', './drizzle', './index.ts'], from: TOOLING },
  { target: ['./components', './hooks'], from: './app' },
  { target: './hooks', from: './components' },
  { target: UI, from: ['./lib/db', './lib/platform', './drizzle', './widgets'] },
  { target: './lib', from: UI },
  { target: './lib/!(platform)/**', from: ['./lib/platform/**', './widgets/**'] },
  { target: './lib/db', from: './lib', except: ['./db', './domain'] },
  { target: './lib/domain', from: './lib', except: ['./domain'] },
];

const MISSING_INTL_MEMBERS = [
  'supportedValuesOf',
  'DisplayNames',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
];
const MISSING_METHODS = ['formatToParts', 'formatRange', 'toSorted'];
const LOCAL_TIME_METHODS = ['FullYear', 'Month', 'Date', 'Day', 'Hours', 'Minutes']
  .flatMap((unit) => [`get${unit}`, `set${unit}`])
  .concat('getTimezoneOffset', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString');

const HERMES_BANS = [
  ...MISSING_INTL_MEMBERS.map((property) => ({
    object: 'Intl',
    property,
    message: 'Hermes does not have it.',
  })),
  ...MISSING_METHODS.map((property) => ({
    property,
    message: 'Hermes does not have it on every platform.',
  })),
  ...LOCAL_TIME_METHODS.map((property) => ({
    property,
    message: 'Hermes keeps a stale zone in Date. Use lib/domain/time-zone.',
  })),
];

const BARREL_PACKAGES = [
  'lucide-react-native',
  'date-fns',
  '@date-fns/tz',
  '@expo-google-fonts/inter',
];

module.exports = defineConfig([
  { ignores: ['build', 'ios', 'android', '**/.expo'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-restricted-properties': ['error', ...HERMES_BANS],
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'window',
        'document',
        'fetch',
        'XMLHttpRequest',
      ],
      'no-restricted-imports': [
        'error',
        ...BARREL_PACKAGES.map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import by path, to keep the bundle small.',
        })),
      ],
    },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Use a colour from the theme.',
        },
        {
          selector: 'Property[key.name="fontSize"] > Literal',
          message: 'Use a text style from the theme.',
        },
      ],
    },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
]);
