// Names that JavaScript, Kotlin and Swift must share.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CYCLE_STATES } from '@stillwell/domain';
import { createFormatter } from '@stillwell/i18n';

import { ACTION_IDS_BY_CATEGORY } from '../../../src/adapters/notificationContent.js';
import { formatWidgetTexts } from '../../../src/i18n/messages/widget.js';
import { listFiles, listMatches, readJson, readText } from './files.js';

const readSources = (directories, pattern) =>
  directories
    .flatMap(directory => listFiles(directory, pattern))
    .map(readText)
    .join('\n');

const listStringLiterals = (source, expressionPattern) =>
  listMatches(source, expressionPattern).flatMap(expression =>
    listMatches(expression, /"(\w+)"/g),
  );

const javascript = readSources(['src/adapters'], /\.js$/);
const kotlin = readSources(['android/app/src'], /\.kt$/);
const swift = readSources(
  ['ios/Shared', 'ios/Stillwell', 'ios/StillwellWidget'],
  /\.swift$/,
);
const objectiveC = readText('ios/Stillwell/NativeModules.m');

const MODULE_NAMES = [
  'StillwellBackgroundSync',
  'StillwellBuildSettings',
  'StillwellTimeZone',
  'StillwellWidget',
];
const ANDROID_ONLY_METHODS = ['isRestricted', 'reportQueueState'];

test('both platforms export the modules that JavaScript uses', () => {
  for (const [source, pattern] of [
    [javascript, /(Stillwell\w+)\./g],
    [kotlin, /val NAME = "(\w+)"/g],
    [swift, /@objc\((\w+)\)/g],
    [objectiveC, /_MODULE\((\w+)/g],
  ]) {
    assert.deepEqual(
      [...new Set(listMatches(source, pattern))].sort(),
      MODULE_NAMES,
    );
  }
});

test('both platforms export the methods that JavaScript calls', () => {
  const expected = listMatches(
    javascript,
    /Stillwell\w+\.(?!getConstants)(\w+)\(/g,
  ).sort();
  assert.deepEqual(
    listMatches(kotlin, /@ReactMethod.*\s+fun (\w+)/g).sort(),
    expected,
  );
  assert.deepEqual(
    listMatches(objectiveC, /_METHOD\((\w+)/g).sort(),
    expected.filter(name => !ANDROID_ONLY_METHODS.includes(name)),
  );
});

test('Swift implements each selector that Objective-C declares', () => {
  assert.deepEqual(
    listMatches(
      swift,
      /@objc(?:\((?=\w+:)| func (?!constantsToExport))([\w:]+)/g,
    ),
    listMatches(objectiveC, /_METHOD\((.+)\)/g).map(declaration =>
      declaration.replace(/\(.+?\)\w+ ?/g, ''),
    ),
  );
});

test('both platforms start the registered component', () => {
  const { name } = readJson('app.json');
  assert.deepEqual(listMatches(kotlin, /getMainComponentName.* = "(\w+)"/g), [
    name,
  ]);
  assert.deepEqual(listMatches(swift, /withModuleName: "(\w+)"/g), [name]);
});

test('Kotlin starts the registered headless task', () => {
  const pattern = /TASK_NAME = ['"](\w+)/g;
  assert.deepEqual(
    listMatches(kotlin, pattern),
    listMatches(javascript, pattern),
  );
});

test('the iOS widget uses the registered notification categories', () => {
  const [body] = listMatches(swift, /func getCategoryId([\s\S]+?)\n}/g);
  const returnedIds = listStringLiterals(body, /return (.+)/g);
  assert.deepEqual(returnedIds.sort(), Object.keys(ACTION_IDS_BY_CATEGORY));
});

const widgetStatuses = listMatches(swift, /case \w+ = "(\w+)"/g);

test('both widgets have the same statuses, starting with the cycle states', () => {
  const [kotlinStatuses] = listMatches(kotlin, /class WidgetStatus { (.+) }/g);
  assert.deepEqual(kotlinStatuses.split(', '), widgetStatuses);
  assert.deepEqual(widgetStatuses.slice(0, CYCLE_STATES.length), CYCLE_STATES);
});

// The Kotlin tests cover the keys of the Android widget.
test('the iOS widget uses each widget text and no other key', () => {
  const usedKeys = [
    ...widgetStatuses.flatMap(status => [`label${status}`, `caption${status}`]),
    ...listMatches(
      swift,
      /(?:texts\[|self\[|DisplayName\(|description\()"(\w+)"/g,
    ),
    ...listStringLiterals(swift, /buttonKey = (.+)/g),
  ];
  assert.deepEqual(
    new Set(usedKeys),
    new Set(Object.keys(formatWidgetTexts(createFormatter({})))),
  );
});

test('Swift decodes only fields that the API sends', () => {
  const model = readText('ios/Shared/Snapshot.swift');
  const cycle = readJson('test/fixtures/widgetStates.json').cycles.active;
  const samples = {
    Cycle: cycle,
    Reminder: cycle.reminders[0],
    StateTransition: cycle.stateTransitions[0],
  };
  for (const [name, sample] of Object.entries(samples)) {
    const [body] = listMatches(
      model,
      new RegExp(`struct ${name}:([^}]+)`, 'g'),
    );
    assert.deepEqual(
      listMatches(body, /let (\w+)/g).filter(field => !(field in sample)),
      [],
    );
  }
});
