import { defineMessages } from '@formatjs/intl';
import { useState } from 'react';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useDeliveryQuery } from '../../hooks/useDelivery.js';
import { formatSmsStatus } from '../../i18n/messages/statuses.js';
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
  return <AppText role="status">{text}</AppText>;
};

/** Sends the test SMS and shows its status. Calls `onQueued` once the server has it. */
const TestSmsButton = ({ onQueued, ...buttonProps }) => {
  const { formatMessage } = useFormatter();
  const { sendTestSms } = useCommands();
  const [delivery, setDelivery] = useState(null);
  const sendTest = async () => {
    setDelivery(await sendTestSms());
    onQueued?.();
  };
  return (
    <>
      <ActionButton
        variant="outline"
        label={formatMessage(MESSAGES.send)}
        action={sendTest}
        {...buttonProps}
      />
      {delivery && <TestSmsStatus delivery={delivery} />}
    </>
  );
};

export default TestSmsButton;
