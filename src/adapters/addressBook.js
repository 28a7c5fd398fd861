import { PermissionsAndroid, Platform } from 'react-native';
import Contacts from 'react-native-contacts';

const READABLE_IOS_STATUSES = ['authorized', 'limited'];

const requestPermission = async () => {
  if (Platform.OS === 'ios') {
    // Contacts.checkPermission() never resolves on iOS 18 for some statuses.
    return READABLE_IOS_STATUSES.includes(await Contacts.requestPermission());
  }
  // On Android, Contacts.requestPermission() never receives the dialog's result.
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.READ_CONTACTS,
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
};

// Only Android provides displayName.
const formatName = contact =>
  contact.displayName ||
  [contact.givenName, contact.familyName].filter(Boolean).join(' ') ||
  contact.company ||
  contact.phoneNumbers[0].number;

const convertContact = contact => ({
  id: contact.recordID,
  name: formatName(contact),
  phoneNumbers: contact.phoneNumbers.map(({ label, number }) => ({
    label,
    number,
  })),
});

const listDeviceContacts = async () =>
  (await Contacts.getAllWithoutPhotos())
    .filter(({ phoneNumbers }) => phoneNumbers.length > 0)
    .map(convertContact);

export const createAddressBook = () => ({
  requestPermission,
  listDeviceContacts,
});
