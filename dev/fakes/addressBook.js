// Numbers from the ranges that are reserved for fiction.
const NUMBERS_BY_NAME = {
  'Café downstairs': { work: '201-555-0144' },
  Daughter: { mobile: '(201) 555-0121', work: '(201) 555-0122' },
  'Friend in London': { home: '+44 20 7946 0123' },
  Neighbour: { mobile: '201.555.0131' },
  Son: { mobile: '+1 201 555 0151' },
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
