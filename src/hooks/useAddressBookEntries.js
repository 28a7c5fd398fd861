import { useEffect, useState } from 'react';

import { useAdapters } from './useAdapters.js';

// Ignores case, accents and the punctuation of phone numbers.
const toSearchKey = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s().'’-]/g, '')
    .toLowerCase();

const listEntries = deviceContacts =>
  deviceContacts
    .flatMap(({ id, name, phoneNumbers }) =>
      phoneNumbers.map((phoneNumber, index) => ({
        ...phoneNumber,
        id: `${id}-${index}`,
        name,
        searchKey: `${toSearchKey(name)} ${toSearchKey(phoneNumber.number)}`,
      })),
    )
    .sort((first, second) => (first.searchKey < second.searchKey ? -1 : 1));

/** Lists one entry per number that matches `searchText`; undefined while loading. */
export const useAddressBookEntries = searchText => {
  const { addressBook, logger } = useAdapters();
  const [{ entries, hasFailed }, setResult] = useState({});

  useEffect(() => {
    addressBook.listDeviceContacts().then(
      deviceContacts => setResult({ entries: listEntries(deviceContacts) }),
      error => {
        logger.logError(error, 'listDeviceContacts');
        setResult({ hasFailed: true });
      },
    );
  }, [addressBook, logger]);

  const terms = searchText.split(/\s+/).map(toSearchKey);
  return {
    entries: entries?.filter(({ searchKey }) =>
      terms.every(term => searchKey.includes(term)),
    ),
    hasFailed,
  };
};
