import { installNativeModules } from '../../test/native/nativeModules.js';

let nativeModule;
let keychain;

beforeEach(() => {
  nativeModule = installNativeModules('ios').RNKeychainManager;
  keychain = require('../../src/adapters/keychain.js').createKeychain();
});

test('keeps the sign-in token readable on a locked phone and off other devices', async () => {
  await keychain.saveToken('token');
  expect(
    nativeModule.setGenericPasswordForOptions.mock.lastCall[0],
  ).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
