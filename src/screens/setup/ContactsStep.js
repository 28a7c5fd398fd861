import { useNavigation } from '@react-navigation/native';
import { MAX_CONTACT_COUNT } from '@stillwell/domain';

import QueryStatus from '../../components/feedback/QueryStatus.js';
import Field from '../../components/forms/Field.js';
import MessageFields from '../../components/forms/MessageFields.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import Page from '../../components/ui/Page.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import ContactCard from '../contacts/ContactCard.js';

const ContactsStep = ({ form, contactsQuery }) => {
  const navigation = useNavigation();
  const { saveSettings } = useCommands();
  const contacts = contactsQuery.data ?? [];
  // The text that a new contact gets names the sender, so the name is saved first.
  const addContactSubmission = useFormSubmit(form, async values => {
    await saveSettings(values);
    navigation.navigate('ContactForm');
  });
  return (
    <Page title="Who should we text?">
      <MessageFields control={form.control}>
        <Field label="Your contacts">
          <QueryStatus query={contactsQuery} />
          {contacts.map(contact => (
            <ContactCard key={contact.id} contact={contact} />
          ))}
          {contacts.length < MAX_CONTACT_COUNT && (
            <SubmitButton
              variant="outline"
              label="Add a contact"
              submission={addContactSubmission}
            />
          )}
        </Field>
      </MessageFields>
    </Page>
  );
};

export default ContactsStep;
