import { useState } from 'react';

import ActionButton from '../../components/forms/ActionButton.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useDeliveryQuery } from '../../hooks/useResource.js';
import { describeSmsStatus } from '../../i18n/messages/statuses.js';

const TestStatus = ({ delivery }) => {
  const { status } = useDeliveryQuery(delivery.id).currentData ?? delivery;
  const text = `Your test text: ${describeSmsStatus(status)}.`;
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
