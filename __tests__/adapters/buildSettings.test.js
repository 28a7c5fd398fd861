import {
  API_URL,
  installNativeModules,
} from '../../test/native/nativeModules.js';

test('returns the API URL of the native build', () => {
  installNativeModules('android');
  expect(require('../../src/adapters/buildSettings.js').getApiUrl()).toBe(
    API_URL,
  );
});
