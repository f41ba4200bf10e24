const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const NATIVE_ONLY_PACKAGES = [
  '@d11/react-native-fast-image',
  '@invertase/react-native-apple-authentication',
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-google-signin/google-signin',
  'react-native-background-fetch',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-fbsdk-next',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-maps',
  'react-native-share',
].map(name => ({name, message: 'Use the adapter from usePlatform().'}));

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/__tests__/**', '**/e2e/**'],
  message: 'Release code must not import development code.',
};

const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
].map(property => ({object: 'Intl', property, message: 'Hermes lacks it.'}));

const WEB_BRANCH = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'Pass a fake from the browser entry instead.',
};

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
  message: 'Declare colors in src/theme.js.',
};

module.exports = [
  {
    ignores: [
      '{android,build,coverage,ios,screenshots,server,test-results}/',
      '**/*.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    rules: {
      curly: 'error',
      'max-lines': ['error', 300],
      'no-console': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'no-warning-comments': 'error',
      'prefer-const': 'error',
      'react-native/no-unused-styles': 'error',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['App.jsx', 'index.js', 'src/**/*.{js,jsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'alert',
        'Blob',
        'document',
        'File',
        'navigator',
        'window',
      ],
      'no-restricted-imports': [
        'error',
        {paths: NATIVE_ONLY_PACKAGES, patterns: [DEV_IMPORTS]},
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'StyleSheet',
          property: 'absoluteFillObject',
          message: 'React Native removed it. Use StyleSheet.absoluteFill.',
        },
        ...INTL_APIS_MISSING_IN_HERMES,
      ],
      'no-restricted-syntax': ['error', WEB_BRANCH, COLOR_LITERAL],
    },
  },
  {
    files: ['index.js', 'src/platform/**/*.{js,jsx}'],
    rules: {'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS]}]},
  },
  {
    files: ['src/theme.js'],
    rules: {'no-restricted-syntax': ['error', WEB_BRANCH]},
  },
  {
    files: ['*.config.js', '{__tests__,dev,e2e}/**/*.{js,jsx}'],
    languageOptions: {globals: {...globals.node, ...globals.browser}},
  },
  {
    files: ['__tests__/**/*.{js,jsx}'],
    languageOptions: {globals: globals.jest},
  },
  {
    files: ['dev/scripts/**/*.js', 'e2e/screenshots/harness/**/*.js'],
    rules: {'no-console': 'off'},
  },
  {
    // These rules mistake Playwright's `use` and `expect` for React's and Jest's.
    files: ['e2e/**/*.js'],
    rules: {'react-hooks/rules-of-hooks': 'off', 'jest/valid-expect': 'off'},
  },
];
