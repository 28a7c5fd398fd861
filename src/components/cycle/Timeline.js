import { defineMessages } from '@formatjs/intl';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useFormSettings } from '../../hooks/useFormSettings.js';
import { useTimeline } from '../../hooks/useTimeline.js';
import { colors, sizes, spacing } from '../../theme.js';
import Field from '../forms/Field.js';
import AppText from '../ui/AppText.js';

const MESSAGES = defineMessages({
  title: {
    id: 'timeline.title',
    defaultMessage: 'If you check in now and then miss one',
  },
  pausedTitle: {
    id: 'timeline.pausedTitle',
    defaultMessage: 'If you miss your first check-in after the pause',
  },
  evening: {
    id: 'timeline.evening',
    defaultMessage: 'Bedtime reminder at {time}',
  },
  lead: {
    id: 'timeline.lead',
    defaultMessage: 'Reminder at {time}',
  },
  deadline: {
    id: 'timeline.deadline',
    defaultMessage: 'Check-in due at {time}',
  },
  final: {
    id: 'timeline.final',
    defaultMessage: 'Last reminder at {time}',
  },
  sms: {
    id: 'timeline.sms',
    defaultMessage: 'We will text you a reminder at {time}',
  },
  alert: {
    id: 'timeline.alert',
    defaultMessage: 'We will text your contacts at {time}',
  },
});

// By the value of selectReminderAvailability.
const HINT_MESSAGES = defineMessages({
  awaitingPermission: {
    id: 'timeline.awaitingPermission',
    defaultMessage:
      'This phone will show reminders only if you allow notifications. The texts will be sent either way.',
  },
  unavailable: {
    id: 'timeline.unavailable',
    defaultMessage: 'This phone cannot show reminders at the moment.',
  },
});

const STEP_COLORS = {
  evening: colors.link,
  lead: colors.link,
  deadline: colors.warning,
  final: colors.warning,
  sms: colors.warning,
  alert: colors.error,
};

/** Renders the steps of useTimeline for the values of the form `control`. */
const Timeline = ({ control }) => {
  const { formatMessage, formatClockTime } = useFormatter();
  const { steps, isPaused, availability, now } = useTimeline(
    useFormSettings(control),
  );
  const hintMessage = HINT_MESSAGES[availability];
  return (
    <Field
      label={formatMessage(isPaused ? MESSAGES.pausedTitle : MESSAGES.title)}
      hint={hintMessage && formatMessage(hintMessage)}
    >
      <View role="list">
        {steps.map(({ kind, at }, index) => (
          <View key={kind} role="listitem" style={styles.step}>
            <View style={styles.track}>
              <View
                style={[styles.dot, { backgroundColor: STEP_COLORS[kind] }]}
              />
              {index < steps.length - 1 && <View style={styles.line} />}
            </View>
            <AppText style={styles.text}>
              {formatMessage(MESSAGES[kind], {
                time: formatClockTime(at, now),
              })}
            </AppText>
          </View>
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.medium },
  track: { alignItems: 'center', top: 7 },
  dot: { borderRadius: sizes.pillRadius, height: 12, width: 12 },
  line: { backgroundColor: colors.controlBorder, flex: 1, width: 2 },
  text: { flex: 1, paddingBottom: spacing.medium },
});

export default Timeline;
