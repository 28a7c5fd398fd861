// Names that JavaScript, Kotlin and Swift must spell alike.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { CYCLE_STATES } from '@stillwell/domain';

import { CATEGORIES } from '../../../src/adapters/notificationContent.js';
import { listFiles, listMatches, readJson, readText } from './files.js';

const readSources = (directories, pattern) =>
  directories
    .flatMap(directory => listFiles(directory, pattern))
    .map(readText)
    .join('\n');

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
  'StillwellWidget',
];
const ANDROID_ONLY_METHODS = ['reportQueueState'];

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
  );
  assert.deepEqual(listMatches(kotlin, /@ReactMethod\s+fun (\w+)/g), expected);
  assert.deepEqual(
    listMatches(objectiveC, /_METHOD\((\w+)/g),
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
  const [expression] = listMatches(swift, /categoryIdentifier = (.+)/g);
  assert.deepEqual(
    listMatches(expression, /"(\w+)"/g).sort(),
    CATEGORIES.map(({ id }) => id),
  );
});

test('Swift decodes only states and fields that the API sends', () => {
  const model = readText('ios/Shared/Snapshot.swift');
  const cycle = readJson('test/fixtures/widgetStates.json').cycles.active;
  const samples = {
    Cycle: cycle,
    Reminder: cycle.reminders[0],
    StateTransition: cycle.stateTransitions[0],
  };
  assert.deepEqual(listMatches(model, /case \w+ = "(\w+)"/g), [
    'SignedOut',
    'NotMonitoring',
    ...CYCLE_STATES,
  ]);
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
