import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import xcode from '@bacons/xcode/json';
import plist from '@expo/plist';
import { LANGUAGES } from '@stillwell/i18n';
import { XMLValidator } from 'fast-xml-parser';

import { listFiles, listMatches, readJson, readText } from './files.js';

const APP_GROUP = 'group.app.stillwell';
const BUNDLE_IDS = {
  Stillwell: 'app.stillwell',
  StillwellWidget: 'app.stillwell.widget',
};

const projectText = readText('ios/Stillwell.xcodeproj/project.pbxproj');
const schemeText = readText(
  'ios/Stillwell.xcodeproj/xcshareddata/xcschemes/Stillwell.xcscheme',
);
const { objects } = xcode.parse(projectText);

const readPlist = file => plist.default.parse(readText(path.join('ios', file)));
const listObjects = isa =>
  Object.values(objects).filter(object => object.isa === isa);
const getTarget = name =>
  listObjects('PBXNativeTarget').find(target => target.name === name);

// A localized resource is a group with one file per language.
const listVariantIds = id => objects[id].children ?? [id];

// The files of the Pods group exist only after pod install.
const pathsById = new Map(
  listObjects('PBXGroup')
    .filter(group => group.path && group.path !== 'Pods')
    .flatMap(group =>
      group.children
        .flatMap(listVariantIds)
        .map(id => [id, `ios/${group.path}/${objects[id].path}`]),
    ),
);

const listPhaseFiles = (target, isa) =>
  target.buildPhases
    .map(id => objects[id])
    .find(phase => phase.isa === isa)
    .files.flatMap(id => listVariantIds(objects[id].fileRef))
    .map(id => pathsById.get(id) ?? objects[id].path)
    .sort();

test('the project and the scheme refer only to defined objects', () => {
  const ids = listMatches(projectText + schemeText, /\b([0-9A-F]{24})\b/g);
  assert.deepEqual(
    ids.filter(id => !objects[id]),
    [],
  );
  assert.equal(XMLValidator.validate(schemeText), true);
});

test('the project refers only to existing files', () => {
  assert.deepEqual(
    [...pathsById.values()].filter(file => !existsSync(file)),
    [],
  );
});

for (const [name, bundleId] of Object.entries(BUNDLE_IDS)) {
  const target = getTarget(name);

  test(`${name} compiles its own and the shared sources`, () => {
    assert.deepEqual(
      listPhaseFiles(target, 'PBXSourcesBuildPhase'),
      ['ios/Shared', `ios/${name}`].flatMap(directory =>
        listFiles(directory, /\.(swift|m)$/),
      ),
    );
  });

  test(`${name} bundles its strings in each language`, () => {
    assert.deepEqual(
      listPhaseFiles(target, 'PBXResourcesBuildPhase').filter(file =>
        file.endsWith('.strings'),
      ),
      listFiles(`ios/${name}`, /\.strings$/),
    );
  });

  for (const id of objects[target.buildConfigurationList].buildConfigurations) {
    test(`${name} ${objects[id].name} has the shared identifiers and settings`, () => {
      const settings = objects[id].buildSettings;
      const info = readPlist(settings.INFOPLIST_FILE);
      const entitlements = readPlist(settings.CODE_SIGN_ENTITLEMENTS);
      assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, bundleId);
      assert.equal(settings.MARKETING_VERSION, undefined);
      assert.equal(info.CFBundleShortVersionString, '$(MARKETING_VERSION)');
      assert.equal(info.StillwellApiUrl, '$(STILLWELL_API_URL)');
      assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
      assert.deepEqual(entitlements['com.apple.security.application-groups'], [
        APP_GROUP,
      ]);
    });
  }
}

test('the project declares each language', () => {
  assert.deepEqual(
    new Set(listObjects('PBXProject')[0].knownRegions),
    new Set(['Base', ...Object.keys(LANGUAGES)]),
  );
});

test('Swift uses the same App Group and Info.plist keys', () => {
  assert.deepEqual(
    listMatches(readText('ios/Shared/BuildSettings.swift'), /"(.+?)"/g),
    [APP_GROUP, 'StillwellApiUrl', 'CFBundleShortVersionString'],
  );
});

test('the bridging header exists', () => {
  for (const file of listMatches(projectText, /BRIDGING_HEADER = (.+);/g)) {
    assert.ok(existsSync(`ios/${file}`), file);
  }
});

test('the scene manifest names an existing scene delegate', () => {
  const { UISceneConfigurations } = readPlist(
    'Stillwell/Info.plist',
  ).UIApplicationSceneManifest;
  const [configuration] =
    UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [, className] = configuration.UISceneDelegateClassName.split('.');
  assert.match(
    readText(`ios/Stillwell/${className}.swift`),
    new RegExp(`class ${className}: .*UIWindowSceneDelegate`),
  );
});

test('the app builds and embeds the widget', () => {
  const app = getTarget('Stillwell');
  assert.deepEqual(
    app.dependencies.map(id => objects[objects[id].target].name),
    ['StillwellWidget'],
  );
  assert.deepEqual(listPhaseFiles(app, 'PBXCopyFilesBuildPhase'), [
    'StillwellWidget.appex',
  ]);
});

test('the app bundles its images, launch screen and privacy manifest', () => {
  const { UILaunchStoryboardName } = readPlist('Stillwell/Info.plist');
  const storyboardFile = `ios/Stillwell/${UILaunchStoryboardName}.storyboard`;
  const catalog = 'ios/Stillwell/Images.xcassets';
  assert.deepEqual(
    listPhaseFiles(getTarget('Stillwell'), 'PBXResourcesBuildPhase').filter(
      file => !file.endsWith('.strings'),
    ),
    [catalog, storyboardFile, 'ios/Stillwell/PrivacyInfo.xcprivacy'],
  );
  assert.equal(XMLValidator.validate(readText(storyboardFile)), true);
  for (const name of listMatches(readText(storyboardFile), /image="(\w+)"/g)) {
    assert.ok(existsSync(`${catalog}/${name}.imageset`), name);
  }
  for (const file of listFiles(catalog, /set\/Contents\.json$/)) {
    for (const { filename } of readJson(file).images) {
      assert.ok(existsSync(path.join(path.dirname(file), filename)), filename);
    }
  }
});

test('the app has only the usage descriptions of react-native-contacts, and no tracking', () => {
  const keys = Object.keys(readPlist('Stillwell/Info.plist'));
  assert.deepEqual(
    keys.filter(key => key.endsWith('UsageDescription')),
    ['NSContactsUsageDescription', 'NSPhotoLibraryUsageDescription'],
  );
  assert.equal(
    readPlist('Stillwell/PrivacyInfo.xcprivacy').NSPrivacyTracking,
    false,
  );
});
