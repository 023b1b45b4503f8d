import path from 'node:path';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import {HERMES_RULES} from './dev/eslint/hermesRules.js';
import {noModuleCycle} from './dev/eslint/noModuleCycle.js';

const TEST_FILES = ['**/*.test.js', '**/test/**'];

const DEVELOPMENT_CODE = {
  group: ['@tallyday/dev', '**/dev/**', '**/e2e/**', '**/bench/**'],
  message: 'Only dev/, e2e/, bench/ and tests import development code.',
};
const SERVER_CODE = {
  group: ['@tallyday/server', '**/server/**'],
  message: 'The app reaches the server over HTTP only.',
};
const NATIVE_LIBRARIES = {
  group: [
    '**/platform',
    '**/platform/**',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-background-actions',
    'react-native-blob-util',
    'react-native-config',
    'react-native-geolocation-service',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-permissions',
    'react-native-share',
  ],
  message: 'Native libraries reach the app through the `platform` prop.',
};
const HTTP_CLIENT = {
  group: ['axios'],
  message: 'HTTP calls belong in src/services/.',
};
const SCREENS = {
  group: ['**/screens/**'],
  message: 'Only src/navigation/ imports screens.',
};
const SQL = {
  group: ['sql-template-tag', 'pg'],
  message: 'SQL belongs in a *.repository.js file.',
};
const REPOSITORIES = {
  group: ['**/*.repository.js'],
  message: 'Routes call services, and services call repositories.',
};
const IMPURE_CODE = {
  regex: '^(?!\\./|\\.\\./(?!\\.)|big\\.js$|date-fns/|zod$)',
  message: 'domain/ imports only itself, big.js, date-fns and zod.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [DEVELOPMENT_CODE, ...patterns]},
      ],
    },
  };
}

export default [
  {ignores: ['android/', 'ios/', '**/dist/', 'dev/.data/', '**/test-results/']},
  js.configs.recommended,
  {
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '*.mjs', '{server,dev,e2e,bench}/**/*.js'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['dev/{browser,adapters,fakes}/**', '{e2e,bench}/**/*.js'],
    ignores: ['**/*.html', '**/*.css', '**/*.svg'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['index.js', 'src/**/*.js', 'dev/{browser,adapters}/**/*.js'],
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: 'readonly',
        cancelIdleCallback: 'readonly',
        FileReader: 'readonly',
        requestIdleCallback: 'readonly',
      },
    },
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['*.test.js', 'src/**/*.test.js', 'src/test/**/*.js'],
    languageOptions: {globals: {...globals.jest, ...globals.node}},
  },
  {
    files: ['index.js', '{src,domain}/**/*.js'],
    ignores: TEST_FILES,
    rules: HERMES_RULES,
  },
  {
    files: ['server/src/modules/**/*.js'],
    ignores: TEST_FILES,
    plugins: {tallyday: {rules: {'no-module-cycle': noModuleCycle}}},
    rules: {
      'tallyday/no-module-cycle': [
        'error',
        {root: path.join(import.meta.dirname, 'server/src/modules')},
      ],
    },
  },
  restrictImports(['index.js', 'src/platform/**/*.js'], [SERVER_CODE]),
  restrictImports(
    ['src/App.js', 'src/{navigation,screens}/**/*.js'],
    [SERVER_CODE, NATIVE_LIBRARIES, HTTP_CLIENT],
  ),
  restrictImports(
    ['src/{components,config,hooks,store,theme,utils}/**/*.js'],
    [SERVER_CODE, NATIVE_LIBRARIES, HTTP_CLIENT, SCREENS],
  ),
  restrictImports(
    ['src/services/**/*.js'],
    [SERVER_CODE, NATIVE_LIBRARIES, SCREENS],
  ),
  restrictImports(['domain/**/*.js'], [IMPURE_CODE]),
  restrictImports(['server/**/*.js'], []),
  restrictImports(['server/**/*.service.js'], [SQL]),
  restrictImports(['server/**/*.routes.js'], [SQL, REPOSITORIES]),
];
