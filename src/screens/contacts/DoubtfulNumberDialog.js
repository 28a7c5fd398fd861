import { defineMessages } from '@formatjs/intl';
import { getPhoneNumberDetails } from '@stillwell/domain';

import Dialog from '../../components/feedback/Dialog.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import {
  formatCountryName,
  formatPhoneNumber,
} from '../../i18n/phoneNumbers.js';

const MESSAGES = defineMessages({
  title: {
    id: 'doubtfulNumber.title',
    defaultMessage: 'Is this the right number?',
  },
  text: {
    id: 'doubtfulNumber.text',
    defaultMessage:
      '{phoneNumber} ({country}) may not receive texts, so an alert may never arrive. It could be a landline, or the country could be wrong.',
  },
  confirm: { id: 'doubtfulNumber.confirm', defaultMessage: 'Save anyway' },
  cancel: { id: 'doubtfulNumber.cancel', defaultMessage: 'Correct it' },
});

const DoubtfulNumberDialog = ({ phoneE164, onConfirm, onClose }) => {
  const { formatMessage, language } = useFormatter();
  const { country } = getPhoneNumberDetails(phoneE164);
  return (
    <Dialog
      title={formatMessage(MESSAGES.title)}
      text={formatMessage(MESSAGES.text, {
        phoneNumber: formatPhoneNumber(phoneE164),
        country: formatCountryName(country, language),
      })}
      confirmLabel={formatMessage(MESSAGES.confirm)}
      cancelLabel={formatMessage(MESSAGES.cancel)}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
};

export default DoubtfulNumberDialog;
