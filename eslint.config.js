const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Imports run down this list only.
const LAYERS = [
  ['App.js', 'index.js'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['redux'],
  ['utils', 'constants', 'locales'],
  ['domain'],
];
const APP = LAYERS.flat();
const TOOLING = ['__tests__', 'test-utils', 'e2e', 'bench', 'scripts', 'plugins'];

const zones = [
  ...LAYERS.map((layer, depth) => ({
    target: layer,
    from: [...LAYERS.slice(0, depth).flat(), 'server', ...TOOLING],
    message: 'Imports run down the layers only: see LAYERS in eslint.config.js.',
  })),
  {
    target: 'server',
    from: APP.filter((name) => !['domain', 'locales', 'constants'].includes(name)),
    message: 'The server shares only domain/, locales/ and constants/ with the app.',
  },
  {
    target: 'scripts',
    from: ['e2e', 'bench'],
    message: 'Browser tests and benchmarks use scripts/, so it cannot use them.',
  },
];

// Node and Chromium have these and Hermes does not: every test would pass and a tablet crash.
const { MISSING_INTL, MISSING_INTL_METHODS } = require('./test-utils/hermesGaps');
const message = 'Hermes, the engine on the tablets, lacks this.';

const TEXT_PROPS = /^(aria-label|confirm|detail|hint|intro|label|notice|placeholder|text|title)$/;

module.exports = defineConfig([
  globalIgnores(['dist', '.expo', 'coverage', 'ios', 'android']),
  expo,
  prettier,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // These three parse every library that is imported, and trip over Flow and export maps.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: ['{domain,server}/test/**'],
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones }] },
  },
  {
    files: APP.map((name) => (name.endsWith('.js') ? name : `${name}/**/*.{js,jsx}`)),
    ignores: ['domain/test/**'],
    rules: {
      'import/no-nodejs-modules': ['error', { allow: [] }],
      // Texts belong in locales/.
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        ...[`JSXAttribute[name.name=${TEXT_PROPS}]`, `Property[key.name=${TEXT_PROPS}]`].map(
          (holder) => ({
            selector: `${holder} > Literal[value=/[A-Za-z]/]`,
            message: 'Texts belong in locales/.',
          }),
        ),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL.map((property) => ({ object: 'Intl', property, message })),
        ...MISSING_INTL_METHODS.map((property) => ({ property, message })),
      ],
    },
  },
  { files: ['{locales,constants}/**'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['*.config.js', '{server,domain/test}/**/*.js', `{${TOOLING}}/**/*.{js,jsx,mjs,cjs}`],
    languageOptions: { globals: globals.node },
    // These are about the settings that Metro writes into the app.
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['{__tests__,test-utils}/**/*.{js,jsx}'],
    languageOptions: { globals: globals.jest },
  },
]);
