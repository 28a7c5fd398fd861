import { defineMessages } from '@formatjs/intl';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import QueryStatus from '../../components/feedback/QueryStatus.js';
import FieldError from '../../components/forms/FieldError.js';
import FocusTarget from '../../components/forms/FocusTarget.js';
import {
  AlertPreview,
  MessageBodyField,
  SenderNameField,
} from '../../components/forms/MessageFields.js';
import AppText from '../../components/ui/AppText.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { colors, spacing } from '../../theme.js';
import AddContactButton from '../contacts/AddContactButton.js';
import ContactCard from '../contacts/ContactCard.js';
import SetupStep from './SetupStep.js';

const MESSAGES = defineMessages({
  title: { id: 'setup.contactsTitle', defaultMessage: 'You and your contacts' },
  introduction: {
    id: 'setup.contactsIntroduction',
    defaultMessage: 'When you are done, tap Start to begin monitoring.',
  },
  contacts: {
    id: 'setup.contactsHeading',
    defaultMessage: 'Who should we text?',
  },
  noContacts: {
    id: 'setup.noContacts',
    defaultMessage: 'Add at least one contact',
  },
  message: {
    id: 'setup.messageHeading',
    defaultMessage: 'What should we tell them?',
  },
});

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <AppText variant="heading">{title}</AppText>
    {children}
  </View>
);

const ContactsStep = ({
  form,
  contactsQuery,
  addContactRef,
  hasNoContactsError,
}) => {
  const { formatMessage } = useFormatter();
  const navigation = useNavigation();
  const { saveSettings } = useCommands();
  const contacts = contactsQuery.data ?? [];
  // The notice names the sender, so senderName is saved before the contact.
  const addContactSubmission = useFormSubmit(form, async values => {
    await saveSettings(values);
    navigation.navigate('ContactForm');
  });
  return (
    <SetupStep
      title={formatMessage(MESSAGES.title)}
      introduction={formatMessage(MESSAGES.introduction)}
    >
      <SenderNameField control={form.control} />
      <Section title={formatMessage(MESSAGES.contacts)}>
        <QueryStatus query={contactsQuery} />
        {contacts.map(contact => (
          <ContactCard key={contact.id} contact={contact} />
        ))}
        <FocusTarget ref={addContactRef}>
          <FieldError
            message={hasNoContactsError && formatMessage(MESSAGES.noContacts)}
          />
          <AddContactButton
            contactCount={contacts.length}
            variant="outline"
            onPress={addContactSubmission.run}
            isBusy={addContactSubmission.isRunning}
          />
        </FocusTarget>
      </Section>
      <Section title={formatMessage(MESSAGES.message)}>
        <MessageBodyField control={form.control} />
        <AlertPreview control={form.control} />
      </Section>
    </SetupStep>
  );
};

const styles = StyleSheet.create({
  section: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    gap: spacing.large,
    marginTop: spacing.small,
    paddingTop: spacing.huge,
  },
});

export default ContactsStep;
