import { View } from 'react-native';

import { describeSmsStatus } from '../../i18n/messages/statuses.js';
import AppText from '../ui/AppText.js';

const SmsStatus = ({ label, status }) => (
  <AppText color={status === 'failed' ? 'error' : 'secondaryText'}>
    {label}: {describeSmsStatus(status)}
  </AppText>
);

/** Says who was told about one alert, and whether "all is well" followed. */
const AlertDeliveries = ({ deliveries }) =>
  deliveries.map(({ id, contactName, status, recoveryStatus }) => (
    <View key={id} accessible>
      <AppText variant="label">{contactName}</AppText>
      <SmsStatus label="Alert" status={status} />
      {recoveryStatus && (
        <SmsStatus label="“All is well”" status={recoveryStatus} />
      )}
    </View>
  ));

export default AlertDeliveries;
