import { defineMessages } from '@formatjs/intl';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { formatSmsStatus } from '../../i18n/messages/statuses.js';
import AppText from '../ui/AppText.js';

const MESSAGES = defineMessages({
  alert: {
    id: 'delivery.alert',
    defaultMessage: 'Alert: {status}',
  },
  recovery: {
    id: 'delivery.recovery',
    defaultMessage: '“All is well”: {status}',
  },
  retryPending: {
    id: 'delivery.retryPending',
    defaultMessage: 'We will keep trying.',
  },
  contactChange: {
    id: 'delivery.contactChange',
    defaultMessage:
      '{contactChange, select, deleted {This person is no longer your contact.} other {This was for their old number.}}',
    description: "Under a contact's name and the status of their alert.",
  },
});

const SmsStatus = ({ message, status }) => {
  const formatter = useFormatter();
  return (
    <AppText color={status === 'failed' ? 'error' : 'secondaryText'}>
      {formatter.formatMessage(message, {
        status: formatSmsStatus(status, formatter),
      })}
    </AppText>
  );
};

const Delivery = ({ delivery }) => {
  const { formatMessage } = useFormatter();
  const { contactName, contactChange, status, recoveryStatus, retryPending } =
    delivery;
  const note = contactChange
    ? MESSAGES.contactChange
    : retryPending && MESSAGES.retryPending;
  return (
    <View accessible>
      <AppText variant="label">{contactName}</AppText>
      <SmsStatus message={MESSAGES.alert} status={status} />
      {recoveryStatus && (
        <SmsStatus message={MESSAGES.recovery} status={recoveryStatus} />
      )}
      {note && (
        <AppText variant="caption" color="secondaryText">
          {formatMessage(note, { contactChange })}
        </AppText>
      )}
    </View>
  );
};

/** Says who was told about one alert, and whether "all is well" followed. */
const AlertDeliveries = ({ deliveries }) =>
  deliveries.map(delivery => (
    <Delivery key={delivery.id} delivery={delivery} />
  ));

export default AlertDeliveries;
