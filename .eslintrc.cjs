const DEV_DIRECTORIES = ['dev', 'test', 'bench', '__tests__'];

const forbidImports = (files, directories, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          ...[...DEV_DIRECTORIES, ...directories].map(name => `**/${name}/**`),
          ...packages,
        ],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: ['!.*.cjs', '!.ci', '.cache/', 'Pods/', 'build/'],
  overrides: [
    { files: ['*.cjs'], parserOptions: { ecmaVersion: 2022 } },
    {
      files: ['*.cjs', '{.ci,__tests__,bench,dev,server,test}/**'],
      env: { node: true },
    },
    { files: ['{bench,dev,test/browser}/**'], env: { browser: true } },

    // Imports point one way. A later entry replaces an earlier one.
    forbidImports(['index.js', 'src/**', 'server/**'], []),
    forbidImports(
      ['src/App.js', 'src/screens/**'],
      ['adapters', 'application'],
    ),
    forbidImports(
      ['src/components/**'],
      ['adapters', 'application', 'screens'],
    ),
    forbidImports(['src/hooks/**'], ['adapters', 'components', 'screens']),
    forbidImports(
      ['src/application/**'],
      ['adapters', 'components', 'hooks', 'screens'],
      ['/react', 'react-native*'],
    ),
    forbidImports(
      ['server/src/app.js', 'server/src/{routes,scheduler}/**'],
      ['adapters'],
    ),
    forbidImports(
      ['server/src/application/**'],
      ['adapters', 'routes', 'scheduler'],
    ),
    forbidImports(
      ['src/domain/**'],
      [],
      ['../*', 'node:*', 'react*', '@react*'],
    ),
    {
      files: [
        'src/{domain,application}/**',
        'server/src/{application,routes,scheduler}/**',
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
  ],
};
