import { defineMessages } from '@formatjs/intl';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import AlertDeliveries from '../components/cycle/AlertDeliveries.js';
import QueryStatus from '../components/feedback/QueryStatus.js';
import ListScreen from '../components/layout/ListScreen.js';
import AppText from '../components/ui/AppText.js';
import Card from '../components/ui/Card.js';
import IconRow from '../components/ui/IconRow.js';
import { useFormatter } from '../hooks/ui/useFormatter.js';
import { useHistory } from '../hooks/useHistory.js';
import { UNSENT_MESSAGES } from '../i18n/messages/operations.js';
import { TITLE_MESSAGES } from '../i18n/messages/titles.js';
import { spacing } from '../theme.js';

const MESSAGES = defineMessages({
  empty: {
    id: 'history.empty',
    defaultMessage: 'No check-ins yet.',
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
  checkIn: { icon: CircleCheck, color: 'success' },
  snooze: { icon: AlarmClock, color: 'warning' },
  alert: { icon: TriangleAlert, color: 'error' },
  pause: { icon: CirclePause, color: 'link' },
  resume: { icon: CirclePlay, color: 'link' },
};
const UNSENT_ICON = { icon: Clock, color: 'warning' };

const EntryCard = ({ entry: { type, source, at, deliveries, isUnsent } }) => {
  const { formatMessage, formatTimeOfDay } = useFormatter();
  const isAlert = type === 'alert';
  return (
    <Card tone={isAlert ? 'danger' : 'neutral'}>
      <IconRow {...(isUnsent ? UNSENT_ICON : EVENT_ICONS[type])}>
        <View accessible style={styles.summary}>
          <AppText variant={isAlert ? 'label' : 'body'}>
            {formatMessage(EVENT_MESSAGES[type], { source })}
          </AppText>
          <AppText color="secondaryText">{formatTimeOfDay(at)}</AppText>
        </View>
        {isUnsent && (
          <AppText color="warning">
            {formatMessage(UNSENT_MESSAGES.label)}
          </AppText>
        )}
      </IconRow>
      <AlertDeliveries deliveries={deliveries} />
    </Card>
  );
};

const HistoryScreen = () => {
  const { formatMessage, formatDay } = useFormatter();
  const { query, entries, now } = useHistory();
  const renderEntry = entry => (
    <>
      {entry.startsDayGroup && (
        <AppText
          variant="heading"
          color="secondaryText"
          style={[
            styles.dayHeading,
            entry !== entries[0] && styles.laterDayHeading,
          ]}
        >
          {formatDay(entry.at, now)}
        </AppText>
      )}
      <EntryCard entry={entry} />
    </>
  );
  return (
    <ListScreen
      title={formatMessage(TITLE_MESSAGES.history)}
      items={entries}
      renderItem={renderEntry}
    >
      <QueryStatus query={query} />
      {query.data && entries.length === 0 && (
        <AppText color="secondaryText">{formatMessage(MESSAGES.empty)}</AppText>
      )}
    </ListScreen>
  );
};

const styles = StyleSheet.create({
  dayHeading: { paddingBottom: spacing.small },
  laterDayHeading: { paddingTop: spacing.large },
  summary: {
    alignItems: 'baseline',
    columnGap: spacing.medium,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});

export default HistoryScreen;
