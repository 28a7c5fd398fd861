// Numbers from the ranges that are reserved for fiction, unsorted as on a phone.
const NUMBERS_BY_NAME = {
  Daughter: { mobile: '(201) 555-0121', work: '(201) 555-0122' },
  'Friend in London': { home: '+44 20 7946 0123' },
  Neighbour: { mobile: '201.555.0131' },
  Son: { mobile: '+1 201 555 0151' },
  'Café downstairs': { work: '201-555-0144' },
};

export const createFakeAddressBook = ({ getState }) => ({
  requestPermission: async () => getState().isContactsPermissionGranted,
  listDeviceContacts: async () =>
    Object.entries(NUMBERS_BY_NAME).map(([name, numbers]) => ({
      id: name,
      name,
      phoneNumbers: Object.entries(numbers).map(([label, number]) => ({
        label,
        number,
      })),
    })),
});
