import { defineMessages } from '@formatjs/intl';
import Megaphone from 'lucide-react-native/icons/megaphone';

import QueryStatus from '../../components/feedback/QueryStatus.js';
import Warning from '../../components/feedback/Warning.js';
import Screen from '../../components/layout/Screen.js';
import Tile from '../../components/ui/Tile.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useContactsQuery } from '../../hooks/useContacts.js';
import { TITLE_MESSAGES } from '../../i18n/messages/titles.js';
import AddContactButton from './AddContactButton.js';
import ContactCard from './ContactCard.js';

const MESSAGES = defineMessages({
  introduction: {
    id: 'contacts.introduction',
    defaultMessage: 'We will text these people if you miss a check-in.',
  },
  empty: {
    id: 'contacts.empty',
    defaultMessage: 'Add at least one contact to stay protected',
  },
  tellDetail: {
    id: 'contacts.tellDetail',
    defaultMessage: 'So they know an alert is not spam.',
  },
});

const ContactsScreen = ({ navigation }) => {
  const { formatMessage } = useFormatter();
  const query = useContactsQuery();
  const contacts = query.data ?? [];
  const hasContacts = contacts.length > 0;
  return (
    <Screen
      title={formatMessage(TITLE_MESSAGES.contacts)}
      introduction={hasContacts && formatMessage(MESSAGES.introduction)}
      footer={
        <AddContactButton
          contactCount={contacts.length}
          onPress={() => navigation.navigate('ContactForm')}
        />
      }
    >
      <QueryStatus query={query} />
      {query.data?.length === 0 && (
        <Warning text={formatMessage(MESSAGES.empty)} />
      )}
      {contacts.map(contact => (
        <ContactCard
          key={contact.id}
          contact={contact}
          isLastContact={contacts.length === 1}
        />
      ))}
      {hasContacts && (
        <Tile
          icon={Megaphone}
          label={formatMessage(TITLE_MESSAGES.tellContacts)}
          detail={formatMessage(MESSAGES.tellDetail)}
          onPress={() => navigation.navigate('TellContacts')}
        />
      )}
    </Screen>
  );
};

export default ContactsScreen;
