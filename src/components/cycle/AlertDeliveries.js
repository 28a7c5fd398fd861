import { defineMessages } from '@formatjs/intl';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { formatSmsStatus } from '../../i18n/messages/statuses.js';
import AppText from '../ui/AppText.js';
import ContactRow from './ContactRow.js';
import SmsStatusRow from './SmsStatusRow.js';

const MESSAGES = defineMessages({
  alert: {
    id: 'delivery.alert',
    defaultMessage: 'Alert: {status}',
  },
  alertRetryPending: {
    id: 'delivery.alertRetryPending',
    defaultMessage: 'Alert: has not got through yet. We will keep trying.',
  },
  recovery: {
    id: 'delivery.recovery',
    defaultMessage: '“All is well”: {status}',
  },
  recoveryRetryPending: {
    id: 'delivery.recoveryRetryPending',
    defaultMessage:
      '“All is well”: has not got through yet. We will keep trying.',
  },
});

const CONTACT_CHANGE_MESSAGES = defineMessages({
  deleted: {
    id: 'delivery.contactDeleted',
    defaultMessage: 'This person is no longer your contact.',
  },
  numberChanged: {
    id: 'delivery.numberChanged',
    defaultMessage: 'This was for their old number.',
    description: "Under a contact's name and the status of their alert.",
  },
});

const SmsStatus = ({ message, status }) => {
  const formatter = useFormatter();
  return (
    <SmsStatusRow status={status}>
      <AppText color={status === 'failed' ? 'error' : 'secondaryText'}>
        {formatter.formatMessage(message, {
          status: formatSmsStatus(status, formatter),
        })}
      </AppText>
    </SmsStatusRow>
  );
};

const Delivery = ({ delivery, contact }) => {
  const { formatMessage } = useFormatter();
  const { contactName, contactChange, status, recoveryStatus } = delivery;
  const alertMessage = delivery.retryPending
    ? MESSAGES.alertRetryPending
    : MESSAGES.alert;
  const recoveryMessage = delivery.recoveryRetryPending
    ? MESSAGES.recoveryRetryPending
    : MESSAGES.recovery;
  const changeMessage = CONTACT_CHANGE_MESSAGES[contactChange];
  return (
    <ContactRow name={contactName} phoneE164={contact?.phoneE164}>
      <SmsStatus message={alertMessage} status={status} />
      {recoveryStatus && (
        <SmsStatus message={recoveryMessage} status={recoveryStatus} />
      )}
      {changeMessage && (
        <AppText variant="caption" color="secondaryText">
          {formatMessage(changeMessage)}
        </AppText>
      )}
    </ContactRow>
  );
};

/**
 * Renders the alert and recovery SMS status of each of `deliveries`. The
 * `contactId` of a delivery with a `contactChange` is null, so it has no Call button.
 */
const AlertDeliveries = ({ deliveries, dialableContacts = [] }) =>
  deliveries.map(delivery => (
    <Delivery
      key={delivery.id}
      delivery={delivery}
      contact={dialableContacts.find(({ id }) => id === delivery.contactId)}
    />
  ));

export default AlertDeliveries;
