import { defineMessages } from '@formatjs/intl';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import {
  useConfirmedCycle,
  useIsCheckInConfirmed,
  useNextEventText,
} from '../../hooks/useCycle.js';
import { formatResumeTime } from '../../i18n/messages/pause.js';
import { spacing } from '../../theme.js';

const MESSAGES = defineMessages({
  confirmed: {
    id: 'home.checkInConfirmed',
    defaultMessage: 'You checked in at {time}',
  },
  lastCheckIn: {
    id: 'home.lastCheckIn',
    defaultMessage:
      '{relativeDay, select, today {Last check-in: {time} today} other {Last check-in: {time}}}',
  },
});

const Caption = ({ text }) =>
  text && (
    <AppText variant="caption" color="secondaryText" isCentered>
      {text}
    </AppText>
  );

/** Renders the confirmed `lastCheckInAt` and the next event. */
const CheckInSummary = () => {
  const formatter = useFormatter();
  const { cycle, state, now } = useConfirmedCycle();
  const isConfirmed = useIsCheckInConfirmed();
  const nextEventText = useNextEventText();
  const message = isConfirmed ? MESSAGES.confirmed : MESSAGES.lastCheckIn;
  return (
    <View style={styles.summary}>
      <AppText
        variant="label"
        color={isConfirmed ? 'success' : 'text'}
        isCentered
      >
        {formatter.formatMessage(message, {
          relativeDay: formatter.getRelativeDay(cycle.lastCheckInAt, now),
          time: formatter.formatClockTime(cycle.lastCheckInAt, now),
        })}
      </AppText>
      {state === 'Paused' && (
        <Caption text={formatResumeTime(cycle.pausedUntil, formatter, now)} />
      )}
      <Caption text={nextEventText} />
    </View>
  );
};

const styles = StyleSheet.create({ summary: { gap: spacing.small } });

export default CheckInSummary;
