import { useForm, useWatch } from 'react-hook-form';

import Warning from '../../components/feedback/Warning.js';
import TextField from '../../components/forms/TextField.js';
import ListScreen from '../../components/layout/ListScreen.js';
import AppText from '../../components/ui/AppText.js';
import Spinner from '../../components/ui/Spinner.js';
import Tile from '../../components/ui/Tile.js';
import { useAddressBookEntries } from '../../hooks/useAddressBookEntries.js';

const AddressBookScreen = ({ navigation }) => {
  const { control } = useForm({ defaultValues: { searchText: '' } });
  const { entries, hasFailed } = useAddressBookEntries(
    useWatch({ control, name: 'searchText' }),
  );

  const renderEntry = ({ name, label, number }) => (
    <Tile
      icon="person"
      label={name}
      detail={label ? `${number} (${label})` : number}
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
    <ListScreen title="Address book" items={entries} renderItem={renderEntry}>
      <TextField
        control={control}
        name="searchText"
        label="Search"
        inputMode="search"
        autoCorrect={false}
      />
      {hasFailed && (
        <Warning text="We could not read your address book. Go back and type the number." />
      )}
      {!entries && !hasFailed && <Spinner />}
      {entries?.length === 0 && (
        <AppText color="secondaryText">
          Nobody found. You can go back and type the number.
        </AppText>
      )}
    </ListScreen>
  );
};

export default AddressBookScreen;
