import AlertDeliveries from '../components/cycle/AlertDeliveries.js';
import ListScreen from '../components/layout/ListScreen.js';
import AppText from '../components/ui/AppText.js';
import Card from '../components/ui/Card.js';
import IconRow from '../components/ui/IconRow.js';
import QueryStatus from '../components/feedback/QueryStatus.js';
import { useNow } from '../hooks/useNow.js';
import { useEventsQuery } from '../hooks/useResource.js';
import { formatTime } from '../i18n/messages/times.js';

const EVENT_APPEARANCES = {
  checkIn: { label: 'Checked in', icon: 'check', color: 'success' },
  snooze: { label: 'Snoozed for 1 hour', icon: 'clock', color: 'warning' },
  alert: {
    label: 'Alert for a missed check-in',
    icon: 'warning',
    color: 'error',
  },
  pause: { label: 'Monitoring paused', icon: 'pause', color: 'link' },
  resume: { label: 'Monitoring resumed', icon: 'rings', color: 'link' },
};

const EventCard = ({ event, now }) => {
  const { label, icon, color } = EVENT_APPEARANCES[event.type];
  return (
    <Card tone={event.type === 'alert' ? 'danger' : 'neutral'}>
      <IconRow icon={icon} color={color}>
        <AppText variant="label">
          {event.source === 'widget' ? `${label} from the widget` : label}
        </AppText>
        <AppText color="secondaryText">
          {formatTime(Date.parse(event.at), now)}
        </AppText>
      </IconRow>
      <AlertDeliveries deliveries={event.deliveries} />
    </Card>
  );
};

const HistoryScreen = () => {
  const query = useEventsQuery();
  const now = useNow();
  return (
    <ListScreen
      title="History"
      items={query.data}
      renderItem={event => <EventCard event={event} now={now} />}
    >
      <QueryStatus query={query} />
      {query.data?.length === 0 && (
        <AppText color="secondaryText">No check-ins yet.</AppText>
      )}
    </ListScreen>
  );
};

export default HistoryScreen;
