import { installNativeModules } from '../../test/native/nativeModules.js';

let nativeModule;
let keychain;

beforeEach(() => {
  nativeModule = installNativeModules('ios').RNKeychainManager;
  keychain = require('../../src/adapters/keychain.js').createKeychain();
});

test('saves, reads and clears the token', async () => {
  await keychain.saveToken('token');
  expect(await keychain.readToken()).toBe('token');
  await keychain.clearToken();
  expect(await keychain.readToken()).toBeNull();
});

test('keeps the token readable on a locked phone and off other devices', async () => {
  await keychain.saveToken('token');
  expect(
    nativeModule.setGenericPasswordForOptions.mock.lastCall[0],
  ).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects on a read failure instead of reporting no token', async () => {
  nativeModule.getGenericPasswordForOptions.mockRejectedValue(
    new Error('errSecInteractionNotAllowed'),
  );
  await expect(keychain.readToken()).rejects.toThrow(
    'errSecInteractionNotAllowed',
  );
});
