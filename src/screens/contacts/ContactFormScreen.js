import { describePhoneNumber, parseTextField } from '@stillwell/domain';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import Warning from '../../components/feedback/Warning.js';
import ActionButton from '../../components/forms/ActionButton.js';
import PhoneField from '../../components/forms/PhoneField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import TextField from '../../components/forms/TextField.js';
import UnsavedChangesGuard from '../../components/forms/UnsavedChangesGuard.js';
import Screen from '../../components/layout/Screen.js';
import AppText from '../../components/ui/AppText.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { useUser } from '../../hooks/useStoreState.js';
import { getDeviceCountry } from '../../i18n/deviceLocale.js';

const getCountry = ({ phoneE164 }) =>
  describePhoneNumber(phoneE164).country ?? getDeviceCountry();

const getDefaultValues = (contact, user) => ({
  name: contact?.name ?? '',
  country: getCountry(contact ?? user),
  phoneE164: contact
    ? describePhoneNumber(contact.phoneE164).formattedNumber
    : '',
});

const ContactFormScreen = ({ navigation, route }) => {
  const { contact, addressBookEntry } = route.params ?? {};
  const { addressBook } = useAdapters();
  const { saveContact, setToast } = useCommands();
  const [isAddressBookDenied, setIsAddressBookDenied] = useState(false);
  const user = useUser();
  const form = useForm({ defaultValues: getDefaultValues(contact, user) });
  const { control, setValue } = form;
  const restartsMonitoring = useCycle().cycle.stopReason === 'noContacts';

  useEffect(() => {
    // An address-book number without a country code is in the user's own country.
    const values = addressBookEntry
      ? { country: getCountry(user), ...addressBookEntry }
      : {};
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }, [addressBookEntry, setValue, user]);

  const submission = useFormSubmit(form, async values => {
    await saveContact({ id: contact?.id, ...values });
    setToast({
      message: restartsMonitoring
        ? 'Contact saved. Monitoring has started again.'
        : 'Contact saved.',
    });
  });
  const openAddressBook = async () => {
    const isGranted = await addressBook.requestPermission();
    setIsAddressBookDenied(!isGranted);
    if (isGranted) {
      navigation.navigate('AddressBook');
    }
  };
  return (
    <Screen
      title={contact ? 'Edit contact' : 'New contact'}
      footer={<SubmitButton label="Save" submission={submission} />}
    >
      <ActionButton
        variant="outline"
        label="Choose from address book"
        action={openAddressBook}
      />
      {isAddressBookDenied && (
        <Warning text="Stillwell is not allowed to open your address book. Type the name and number below." />
      )}
      <TextField
        control={control}
        name="name"
        parse={text => parseTextField('name', text)}
        label="Name"
        autoCapitalize="words"
      />
      <PhoneField
        control={control}
        label="Mobile number"
        onSubmitEditing={submission.run}
      />
      <AppText variant="caption" color="secondaryText">
        A new number gets one text to say that you added it.
        {restartsMonitoring &&
          ' Saving also checks you in and starts monitoring again, even if it was paused.'}
      </AppText>
      <UnsavedChangesGuard control={control} closesOnSave />
    </Screen>
  );
};

export default ContactFormScreen;
