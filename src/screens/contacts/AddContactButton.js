import { defineMessages } from '@formatjs/intl';
import { MAX_CONTACT_COUNT } from '@stillwell/domain';

import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { COMMON_MESSAGES } from '../../i18n/messages/common.js';

const MESSAGES = defineMessages({
  limitReached: {
    id: 'contacts.limitReached',
    defaultMessage:
      '{contactCount, plural, one {You have # contact, the most allowed.} other {You have # contacts, the most allowed.}}',
    description: 'Replaces the "Add a contact" button. Keep it short.',
  },
});

/** At MAX_CONTACT_COUNT, renders the reason instead of the button. */
const AddContactButton = ({ contactCount, ...buttonProps }) => {
  const { formatMessage } = useFormatter();
  return contactCount < MAX_CONTACT_COUNT ? (
    <Button
      label={formatMessage(COMMON_MESSAGES.addContact)}
      {...buttonProps}
    />
  ) : (
    <AppText color="secondaryText" isCentered>
      {formatMessage(MESSAGES.limitReached, { contactCount })}
    </AppText>
  );
};

export default AddContactButton;
