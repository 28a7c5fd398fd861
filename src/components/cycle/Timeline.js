import { defineMessages } from '@formatjs/intl';
import { INITIAL_CYCLE, startCycle } from '@stillwell/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCyclePreview } from '../../hooks/useCycle.js';
import { useNow } from '../../hooks/useNow.js';
import { useSettings } from '../../hooks/useStoreState.js';
import { colors, sizes, spacing } from '../../theme.js';
import Field from '../forms/Field.js';
import AppText from '../ui/AppText.js';

const MESSAGES = defineMessages({
  title: {
    id: 'timeline.title',
    defaultMessage: 'If you check in now and then miss one',
  },
  evening: {
    id: 'timeline.evening',
    defaultMessage: 'Evening reminder at {time}',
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
  alert: {
    id: 'timeline.alert',
    defaultMessage: 'We will text your contacts at {time}',
  },
});

const REMINDER_COLORS = {
  evening: colors.link,
  lead: colors.link,
  final: colors.warning,
};
const STEP_COLORS = {
  ...REMINDER_COLORS,
  deadline: colors.warning,
  alert: colors.error,
};

/** Draws what would follow a check-in made now, under the settings in a form. */
const Timeline = ({ control }) => {
  const { formatMessage, formatClockTime } = useFormatter();
  const settings = { ...useSettings(), ...useWatch({ control }) };
  const now = useNow();
  const cycle = startCycle(INITIAL_CYCLE, settings, now, now);
  const { reminders } = useCyclePreview(cycle, settings, now);
  const steps = [
    ...reminders.filter(({ kind }) => kind in REMINDER_COLORS),
    { kind: 'deadline', at: cycle.deadlineAt },
    { kind: 'alert', at: cycle.graceEndsAt },
  ].sort((first, second) => first.at - second.at);
  return (
    <Field label={formatMessage(MESSAGES.title)}>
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
