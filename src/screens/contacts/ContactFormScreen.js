import { defineMessages } from '@formatjs/intl';
import { nanoid } from '@reduxjs/toolkit';
import { getPhoneNumberDetails, parseTextField } from '@stillwell/domain';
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
import { useDeviceCountry } from '../../hooks/useLocale.js';
import { useUser } from '../../hooks/useStoreState.js';

const MESSAGES = defineMessages({
  saved: {
    id: 'contactForm.saved',
    defaultMessage: 'Contact saved.',
  },
  savedAndRestarted: {
    id: 'contactForm.savedAndRestarted',
    defaultMessage: 'Contact saved. Monitoring has started again.',
  },
});

const getCountry = ({ phoneE164 }, defaultCountry) =>
  getPhoneNumberDetails(phoneE164).country ?? defaultCountry;

const getDefaultValues = (contact, userCountry) => ({
  name: contact?.name ?? '',
  country: contact ? getCountry(contact, userCountry) : userCountry,
  phoneE164: contact
    ? getPhoneNumberDetails(contact.phoneE164).formattedNumber
    : '',
});

const ContactFormScreen = ({ navigation, route }) => {
  const { contact, addressBookEntry } = route.params ?? {};
  const { addressBook } = useAdapters();
  const { addContact, showToast, updateContact } = useCommands();
  const [isAddressBookDenied, setIsAddressBookDenied] = useState(false);
  const [newContactId] = useState(nanoid);
  const userCountry = getCountry(useUser(), useDeviceCountry());
  const form = useForm({
    defaultValues: getDefaultValues(contact, userCountry),
  });
  const { control, setValue } = form;
  const restartsMonitoring = useCycle().cycle.stopReason === 'noContacts';

  useEffect(() => {
    // An address-book number without a country code is in the user's own country.
    const values = addressBookEntry
      ? { country: userCountry, ...addressBookEntry }
      : {};
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  }, [addressBookEntry, setValue, userCountry]);

  const submission = useFormSubmit(form, async values => {
    await (contact
      ? updateContact(contact.id, values)
      : addContact(newContactId, values));
    showToast(restartsMonitoring ? MESSAGES.savedAndRestarted : MESSAGES.saved);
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
