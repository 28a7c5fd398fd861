import { defineMessages } from '@formatjs/intl';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import ButtonBadge from './ButtonBadge.js';
import { useHomeMetrics } from './useHomeMetrics.js';

const MESSAGES = defineMessages({
  text: {
    id: 'home.arrivalDeadline',
    defaultMessage:
      '{kind, select, snooze {Snooze must arrive by {time}} other {Must arrive by {time}}}',
    description:
      'On the check-in button, while a check-in or snooze has not reached us. Two lines of up to 22 characters.',
  },
});

// The largest size at which two lines fit above the button's label.
const TEXT_STYLE = { fontSize: 24, lineHeight: 30 };

/** Renders the `alertAt` by which the unsent operation of `kind` must arrive. */
const ArrivalDeadlineBadge = ({ unsentStatus: { kind, alertAt }, now }) => {
  const { formatMessage, formatClockTime } = useFormatter();
  const { lineHeight } = useHomeMetrics().displayTextProps.style;
  return (
    <ButtonBadge
      containerStyle={[styles.badge, { marginBottom: lineHeight }]}
      allowFontScaling={false}
      style={TEXT_STYLE}
    >
      {formatMessage(MESSAGES.text, {
        kind,
        time: formatClockTime(alertAt, now),
      })}
    </ButtonBadge>
  );
};

const styles = StyleSheet.create({ badge: { bottom: '50%' } });

export default ArrivalDeadlineBadge;
