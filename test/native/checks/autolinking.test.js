import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';

import { listFiles, readJson } from './files.js';

const IOS_ONLY_PACKAGES = ['@react-native-community/push-notification-ios'];

const { dependencies } = readJson('.cache/native/autolinking.json');
const nativePackages = Object.keys(
  readJson('package.json').dependencies,
).filter(
  name =>
    readdirSync(`node_modules/${name}`).some(file =>
      file.endsWith('.podspec'),
    ) && name !== 'react-native',
);

for (const platform of ['android', 'ios']) {
  const expectedPackages = nativePackages.filter(
    name => platform === 'ios' || !IOS_ONLY_PACKAGES.includes(name),
  );

  test(`${platform} autolinks each native dependency and no other`, () => {
    assert.deepEqual(
      Object.keys(dependencies).filter(
        name => dependencies[name].platforms[platform],
      ),
      expectedPackages,
    );
  });

  test(`codegen generates each library's ${platform} sources`, () => {
    const files = listFiles(
      '.cache/native/codegen',
      new RegExp(`\\b${platform}/`),
    );
    const missingLibraries = expectedPackages
      .flatMap(
        name =>
          readJson(`node_modules/${name}/package.json`).codegenConfig?.name ??
          [],
      )
      .filter(library => !files.some(file => file.includes(`/${library}`)));
    assert.deepEqual(missingLibraries, []);
  });
}
