import { installNativeModules } from '../../test/native/nativeModules.js';

const loadAddressBook = () =>
  require('../../src/adapters/addressBook.js').createAddressBook();

test.each([
  ['authorized', true],
  ['limited', true],
  ['denied', false],
])('reports the iOS status %s as %s', async (status, expected) => {
  installNativeModules('ios').Contacts.requestPermission.mockResolvedValue(
    status,
  );
  expect(await loadAddressBook().requestPermission()).toBe(expected);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['never_ask_again', false],
])('reports the Android result %s as %s', async (result, expected) => {
  installNativeModules(
    'android',
  ).PermissionsAndroid.requestPermission.mockResolvedValue(result);
  expect(await loadAddressBook().requestPermission()).toBe(expected);
});

test('lists the contacts that have a number, under the best available name', async () => {
  const phoneNumbers = [{ label: 'mobile', number: '010-2345-6789' }];
  installNativeModules('ios').Contacts.getAllWithoutPhotos.mockResolvedValue([
    { recordID: '1', givenName: 'Mina', familyName: 'Park', phoneNumbers },
    { recordID: '2', displayName: 'Dr Lee', givenName: 'Lee', phoneNumbers },
    { recordID: '3', givenName: 'Email only', phoneNumbers: [] },
    { recordID: '4', givenName: '', company: 'Care Home', phoneNumbers },
    { recordID: '5', givenName: null, phoneNumbers },
  ]);
  expect(await loadAddressBook().listDeviceContacts()).toEqual([
    { id: '1', name: 'Mina Park', phoneNumbers },
    { id: '2', name: 'Dr Lee', phoneNumbers },
    { id: '4', name: 'Care Home', phoneNumbers },
    { id: '5', name: '010-2345-6789', phoneNumbers },
  ]);
});
