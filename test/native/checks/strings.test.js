import assert from 'node:assert/strict';
import { test } from 'node:test';

import { escapeAndroidString } from '../../../dev/nativeStrings/android.js';
import { listGeneratedFiles } from '../../../dev/nativeStrings/files.js';
import { readText } from './files.js';

test('the output of `npm run i18n:native` is up to date', () => {
  // The catalog check reports missing translations.
  const staleFiles = listGeneratedFiles(() => {}).filter(
    ({ path, content }) => readText(path) !== content,
  );
  assert.deepEqual(
    staleFiles.map(({ path }) => path),
    [],
  );
});

test('markup and references in a translation are escaped for Android', () => {
  assert.equal(
    escapeAndroidString('@a <b> & "c" l\'d\\\u00a0?\n'),
    String.raw`\@a &lt;b> &amp; \"c\" l\'d\\\u00a0?\n`,
  );
});
