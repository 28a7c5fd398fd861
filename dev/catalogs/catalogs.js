import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { isDeepStrictEqual } from 'node:util';

import { isSelectElement, parse } from '@formatjs/icu-messageformat-parser';

const CLI_PATH = fileURLToPath(
  new URL('../../node_modules/.bin/formatjs', import.meta.url),
);
const SOURCE_GLOBS = ['src/**/*.js', 'server/src/**/*.js'];
const CATALOG_DIRECTORY = 'src/i18n/catalogs';
const ENGLISH_FILE_NAME = 'en.json';
const ENGLISH_PATH = join(CATALOG_DIRECTORY, ENGLISH_FILE_NAME);

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

const runFormatJs = (rootDirectory, cliArguments) =>
  execFileSync(CLI_PATH, cliArguments, {
    cwd: rootDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
  });

// --throws rejects two different messages with one id.
const extractMessages = rootDirectory =>
  runFormatJs(rootDirectory, [
    'extract',
    ...SOURCE_GLOBS,
    '--throws',
    '--preserve-whitespace',
  ]);

const verifyExtraction = rootDirectory => {
  const expectedCatalog = JSON.parse(extractMessages(rootDirectory));
  if (
    !isDeepStrictEqual(
      readJson(join(rootDirectory, ENGLISH_PATH)),
      expectedCatalog,
    )
  ) {
    throw new Error(`${ENGLISH_PATH} is stale. Run npm run i18n:extract.`);
  }
};

// `formatjs verify` needs the English catalog without its descriptions.
const verifyStructure = (rootDirectory, translationPaths) => {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'stillwell-catalog-'));
  const sourcePath = join(temporaryDirectory, ENGLISH_FILE_NAME);
  try {
    runFormatJs(rootDirectory, [
      'compile',
      ENGLISH_PATH,
      `--out-file=${sourcePath}`,
    ]);
    runFormatJs(rootDirectory, [
      'verify',
      sourcePath,
      ...translationPaths,
      '--source-locale=en',
      '--missing-keys',
      '--extra-keys',
      '--structural-equality',
    ]);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
};

const listSelectOptions = elements =>
  elements.flatMap(element =>
    Object.entries(element.options ?? {}).flatMap(([key, option]) => [
      ...(isSelectElement(element) ? [`${element.value}=${key}`] : []),
      ...listSelectOptions(option.value),
    ]),
  );

// `formatjs verify` accepts an empty text, and a select option that is omitted
// or whose key was translated, which then shows the `other` text.
const listTranslationErrors = (englishCatalog, path) =>
  Object.entries(readJson(path)).flatMap(([id, text]) => {
    if (text.trim() === '') {
      return [`${path}: ${id} is empty`];
    }
    const options = listSelectOptions(parse(text));
    return listSelectOptions(parse(englishCatalog[id].defaultMessage))
      .filter(option => !options.includes(option))
      .map(option => `${path}: ${id} lacks the select option ${option}`);
  });

/** Writes en.json, with descriptions, from the sources under `rootDirectory`. */
export const writeEnglishCatalog = rootDirectory =>
  writeFileSync(
    join(rootDirectory, ENGLISH_PATH),
    extractMessages(rootDirectory),
  );

/** Throws if en.json is stale, or a translation is missing, unused or malformed. */
export const verifyCatalogs = rootDirectory => {
  const directory = join(rootDirectory, CATALOG_DIRECTORY);
  const translationPaths = readdirSync(directory)
    .filter(fileName => fileName !== ENGLISH_FILE_NAME)
    .map(fileName => join(directory, fileName));
  verifyExtraction(rootDirectory);
  verifyStructure(rootDirectory, translationPaths);

  const englishCatalog = readJson(join(rootDirectory, ENGLISH_PATH));
  const errors = translationPaths.flatMap(path =>
    listTranslationErrors(englishCatalog, path),
  );
  if (errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
};
