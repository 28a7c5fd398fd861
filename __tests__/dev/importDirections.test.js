import { spawnSync } from 'node:child_process';

// ESLint loads its configuration with import(), which Jest's module system lacks.
const listRestrictedSpecifiers = (filePath, specifiers) => {
  const { stdout } = spawnSync(
    'node_modules/.bin/eslint',
    ['--stdin', '--stdin-filename', filePath, '--format', 'json'],
    { input: specifiers.map(specifier => `import '${specifier}';\n`).join('') },
  );
  const [{ messages }] = JSON.parse(stdout);
  return specifiers.filter((specifier, index) =>
    messages.some(
      ({ line, ruleId }) =>
        line === index + 1 && ruleId.includes('no-restricted'),
    ),
  );
};

test.each([
  [
    'src/i18n/sample.js',
    '@stillwell/domain',
    ['../screens/Navigator.js', '../../dev/testLogins.js', 'react-native'],
  ],
  [
    'src/components/ui/Sample.js',
    '../../theme.js',
    ['../../hooks/useCommands.js', '../../adapters/storage.js', 'react-redux'],
  ],
  [
    'server/src/db/sample.js',
    './schema.js',
    ['../routes/cycle.js', '../lib/hashing.js', '../../../src/theme.js'],
  ],
])('%s may import %s but not %j', (filePath, allowed, restricted) => {
  expect(listRestrictedSpecifiers(filePath, [allowed, ...restricted])).toEqual(
    restricted,
  );
});
