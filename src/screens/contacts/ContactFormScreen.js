import { defineMessages } from '@formatjs/intl';
import { nanoid } from '@reduxjs/toolkit';
import {
  getPhoneNumberDetails,
  parsePhoneInput,
  parseTextField,
} from '@stillwell/domain';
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
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { useUserCountry } from '../../hooks/useLocale.js';
import { usePhoneNumberFormatter } from '../../hooks/usePhoneNumberFormatter.js';
import { useUser } from '../../hooks/useStoreState.js';
import { FORM_MESSAGES } from '../../i18n/messages/forms.js';
import DoubtfulNumberDialog from './DoubtfulNumberDialog.js';
import { useNumberConfirmation } from './useNumberConfirmation.js';

const MESSAGES = defineMessages({
  newTitle: { id: 'contactForm.newTitle', defaultMessage: 'New contact' },
  editTitle: { id: 'contactForm.editTitle', defaultMessage: 'Edit contact' },
  addressBook: {
    id: 'contactForm.addressBook',
    defaultMessage: 'Choose from address book',
  },
  addressBookDenied: {
    id: 'contactForm.addressBookDenied',
    defaultMessage:
      'Stillwell is not allowed to open your address book. Type the name and number below.',
  },
  name: { id: 'contactForm.name', defaultMessage: 'Name' },
  number: { id: 'contactForm.number', defaultMessage: 'Mobile number' },
  notice: {
    id: 'contactForm.notice',
    defaultMessage:
      'A new number gets one text to say that you added it. That text includes your name and your number, {phoneNumber}.',
  },
  restartsMonitoring: {
    id: 'contactForm.restartsMonitoring',
    defaultMessage:
      'Saving also checks you in and starts monitoring again, even if it was paused.',
  },
  saved: {
    id: 'contactForm.saved',
    defaultMessage: 'Contact saved.',
  },
  savedAndRestarted: {
    id: 'contactForm.savedAndRestarted',
    defaultMessage: 'Contact saved. Monitoring has started again.',
  },
});

const getDefaultValues = (contact, userCountry) => {
  const details = contact && getPhoneNumberDetails(contact.phoneE164);
  return {
    name: contact?.name ?? '',
    country: details?.country ?? userCountry,
    phoneE164: details?.formattedNumber ?? '',
  };
};

const ContactFormScreen = ({ navigation, route }) => {
  const { contact, addressBookEntry } = route.params ?? {};
  const { formatMessage } = useFormatter();
  const formatPhoneNumber = usePhoneNumberFormatter();
  const { addressBook } = useAdapters();
  const { addContact, showToast, updateContact } = useCommands();
  const [isAddressBookDenied, setIsAddressBookDenied] = useState(false);
  const [newContactId] = useState(nanoid);
  const { confirmNumber, dialogProps } = useNumberConfirmation(contact);
  const user = useUser();
  const userCountry = useUserCountry();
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
    const phoneE164 = parsePhoneInput(values.phoneE164, values.country);
    const numberConfirmed = await confirmNumber(phoneE164);
    const fields = { name: values.name, phoneE164, numberConfirmed };
    await (contact
      ? updateContact(contact.id, fields)
      : addContact(newContactId, fields));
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
      title={formatMessage(contact ? MESSAGES.editTitle : MESSAGES.newTitle)}
      footer={
        <SubmitButton
          label={formatMessage(FORM_MESSAGES.save)}
          submission={submission}
        />
      }
    >
      <ActionButton
        variant="outline"
        label={formatMessage(MESSAGES.addressBook)}
        action={openAddressBook}
      />
      {isAddressBookDenied && (
        <Warning text={formatMessage(MESSAGES.addressBookDenied)} />
      )}
      <TextField
        control={control}
        name="name"
        parse={text => parseTextField('name', text)}
        label={formatMessage(MESSAGES.name)}
        autoCapitalize="words"
      />
      <PhoneField
        control={control}
        label={formatMessage(MESSAGES.number)}
        onSubmitEditing={submission.run}
      />
      <Card>
        <AppText variant="caption">
          {formatMessage(MESSAGES.notice, {
            phoneNumber: formatPhoneNumber(user.phoneE164),
          })}
        </AppText>
        {restartsMonitoring && (
          <AppText variant="caption">
            {formatMessage(MESSAGES.restartsMonitoring)}
          </AppText>
        )}
      </Card>
      {dialogProps && <DoubtfulNumberDialog {...dialogProps} />}
      <UnsavedChangesGuard control={control} closesOnSave />
    </Screen>
  );
};

export default ContactFormScreen;
