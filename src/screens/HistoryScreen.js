import { defineMessages } from '@formatjs/intl';

import AlertDeliveries from '../components/cycle/AlertDeliveries.js';
import QueryStatus from '../components/feedback/QueryStatus.js';
import ListScreen from '../components/layout/ListScreen.js';
import AppText from '../components/ui/AppText.js';
import Card from '../components/ui/Card.js';
import IconRow from '../components/ui/IconRow.js';
import { useFormatter } from '../hooks/ui/useFormatter.js';
import { useHistory } from '../hooks/useHistory.js';
import { useNow } from '../hooks/useNow.js';

const MESSAGES = defineMessages({
  title: {
    id: 'history.title',
    defaultMessage: 'History',
  },
  empty: {
    id: 'history.empty',
    defaultMessage: 'No check-ins yet.',
  },
  unsent: {
    id: 'history.unsent',
    defaultMessage: 'Not sent yet',
  },
});

const EVENT_MESSAGES = defineMessages({
  checkIn: {
    id: 'history.event.checkIn',
    defaultMessage:
      '{source, select, widget {Checked in from the widget} other {Checked in}}',
  },
  snooze: {
    id: 'history.event.snooze',
    defaultMessage: 'Snoozed for 1 hour',
  },
  alert: {
    id: 'history.event.alert',
    defaultMessage: 'Alert for a missed check-in',
  },
  pause: {
    id: 'history.event.pause',
    defaultMessage: 'Monitoring paused',
  },
  resume: {
    id: 'history.event.resume',
    defaultMessage:
      '{source, select, widget {Monitoring resumed from the widget} other {Monitoring resumed}}',
  },
});

const EVENT_ICONS = {
  checkIn: { icon: 'check', color: 'success' },
  snooze: { icon: 'clock', color: 'warning' },
  alert: { icon: 'warning', color: 'error' },
  pause: { icon: 'pause', color: 'link' },
  resume: { icon: 'rings', color: 'link' },
};
const UNSENT_ICON = { icon: 'clock', color: 'warning' };

const EventCard = ({ event, now }) => {
  const { formatMessage, formatClockTime } = useFormatter();
  const { type, source, at, deliveries, isUnsent } = event;
  return (
    <Card tone={type === 'alert' ? 'danger' : 'neutral'}>
      <IconRow {...(isUnsent ? UNSENT_ICON : EVENT_ICONS[type])}>
        <AppText variant="label">
          {formatMessage(EVENT_MESSAGES[type], { source })}
        </AppText>
        <AppText color="secondaryText">{formatClockTime(at, now)}</AppText>
        {isUnsent && (
          <AppText color="warning">{formatMessage(MESSAGES.unsent)}</AppText>
        )}
      </IconRow>
      <AlertDeliveries deliveries={deliveries} />
    </Card>
  );
};

const HistoryScreen = () => {
  const { formatMessage } = useFormatter();
  const { query, entries } = useHistory();
  const now = useNow();
  // A newer server can send event types that this release does not know.
  const events = entries.filter(({ type }) => type in EVENT_MESSAGES);
  return (
    <ListScreen
      title={formatMessage(MESSAGES.title)}
      items={events}
      renderItem={event => <EventCard event={event} now={now} />}
    >
      <QueryStatus query={query} />
      {query.data && events.length === 0 && (
        <AppText color="secondaryText">{formatMessage(MESSAGES.empty)}</AppText>
      )}
    </ListScreen>
  );
};

export default HistoryScreen;
