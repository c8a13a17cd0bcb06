import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const DOMAIN_LAYERS = [
  'core',
  'geometry',
  'units',
  'pdf',
  'linework',
  'scale',
  'markups',
  'documents',
  'sync',
];
const REACT_LAYERS = [
  'ui',
  'canvas',
  'auth',
  'settings',
  'editor',
  'check-sets',
  'library',
  'shell',
  'App.js',
];
const ADAPTER_LAYERS = ['backend', 'platform'];
const LAYERS = [...DOMAIN_LAYERS, ...REACT_LAYERS, ...ADAPTER_LAYERS];

// A layer imports only from the layers that precede it.
const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map(laterLayer => `./src/${laterLayer}`),
}));
const productionZone = {
  target: ['./src', './index.js', './functions'],
  from: ['./dev', './e2e', './scripts', './test-utils'],
};

// The globals that Hermes and React Native provide beyond ECMAScript.
const DEVICE_GLOBALS = [
  'AbortController',
  'TextDecoder',
  'TextEncoder',
  'URL',
  'URLSearchParams',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
];

// Node and the browser preview have these, so no test would catch their use.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_HERMES_GLOBALS = ['Atomics', 'Float16Array', 'SharedArrayBuffer'];
const MISSING_HERMES_PROPERTIES = [
  ...[
    'fromAsync',
    'fromBase64',
    'toBase64',
    'toSorted',
    'transferToFixedLength',
  ].map(property => ({ property })),
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
];

export default [
  { ignores: ['android/', 'build/', 'coverage/', 'ios/', 'vendor/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    settings: { react: { version: '19.3' }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, productionZone] },
      ],
      'react/no-unescaped-entities': 'off',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['src/**', 'index.js'],
    languageOptions: {
      globals: Object.fromEntries(
        DEVICE_GLOBALS.map(name => [name, 'readonly']),
      ),
    },
  },
  {
    files: ['src/**', 'functions/shared/**', 'index.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS.map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map(restriction => ({
          ...restriction,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: DOMAIN_LAYERS.map(layer => `src/${layer}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', '*react-native*'] },
      ],
    },
  },
  {
    ignores: ['src/**', 'index.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/browser/**', 'e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['__tests__/**', 'e2e/**', 'test-utils/**'],
    languageOptions: { globals: globals.jest },
  },
];
