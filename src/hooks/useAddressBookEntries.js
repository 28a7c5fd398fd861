import { canonicalizeCharacters } from '@stillwell/domain';
import { useEffect, useState } from 'react';

import { useFormatter } from './ui/useFormatter.js';
import { useAdapters } from './useAdapters.js';

// Ignores case, accents, the script of digits and the punctuation of phone numbers.
const toSearchKey = text =>
  canonicalizeCharacters(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s().'’-]/g, '')
    .toLowerCase();

const listEntries = (deviceContacts, collator) =>
  deviceContacts
    .flatMap(({ id, name, phoneNumbers }) =>
      phoneNumbers.map((phoneNumber, index) => ({
        ...phoneNumber,
        id: `${id}-${index}`,
        name,
        searchKey: `${toSearchKey(name)} ${toSearchKey(phoneNumber.number)}`,
      })),
    )
    .sort((first, second) => collator.compare(first.name, second.name));

/** Lists one entry per number that matches `searchText`; undefined while loading. */
export const useAddressBookEntries = searchText => {
  const { addressBook, logger } = useAdapters();
  const { language } = useFormatter();
  const [{ entries, hasFailed }, setResult] = useState({});

  useEffect(() => {
    addressBook.listDeviceContacts().then(
      deviceContacts =>
        setResult({
          entries: listEntries(deviceContacts, new Intl.Collator(language)),
        }),
      error => {
        logger.logError(error, 'listDeviceContacts');
        setResult({ hasFailed: true });
      },
    );
  }, [addressBook, language, logger]);

  const terms = searchText.split(/\s+/).map(toSearchKey);
  return {
    entries: entries?.filter(({ searchKey }) =>
      terms.every(term => searchKey.includes(term)),
    ),
    hasFailed,
  };
};
