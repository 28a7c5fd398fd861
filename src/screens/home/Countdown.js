import { defineMessages } from '@formatjs/intl';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@stillwell/domain';
import Pause from 'lucide-react-native/icons/pause';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText.js';
import RingedIcon from '../../components/ui/RingedIcon.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useNow } from '../../hooks/useNow.js';
import { formatPauseHeadline } from '../../i18n/messages/pause.js';
import { formatCountdown } from '../../i18n/messages/times.js';
import { spacing } from '../../theme.js';
import { useHomeMetrics } from './useHomeMetrics.js';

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
  spokenLabel: {
    id: 'countdown.spokenLabel',
    defaultMessage: '{duration} {caption}',
    description:
      'For a screen reader: "5 hours" and "until we text your contacts", in the order of a sentence.',
  },
  alertedHeadline: {
    id: 'countdown.alertedHeadline',
    defaultMessage: 'Are you OK?',
    description: 'A large headline. Up to 14 characters.',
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
};

const getTickMs = remainingMs =>
  remainingMs > HOUR_MS ? MINUTE_MS : SECOND_MS;

const roundUpToTick = remainingMs =>
  Math.ceil(remainingMs / getTickMs(remainingMs)) * getTickMs(remainingMs);

// The height is the same in every state, so that the button below does not move.
const Headline = ({ text, caption, ...accessibilityProps }) => {
  const { headlineHeight, displayTextProps } = useHomeMetrics();
  return (
    <View
      accessible
      style={[styles.headline, { minHeight: headlineHeight }]}
      {...accessibilityProps}
    >
      <AppText {...displayTextProps}>{text}</AppText>
      {caption && (
        <AppText color="secondaryText" isCentered>
          {caption}
        </AppText>
      )}
    </View>
  );
};

// The only component that renders on each tick.
const TimeLeft = ({ targetAt, caption }) => {
  const formatter = useFormatter();
  const now = useNow(
    time =>
      targetAt - roundUpToTick(targetAt - time) + getTickMs(targetAt - time),
  );
  const remainingMs = Math.max(roundUpToTick(targetAt - now), 0);
  const { text, spokenText } = formatCountdown(remainingMs, formatter);
  return (
    <Headline
      role="timer"
      aria-label={formatter.formatMessage(MESSAGES.spokenLabel, {
        duration: spokenText,
        caption,
      })}
      text={text}
      caption={caption}
    />
  );
};

const Countdown = ({ cycle, state, now }) => {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  if (state === 'Paused') {
    return (
      <View style={styles.pause}>
        <RingedIcon state={state} icon={Pause} color="link" size={48} />
        <Headline
          text={formatPauseHeadline(cycle.pausedUntil, formatter, now)}
        />
      </View>
    );
  }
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

const styles = StyleSheet.create({
  headline: { justifyContent: 'center' },
  pause: { gap: spacing.small, paddingVertical: spacing.medium },
});

export default Countdown;
