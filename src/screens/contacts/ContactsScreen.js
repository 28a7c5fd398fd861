import { MAX_CONTACT_COUNT } from '@stillwell/domain';

import QueryStatus from '../../components/feedback/QueryStatus.js';
import Warning from '../../components/feedback/Warning.js';
import Screen from '../../components/layout/Screen.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Tile from '../../components/ui/Tile.js';
import { useContactsQuery } from '../../hooks/useContacts.js';
import ContactCard from './ContactCard.js';

const ContactsScreen = ({ navigation }) => {
  const query = useContactsQuery();
  const contacts = query.data ?? [];
  const isFull = contacts.length >= MAX_CONTACT_COUNT;
  return (
    <Screen
      title="Contacts"
      introduction="We text these people if you miss a check-in."
      footer={
        !isFull && (
          <Button
            label="Add a contact"
            onPress={() => navigation.navigate('ContactForm')}
          />
        )
      }
    >
      <QueryStatus query={query} />
      {query.data?.length === 0 && (
        <Warning text="Add at least one contact to stay protected" />
      )}
      {contacts.map(contact => (
        <ContactCard
          key={contact.id}
          contact={contact}
          isLastContact={contacts.length === 1}
        />
      ))}
      {isFull && (
        <AppText color="secondaryText">
          You have {MAX_CONTACT_COUNT} contacts, which is the most allowed.
        </AppText>
      )}
      {contacts.length > 0 && (
        <Tile
          icon="message"
          label="Tell my contacts"
          detail="So they know an alert is not spam."
          onPress={() => navigation.navigate('TellContacts')}
        />
      )}
    </Screen>
  );
};

export default ContactsScreen;
