import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { featureZones } from './scripts/featureOrder.js';

const forbid = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: patterns.map(([regex, message]) => ({ regex, message })) },
    ],
  },
});

const DEVICE_PACKAGES = [
  '^(@dr\\.pogodin|@notifee|@rnmapbox|@react-native-(community|async-storage|picker|vector-icons))/|^react-native-(?!(modal|svg|safe-area-context|gesture-handler)$)',
  'Only src/services touches the device.',
];

export default [
  { ignores: ['dist/', 'data/', 'mobile/android/', 'mobile/ios/', '**/build/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true, commonjs: true }],
      'import-x/no-restricted-paths': ['error', { zones: featureZones }],
      'import-x/named': 'error',
      'import-x/no-duplicates': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', 300],
      'prefer-const': 'error',
      eqeqeq: 'error',
    },
  },
  {
    ignores: ['rules/**', '!rules/test/**', 'mobile/src/**', 'mobile/App.js', 'mobile/index.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['mobile/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      globals: globals['react-native'],
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    settings: { react: { version: '19' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.web.js', 'mobile/web/**', 'e2e/**', 'bench/app/**'],
    languageOptions: { globals: globals.browser },
  },

  // Imports run one way.
  forbid(
    ['rules/*.js', 'rules/{schemas,typing}/*.js'],
    ['^(?!\\.|(yup|suncalc)$)|(server|mobile)/', 'The rules are pure.'],
  ),
  forbid(
    ['server/src/**/*{routes,Routes}.js'],
    ['[qQ]ueries\\.js$|/db/', 'Routes go through a service.'],
  ),
  forbid(
    ['server/src/**/*{service,Service}.js'],
    ['[rR]outes\\.js$', 'A service knows no routes.'],
  ),
  forbid(
    ['server/src/**/*{queries,Queries}.js'],
    ['([rR]outes|[sS]ervice)\\.js$', 'Queries know only the database.'],
  ),
  forbid(['mobile/src/**'], DEVICE_PACKAGES),
  forbid(['mobile/src/features/*/*.js'], DEVICE_PACKAGES, [
    '/(screens|components)/',
    'A slice knows no screens.',
  ]),
  forbid(['mobile/src/features/*/{screens,components}/**'], DEVICE_PACKAGES, [
    '/api/|^axios$',
    'A screen reads a slice.',
  ]),
  forbid(['mobile/src/components/**'], DEVICE_PACKAGES, [
    '/(features|api)/',
    'The shared kit knows no feature.',
  ]),
  forbid(
    ['mobile/src/{api,services}/**'],
    ['/(features|store|components|navigation)/', 'This layer is below the slices.'],
  ),
];
