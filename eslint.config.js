const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const NATIVE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-background-fetch',
  'react-native-blob-util',
  'react-native-calendar-events',
  'react-native-camera-kit',
  'react-native-image-picker',
  'react-native-incall-manager',
  'react-native-keychain',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-webrtc',
  'react-native-webview',
];

// A directory of src/ may import from its own layer and those after it.
const LAYERS = [
  ['native'],
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['api', 'store', 'services'],
  ['theme', 'i18n', 'utils'],
].map(layer => layer.map(directory => `./src/${directory}`));

const LAYER_ZONES = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];

module.exports = [
  {
    ignores: [
      '.local',
      'android',
      'build',
      'ios',
      'server/.venv',
      'server/collected-static',
      'test-results',
    ],
  },
  { files: ['**/*.{js,jsx}'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs.flat.recommended,
  {
    plugins: { import: importPlugin },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.json'] } },
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: {
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
      // Only globals that React Native provides on Hermes.
      globals: Object.fromEntries(
        [
          '__DEV__',
          'AbortController',
          'clearInterval',
          'clearTimeout',
          'console',
          'crypto',
          'FormData',
          'process',
          'require',
          'setInterval',
          'setTimeout',
          'URL',
          'WebSocket',
        ].map(name => [name, 'readonly']),
      ),
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': [
        'error',
        {
          groups: [['builtin'], ['external'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'react/prop-types': 'off',
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'react/jsx-no-literals': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYER_ZONES,
            { target: './src', from: ['./dev', './e2e', './test'] },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name="fontWeight"]',
          message:
            'Android ignores fontWeight on a bundled font. Use a Text variant.',
        },
        {
          selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
          message: 'Hermes may lack this method.',
        },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.{js,jsx}'],
    ignores: ['src/native/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: NATIVE_LIBRARIES }],
    },
  },
  {
    files: [
      '*.config.js',
      '.prettierrc.js',
      '{benchmark,dev,e2e,scripts}/**/*.{js,jsx}',
    ],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    // Playwright fixtures call a parameter named `use`, and destructure even an unused first one.
    files: ['e2e/**/*.js'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
