import { defineMessages } from '@formatjs/intl';
import { useState } from 'react';

import ActionButton from '../../components/forms/ActionButton.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useDeliveryQuery } from '../../hooks/useDelivery.js';
import { formatSmsStatus } from '../../i18n/messages/statuses.js';

const MESSAGES = defineMessages({
  status: {
    id: 'testSms.status',
    defaultMessage: 'Your test text: {status}.',
  },
});

const TestStatus = ({ delivery }) => {
  const { status } = useDeliveryQuery(delivery.id).currentData ?? delivery;
  const formatter = useFormatter();
  const text = formatter.formatMessage(MESSAGES.status, {
    status: formatSmsStatus(status, formatter),
  });
  useAnnouncement(text);
  return <AppText role="status">{text}</AppText>;
};

const TestSmsCard = () => {
  const { sendTestSms } = useCommands();
  const [delivery, setDelivery] = useState(null);
  return (
    <Card title="Try it out">
      <AppText color="secondaryText">
        See the alert on your own phone. Your contacts get nothing.
      </AppText>
      <ActionButton
        variant="outline"
        label="Send test SMS to myself"
        action={() => sendTestSms().then(setDelivery)}
      />
      {delivery && <TestStatus delivery={delivery} />}
    </Card>
  );
};

export default TestSmsCard;
