import { defineMessages } from '@formatjs/intl';
import { useNavigation } from '@react-navigation/native';
import { getContactFailure, getPhoneNumberDetails } from '@stillwell/domain';
import { useState } from 'react';
import { View } from 'react-native';

import AlertedWarning from '../../components/cycle/AlertedWarning.js';
import Dialog from '../../components/feedback/Dialog.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import ButtonPair from '../../components/ui/ButtonPair.js';
import Card from '../../components/ui/Card.js';
import SwipeToDelete from '../../components/ui/SwipeToDelete.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import ContactStatus from './ContactStatus.js';

const MESSAGES = defineMessages({
  edit: { id: 'contact.edit', defaultMessage: 'Edit' },
  editName: { id: 'contact.editName', defaultMessage: 'Edit {name}' },
  delete: { id: 'contact.delete', defaultMessage: 'Delete' },
  deleteName: { id: 'contact.deleteName', defaultMessage: 'Delete {name}' },
  deleteTitle: { id: 'contact.deleteTitle', defaultMessage: 'Delete {name}?' },
  deleteText: {
    id: 'contact.deleteText',
    defaultMessage: 'They will no longer be texted if you miss a check-in.',
  },
  deleteLastText: {
    id: 'contact.deleteLastText',
    defaultMessage:
      'This is your last contact. Monitoring stops until you add another, and nobody will be texted.',
  },
  deleteConfirm: {
    id: 'contact.deleteConfirm',
    defaultMessage: 'Delete contact',
  },
});

const ContactCard = ({ contact, isLastContact = false }) => {
  const { formatMessage } = useFormatter();
  const navigation = useNavigation();
  const { deleteContact } = useCommands();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { id, name, phoneE164 } = contact;
  return (
    <>
      <SwipeToDelete onSwipe={() => setIsDialogOpen(true)}>
        <Card tone={getContactFailure(contact) ? 'warning' : 'neutral'}>
          <View>
            <AppText variant="heading">{name}</AppText>
            <AppText>{getPhoneNumberDetails(phoneE164).maskedNumber}</AppText>
          </View>
          <ContactStatus contact={contact} />
          <ButtonPair>
            <Button
              variant="outline"
              label={formatMessage(MESSAGES.edit)}
              aria-label={formatMessage(MESSAGES.editName, { name })}
              onPress={() => navigation.navigate('ContactForm', { contact })}
            />
            <Button
              variant="dangerOutline"
              label={formatMessage(MESSAGES.delete)}
              aria-label={formatMessage(MESSAGES.deleteName, { name })}
              onPress={() => setIsDialogOpen(true)}
            />
          </ButtonPair>
        </Card>
      </SwipeToDelete>
      {isDialogOpen && (
        <Dialog
          title={formatMessage(MESSAGES.deleteTitle, { name })}
          text={formatMessage(
            isLastContact ? MESSAGES.deleteLastText : MESSAGES.deleteText,
          )}
          confirmLabel={formatMessage(MESSAGES.deleteConfirm)}
          onConfirm={() => deleteContact(id)}
          onClose={() => setIsDialogOpen(false)}
        >
          <AlertedWarning />
        </Dialog>
      )}
    </>
  );
};

export default ContactCard;
