import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import formatjs from 'eslint-plugin-formatjs';
import importX from 'eslint-plugin-import-x';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';

const APP_LOGIC = ['src/application', 'src/i18n', 'src/domain'];
const VIEW_SUPPORT = ['src/hooks', 'src/theme.js', 'src/i18n', 'src/domain'];
const SERVER_SUPPORT = [
  'server/src/lib',
  'server/src/db',
  'src/i18n',
  'src/domain',
];
const USE_CASES = ['server/src/application', ...SERVER_SUPPORT];
const HTTP_LAYERS = ['server/src/routes', 'server/src/plugins'];

// Each layer may import itself, packages and the paths listed, and nothing else.
const ALLOWED_IMPORTS = {
  'index.js': ['src', 'app.json'],
  src: [],
  'src/App.js': ['src/screens', 'src/components', ...VIEW_SUPPORT],
  'src/theme.js': [],
  'src/screens': ['src/components', ...VIEW_SUPPORT],
  'src/components': VIEW_SUPPORT,
  'src/components/ui': [
    'src/hooks/ui',
    'src/theme.js',
    'src/i18n',
    'src/domain',
  ],
  'src/hooks': [...APP_LOGIC, 'src/theme.js'],
  'src/hooks/ui': ['src/theme.js', 'src/domain'],
  'src/application': ['src/i18n', 'src/domain'],
  'src/adapters': ['src/theme.js', 'src/domain'],
  'src/i18n': ['src/domain'],
  'src/domain': [],

  server: ['src/i18n', 'src/domain'],
  'server/src/server.js': [
    'server/src/app.js',
    'server/src/metrics.js',
    'server/src/scheduler',
    ...USE_CASES,
  ],
  'server/src/app.js': [...HTTP_LAYERS, 'src/domain'],
  'server/src/metrics.js': USE_CASES,
  'server/src/logger.js': [],
  'server/src/commands': [
    'server/src/config',
    'server/src/logger.js',
    ...USE_CASES,
  ],
  'server/src/routes': [
    'server/src/plugins',
    'server/src/pages',
    'server/src/application',
    'server/src/lib',
    'src/i18n',
    'src/domain',
  ],
  'server/src/pages': ['server/src/lib', 'src/i18n', 'src/domain'],
  'server/src/plugins': USE_CASES,
  'server/src/scheduler': USE_CASES,
  'server/src/application': SERVER_SUPPORT,
  'server/src/adapters': ['server/src/lib', 'src/domain'],
  'server/src/config': ['server/src/lib', 'src/domain'],
  'server/src/lib': ['server/src/db', 'src/i18n', 'src/domain'],
  'server/src/db': ['src/domain'],
};

const TEXT_PROPS = [
  'aria-valuetext',
  'detail',
  'hint',
  'introduction',
  'label',
  'message',
  'placeholder',
  'prompt',
  'text',
  'title',
];
const TEXT_PROP_GLOBS = [...TEXT_PROPS, '*{Hint,Label,Message,Text,Title}'];

const forbidPackages = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default [
  { ignores: ['.cache/', '**/Pods/', '**/build/', 'test-results/'] },
  js.configs.recommended,
  ...reactNative,
  {
    plugins: {
      formatjs,
      'import-x': importX,
      'simple-import-sort': simpleImportSort,
    },
    rules: {
      'simple-import-sort/imports': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: Object.entries(ALLOWED_IMPORTS).map(([target, paths]) => ({
            target,
            from: '.',
            except: [target, 'node_modules', 'server/node_modules', ...paths],
          })),
        },
      ],
      'formatjs/enforce-default-message': ['error', 'literal'],
      'formatjs/enforce-plural-rules': ['error', { one: true, other: true }],
      'formatjs/no-invalid-icu': 'error',
    },
  },
  {
    files: ['*.cjs', '*.config.js', '{.ci,__tests__,bench,dev,server,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{bench,dev,test/browser}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['test/**'],
    ignores: ['test/browser/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['src/App.js', 'src/{components,screens}/**'],
    rules: {
      'formatjs/no-literal-string-in-jsx': [
        'error',
        { props: { include: TEXT_PROP_GLOBS.map(glob => ['*', glob]) } },
      ],
      'formatjs/no-literal-string-in-object': [
        'error',
        { include: TEXT_PROPS },
      ],
    },
  },
  forbidPackages(['src/{application,i18n}/**'], ['/react', 'react-native*']),
  forbidPackages(['src/domain/**'], ['node:*', 'react*', '@react*']),
  forbidPackages(['src/{components,screens,hooks/ui}/**'], ['react-redux']),
  {
    files: [
      'src/{domain,application,i18n}/**',
      'server/src/{application,lib,plugins,routes,scheduler}/**',
    ],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          object: 'Date',
          property: 'now',
          message: 'Take the time from a parameter or the injected clock.',
        },
      ],
    },
  },
];
