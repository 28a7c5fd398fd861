import {
  API_URL,
  APP_VERSION,
  installNativeModules,
} from '../../test/native/nativeModules.js';

test('returns the API URL and the version of the native build', () => {
  installNativeModules('android');
  const buildSettings = require('../../src/adapters/buildSettings.js');
  expect(buildSettings.getApiUrl()).toBe(API_URL);
  expect(buildSettings.getAppVersion()).toBe(APP_VERSION);
});
