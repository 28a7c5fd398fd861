import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText.js';
import { useNow } from '../../hooks/useNow.js';
import { describeCountdown } from '../../i18n/messages/times.js';
import { useHeadlineStyle } from './useHeadlineStyle.js';

const GRACE_TARGET = {
  field: 'graceEndsAt',
  caption: 'until we text your contacts',
};

const TARGETS = {
  Active: { field: 'deadlineAt', caption: 'until your next check-in is due' },
  Due: GRACE_TARGET,
  InGrace: GRACE_TARGET,
  Paused: { field: 'pausedUntil', caption: 'until monitoring starts again' },
};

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
  const now = useNow(
    time => time + describeCountdown(targetAt - time).validForMs,
  );
  return <Headline {...describeCountdown(targetAt - now)} caption={caption} />;
};

const Countdown = ({ cycle, state }) =>
  state === 'Alerted' ? (
    <Headline text="Are you OK?" caption="You missed your check-in." />
  ) : (
    <TimeLeft
      targetAt={cycle[TARGETS[state].field]}
      caption={TARGETS[state].caption}
    />
  );

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });

export default Countdown;
