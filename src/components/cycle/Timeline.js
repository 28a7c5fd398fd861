import { INITIAL_CYCLE, listReminders, startCycle } from '@stillwell/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../hooks/useNow.js';
import { useSettings } from '../../hooks/useStoreState.js';
import { deviceFormatter } from '../../i18n/deviceLocale.js';
import { formatTime } from '../../i18n/messages/times.js';
import { colors, sizes, spacing } from '../../theme.js';
import Field from '../forms/Field.js';
import AppText from '../ui/AppText.js';

const STEPS = {
  evening: { label: 'Evening reminder', color: colors.link },
  lead: { label: 'Reminder', color: colors.link },
  deadline: { label: 'Check-in due', color: colors.warning },
  final: { label: 'Last reminder', color: colors.warning },
  alerted: { label: 'Contacts texted', color: colors.error },
};

/** Draws what would follow a check-in made now, under the settings in a form. */
const Timeline = ({ control }) => {
  const settings = { ...useSettings(), ...useWatch({ control }) };
  const now = useNow();
  const cycle = startCycle(INITIAL_CYCLE, settings, now, now);
  const steps = listReminders(cycle, settings, now, deviceFormatter).filter(
    ({ kind }) => kind in STEPS,
  );
  return (
    <Field label="If you check in now and then miss one">
      <View role="list">
        {steps.map(({ kind, at }, index) => (
          <View key={kind} role="listitem" style={styles.step}>
            <View style={styles.track}>
              <View
                style={[styles.dot, { backgroundColor: STEPS[kind].color }]}
              />
              {index < steps.length - 1 && <View style={styles.line} />}
            </View>
            <AppText color="secondaryText" style={styles.text}>
              <AppText variant="label">{STEPS[kind].label}</AppText> at{' '}
              {formatTime(at, now)}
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
