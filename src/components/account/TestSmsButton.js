import { defineMessages } from '@formatjs/intl';
import { useState } from 'react';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useDeliveryQuery } from '../../hooks/useDelivery.js';
import { formatSmsStatus } from '../../i18n/messages/statuses.js';
import SmsStatusRow from '../cycle/SmsStatusRow.js';
import ActionButton from '../forms/ActionButton.js';
import AppText from '../ui/AppText.js';

const MESSAGES = defineMessages({
  send: { id: 'testSms.send', defaultMessage: 'Send test SMS to myself' },
  status: { id: 'testSms.status', defaultMessage: 'Your test text: {status}.' },
});

const TestSmsStatus = ({ delivery }) => {
  const { status } = useDeliveryQuery(delivery.id).currentData ?? delivery;
  const formatter = useFormatter();
  const text = formatter.formatMessage(MESSAGES.status, {
    status: formatSmsStatus(status, formatter),
  });
  useAnnouncement(text);
  return (
    <SmsStatusRow status={status}>
      <AppText role="status">{text}</AppText>
    </SmsStatusRow>
  );
};

/** Sends the test SMS and shows its status. */
const TestSmsButton = () => {
  const { formatMessage } = useFormatter();
  const { sendTestSms } = useCommands();
  const [delivery, setDelivery] = useState(null);
  return (
    <>
      <ActionButton
        variant="outline"
        label={formatMessage(MESSAGES.send)}
        action={() => sendTestSms().then(setDelivery)}
      />
      {delivery && <TestSmsStatus delivery={delivery} />}
    </>
  );
};

export default TestSmsButton;
