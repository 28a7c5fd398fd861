import {
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import {
  verifyCatalogs,
  writeEnglishCatalog,
} from '../../dev/catalogs/catalogs.js';

const ENGLISH_CATALOG = {
  greeting: { defaultMessage: 'Hello,\u00a0{name}', description: 'A title.' },
  source: { defaultMessage: '{source, select, widget {Widget} other {App}}' },
};
const GERMAN_CATALOG = {
  greeting: 'Hallo, {name}',
  source: '{source, select, widget {Widget} other {App}}',
};

let rootDirectory;

const writeProjectFile = (relativePath, content) => {
  const path = join(rootDirectory, relativePath);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
};
const writeSource = (path, id, descriptor = ENGLISH_CATALOG[id]) =>
  writeProjectFile(
    path,
    `defineMessages({ key: ${JSON.stringify({ id, ...descriptor })} });`,
  );
const writeGermanCatalog = changes =>
  writeProjectFile(
    'src/i18n/catalogs/de.json',
    JSON.stringify({ ...GERMAN_CATALOG, ...changes }),
  );

beforeEach(() => {
  rootDirectory = mkdtempSync(join(tmpdir(), 'stillwell-project-'));
  writeSource('src/screen.js', 'greeting');
  writeSource('server/src/page.js', 'source');
  writeGermanCatalog();
  writeProjectFile(
    'src/i18n/catalogs/en.json',
    JSON.stringify(ENGLISH_CATALOG),
  );
});
afterEach(() => rmSync(rootDirectory, { recursive: true }));

test('extracts the app and server messages with descriptions, which then verify', () => {
  const path = join(rootDirectory, 'src/i18n/catalogs/en.json');
  rmSync(path);
  writeEnglishCatalog(rootDirectory);
  expect(JSON.parse(readFileSync(path, 'utf8'))).toEqual(ENGLISH_CATALOG);
  expect(() => verifyCatalogs(rootDirectory)).not.toThrow();
});

test.each([
  ['a stale extraction', 'src/screen.js', 'en.json is stale'],
  ['two messages with one id', 'src/other.js', 'Duplicate message id'],
])('rejects %s', (_, path, expectedError) => {
  writeSource(path, 'greeting', { defaultMessage: 'Hi, {name}' });
  expect(() => verifyCatalogs(rootDirectory)).toThrow(expectedError);
});

test.each([
  [
    'a missing translation',
    { greeting: undefined },
    'Missing translation keys',
  ],
  ['an empty translation', { greeting: '' }, 'greeting'],
  ['an unused translation', { farewell: 'Tschüss' }, 'Extra translation keys'],
  ['invalid ICU syntax', { greeting: 'Hallo, {name' }, 'CLOSING_BRACE'],
  [
    'a renamed argument',
    { greeting: 'Hallo, {Name}' },
    'structurally different',
  ],
  [
    'a renamed select option',
    { source: '{source, select, Kachel {Widget} other {App}}' },
    'lacks the select option source=widget',
  ],
])('rejects %s', (_, changes, expectedError) => {
  writeGermanCatalog(changes);
  expect(() => verifyCatalogs(rootDirectory)).toThrow(expectedError);
});
