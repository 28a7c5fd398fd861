import { defineMessages } from '@formatjs/intl';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@stillwell/domain';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { formatCountdown } from '../../i18n/messages/times.js';
import { useHeadlineStyle } from './useHeadlineStyle.js';

const MESSAGES = defineMessages({
  untilDeadline: {
    id: 'countdown.untilDeadline',
    defaultMessage: 'until your next check-in is due',
    description: 'Under the time left, such as "5 h 20 min".',
  },
  untilAlert: {
    id: 'countdown.untilAlert',
    defaultMessage: 'until we text your contacts',
    description: 'Under the time left.',
  },
  untilResume: {
    id: 'countdown.untilResume',
    defaultMessage: 'until monitoring starts again',
    description: 'Under the time left.',
  },
  alertedHeadline: {
    id: 'countdown.alertedHeadline',
    defaultMessage: 'Are you OK?',
  },
  alertedCaption: {
    id: 'countdown.alertedCaption',
    defaultMessage: 'You missed your check-in.',
  },
});

const GRACE_TARGET = { field: 'graceEndsAt', caption: MESSAGES.untilAlert };

const TARGETS = {
  Active: { field: 'deadlineAt', caption: MESSAGES.untilDeadline },
  Due: GRACE_TARGET,
  InGrace: GRACE_TARGET,
  Paused: { field: 'pausedUntil', caption: MESSAGES.untilResume },
};

const getTickMs = remainingMs =>
  remainingMs > HOUR_MS ? MINUTE_MS : SECOND_MS;

const roundUpToTick = remainingMs =>
  Math.ceil(remainingMs / getTickMs(remainingMs)) * getTickMs(remainingMs);

const Headline = ({ text, spokenText = text, caption }) => (
  <View accessible role="timer" aria-label={`${spokenText} ${caption}`}>
    <AppText
      variant="display"
      isCentered
      style={[styles.digits, useHeadlineStyle()]}
    >
      {text}
    </AppText>
    <AppText color="secondaryText" isCentered>
      {caption}
    </AppText>
  </View>
);

// The only component that renders on each tick.
const TimeLeft = ({ targetAt, caption }) => {
  const formatter = useFormatter();
  const now = useNow(
    time =>
      targetAt - roundUpToTick(targetAt - time) + getTickMs(targetAt - time),
  );
  const remainingMs = Math.max(roundUpToTick(targetAt - now), 0);
  return (
    <Headline {...formatCountdown(remainingMs, formatter)} caption={caption} />
  );
};

const Countdown = ({ cycle, state }) => {
  const { formatMessage } = useFormatter();
  return state === 'Alerted' ? (
    <Headline
      text={formatMessage(MESSAGES.alertedHeadline)}
      caption={formatMessage(MESSAGES.alertedCaption)}
    />
  ) : (
    <TimeLeft
      targetAt={cycle[TARGETS[state].field]}
      caption={formatMessage(TARGETS[state].caption)}
    />
  );
};

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });

export default Countdown;
