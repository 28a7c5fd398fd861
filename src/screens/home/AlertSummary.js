import { defineMessages } from '@formatjs/intl';
import { findRecentAlert } from '@stillwell/domain';

import AlertDeliveries from '../../components/cycle/AlertDeliveries.js';
import ContactRow from '../../components/cycle/ContactRow.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useContactsQuery } from '../../hooks/useContacts.js';
import { useConfirmedCycle } from '../../hooks/useCycle.js';
import { useAlertEvent } from '../../hooks/useHistory.js';

const MESSAGES = defineMessages({
  title: {
    id: 'alertSummary.title',
    defaultMessage: 'Who was told',
  },
  started: {
    id: 'alertSummary.started',
    defaultMessage: 'We began texting your contacts at {time}.',
  },
  noDetails: {
    id: 'alertSummary.noDetails',
    defaultMessage:
      'Your contacts were due to be texted at {time}. We have no details yet.',
  },
});

const AlertCard = ({ dueAt, isOngoing, now }) => {
  const { formatMessage, formatClockTime } = useFormatter();
  const alert = useAlertEvent(dueAt);
  const contacts = useContactsQuery().data ?? [];
  return (
    <Card
      title={formatMessage(MESSAGES.title)}
      tone={isOngoing ? 'danger' : 'neutral'}
    >
      <AppText color="secondaryText">
        {formatMessage(alert ? MESSAGES.started : MESSAGES.noDetails, {
          time: formatClockTime(alert ? Date.parse(alert.at) : dueAt, now),
        })}
      </AppText>
      {alert ? (
        <AlertDeliveries
          deliveries={alert.deliveries}
          dialableContacts={contacts}
        />
      ) : (
        contacts.map(({ id, name, phoneE164 }) => (
          <ContactRow key={id} name={name} phoneE164={phoneE164} />
        ))
      )}
    </Card>
  );
};

/** Renders the deliveries of the alert that findRecentAlert returns, if any. */
const AlertSummary = () => {
  const { cycle, now } = useConfirmedCycle();
  const recentAlert = findRecentAlert(cycle, now);
  return recentAlert && <AlertCard {...recentAlert} now={now} />;
};

export default AlertSummary;
