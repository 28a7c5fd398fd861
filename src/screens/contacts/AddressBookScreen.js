import { defineMessages } from '@formatjs/intl';
import User from 'lucide-react-native/icons/user';
import { useForm, useWatch } from 'react-hook-form';

import Warning from '../../components/feedback/Warning.js';
import TextField from '../../components/forms/TextField.js';
import ListScreen from '../../components/layout/ListScreen.js';
import AppText from '../../components/ui/AppText.js';
import Spinner from '../../components/ui/Spinner.js';
import Tile from '../../components/ui/Tile.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useAddressBookEntries } from '../../hooks/useAddressBookEntries.js';

const MESSAGES = defineMessages({
  title: { id: 'addressBook.title', defaultMessage: 'Address book' },
  search: { id: 'addressBook.search', defaultMessage: 'Search' },
  unreadable: {
    id: 'addressBook.unreadable',
    defaultMessage:
      'We could not read your address book. Go back and type the number.',
  },
  empty: {
    id: 'addressBook.empty',
    defaultMessage: 'Nobody found. You can go back and type the number.',
  },
  labelledNumber: {
    id: 'addressBook.labelledNumber',
    defaultMessage:
      '{label, select, mobile {{number} (mobile)} home {{number} (home)} work {{number} (work)} other {{number}}}',
    description: "A number in the phone's address book, with its kind.",
  },
});

const AddressBookScreen = ({ navigation }) => {
  const { formatMessage } = useFormatter();
  const { control } = useForm({ defaultValues: { searchText: '' } });
  const { entries, hasFailed } = useAddressBookEntries(
    useWatch({ control, name: 'searchText' }),
  );

  const renderEntry = ({ name, label, number }) => (
    <Tile
      icon={User}
      label={name}
      detail={formatMessage(MESSAGES.labelledNumber, { label, number })}
      onPress={() =>
        navigation.popTo(
          'ContactForm',
          { addressBookEntry: { name, phoneE164: number } },
          { merge: true },
        )
      }
    />
  );
  return (
    <ListScreen
      title={formatMessage(MESSAGES.title)}
      items={entries}
      renderItem={renderEntry}
    >
      <TextField
        control={control}
        name="searchText"
        label={formatMessage(MESSAGES.search)}
        inputMode="search"
        autoCorrect={false}
      />
      {hasFailed && <Warning text={formatMessage(MESSAGES.unreadable)} />}
      {!entries && !hasFailed && <Spinner />}
      {entries?.length === 0 && (
        <AppText color="secondaryText">{formatMessage(MESSAGES.empty)}</AppText>
      )}
    </ListScreen>
  );
};

export default AddressBookScreen;
