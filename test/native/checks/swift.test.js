import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Language, Parser } from 'web-tree-sitter';

import { listFiles, readText } from './files.js';

const GRAMMAR_FILE =
  'node_modules/tree-sitter-wasms/out/tree-sitter-swift.wasm';
const SOURCE_PATH = /^(Shared|Stillwell|StillwellWidget)\/.*\.swift$/;

test('the Swift files parse', async () => {
  await Parser.init();
  const parser = new Parser().setLanguage(await Language.load(GRAMMAR_FILE));
  const hasSyntaxError = text => parser.parse(text).rootNode.hasError;
  const files = listFiles('ios', SOURCE_PATH);

  assert.ok(hasSyntaxError('func invalid( {'));
  assert.ok(files.length > 0);
  assert.deepEqual(
    files.filter(file => hasSyntaxError(readText(file))),
    [],
  );
});
