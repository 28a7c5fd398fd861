import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';

import { XMLValidator } from 'fast-xml-parser';

import { buildErrorNotification } from '../../../src/adapters/notificationContent.js';
import { listFiles, listMatches, readText } from './files.js';

const MAIN_DIRECTORY = 'android/app/src/main';
const SOURCE_DIRECTORY = `${MAIN_DIRECTORY}/java`;

const xmlFiles = listFiles(MAIN_DIRECTORY, /\.xml$/);
const kotlinFiles = listFiles(SOURCE_DIRECTORY, /\.kt$/);
const manifest = readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

const listResourceNames = (file, pattern) =>
  [...readText(file).matchAll(pattern)].map(
    ([, type, name]) => `${type}/${name}`,
  );

const listDefinedResources = file => {
  const [type] = path.basename(path.dirname(file)).split('-');
  return type === 'values'
    ? listResourceNames(file, /<(?!item)(\w+) name="(\w+)"/g)
    : [
        `${type}/${path.parse(file).name}`,
        ...listResourceNames(file, /@\+(id)\/(\w+)/g),
      ];
};

test('the XML files are well-formed', () => {
  for (const file of xmlFiles) {
    assert.equal(XMLValidator.validate(readText(file)), true, file);
  }
});

test('each referenced resource is defined, and each defined one is used', () => {
  const referenced = [
    `drawable/${buildErrorNotification({}).android.smallIcon}`,
    ...xmlFiles.flatMap(file => listResourceNames(file, /@(\w+)\/(\w+)/g)),
    ...kotlinFiles.flatMap(file =>
      listResourceNames(file, /(?<![\w.])R\.(\w+)\.(\w+)/g),
    ),
  ];
  const defined = listFiles(`${MAIN_DIRECTORY}/res`, /\.\w+$/).flatMap(
    listDefinedResources,
  );
  assert.deepEqual(new Set(referenced.sort()), new Set(defined.sort()));
});

test('the manifest names only existing classes', () => {
  for (const name of listMatches(manifest, /android:name="(\.[\w.]+)"/g)) {
    const file = `${SOURCE_DIRECTORY}/app/stillwell${name.replaceAll('.', '/')}.kt`;
    assert.ok(readText(file).includes(`class ${path.parse(file).name} `), name);
  }
});

test('Gradle and the Kotlin packages agree on the identifier', () => {
  assert.deepEqual(
    listMatches(
      readText('android/app/build.gradle'),
      /(?:namespace|applicationId) "(.+)"/g,
    ),
    ['app.stillwell', 'app.stillwell'],
  );
  for (const file of kotlinFiles) {
    const [packageName] = listMatches(readText(file), /^package (.+)/gm);
    assert.equal(
      path.join(SOURCE_DIRECTORY, ...packageName.split('.')),
      path.dirname(file),
    );
  }
});

test('the manifest disables backup and requests only the expected permissions', () => {
  assert.match(manifest, /android:allowBackup="false"/);
  assert.deepEqual(
    listMatches(
      manifest,
      /android\.permission\.(\w+)"(?! tools:node="remove")/g,
    ),
    [
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'SCHEDULE_EXACT_ALARM',
    ],
  );
});

test('the widget picker has a translated title and description', () => {
  assert.match(manifest, /android:label="@string\/widget_pickerTitle"/);
  assert.match(
    readText(`${MAIN_DIRECTORY}/res/xml/widget_info.xml`),
    /android:description="@string\/widget_pickerDescription"/,
  );
});

test('no library can limit the exact alarm permission to old Android versions', () => {
  assert.match(
    manifest,
    /SCHEDULE_EXACT_ALARM" tools:remove="android:maxSdkVersion"/,
  );
});

test('the activity that receives notification actions is not exported', () => {
  assert.match(
    manifest,
    /NotificationReceiverActivity"\s+android:exported="false"/,
  );
});
