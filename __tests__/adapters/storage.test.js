import { installNativeModules } from '../../test/native/nativeModules.js';

const loadStorage = () =>
  require('../../src/adapters/storage.js').createStorage();

test('keeps a value across a restart and returns null for a missing key', async () => {
  const modules = installNativeModules('ios');
  await loadStorage().setItem('queue', '[]');
  installNativeModules('ios', modules);
  expect(await loadStorage().getItem('queue')).toBe('[]');
  expect(await loadStorage().getItem('missing')).toBeNull();
});

test('rejects when the write fails', async () => {
  installNativeModules('ios').RNAsyncStorage.setValues.mockRejectedValue(
    new Error('SQLITE_FULL'),
  );
  await expect(loadStorage().setItem('queue', '[]')).rejects.toThrow(
    'SQLITE_FULL',
  );
});
