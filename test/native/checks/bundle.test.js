import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { readJson } from './files.js';

const SHIPPED_PATH = /^(src\/|node_modules\/|index\.js$|app\.json$)/;
const METRO_GENERATED_PATH = /^(__prelude__|require-)/;

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle contains only the app and its libraries`, () => {
    const files = readJson(`.cache/native/${platform}.js.map`).sources.map(
      source => path.relative('.', source),
    );
    assert.ok(files.includes('src/App.js'));
    assert.deepEqual(
      files.filter(
        file => !SHIPPED_PATH.test(file) && !METRO_GENERATED_PATH.test(file),
      ),
      [],
    );
  });
}
