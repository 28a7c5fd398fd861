import { defineMessages } from '@formatjs/intl';
import { HOURS_PER_DAY } from '@stillwell/domain';
import Check from 'lucide-react-native/icons/check';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import ScheduleField from '../../components/forms/ScheduleField.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import Icon from '../../components/ui/Icon.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { colors, sizes, spacing, stateColors } from '../../theme.js';
import SetupStep from './SetupStep.js';
import StepFields from './StepFields.js';

const DAYS_PER_WEEK = 7;

const MESSAGES = defineMessages({
  title: {
    id: 'setup.cycleTitle',
    defaultMessage: 'How often will you check in?',
  },
  introduction: {
    id: 'setup.cycleIntroduction',
    defaultMessage:
      'Each check-in starts the clock again. Once a day suits most people.',
  },
  week: { id: 'setup.week', defaultMessage: 'Your week' },
  frequency: {
    id: 'setup.frequency',
    defaultMessage:
      "{cycleHours, select, 12 {You will tap “I'm OK” at least twice a day.} 24 {You will tap “I'm OK” at least once a day.} other {You will tap “I'm OK” at least every second day.}}",
  },
});

const countCheckIns = (dayIndex, cycleHours) =>
  Math.ceil(((dayIndex + 1) * HOURS_PER_DAY) / cycleHours) -
  Math.ceil((dayIndex * HOURS_PER_DAY) / cycleHours);

const Day = ({ checkInCount }) => (
  <View style={[styles.day, checkInCount > 0 && styles.checkInDay]}>
    {Array.from({ length: checkInCount }, (_, index) => (
      <Icon key={index} icon={Check} color="success" />
    ))}
  </View>
);

const CycleStep = ({ control, fieldsRef }) => {
  const { formatMessage } = useFormatter();
  const cycleHours = useWatch({ control, name: 'cycleHours' });
  return (
    <SetupStep
      title={formatMessage(MESSAGES.title)}
      introduction={formatMessage(MESSAGES.introduction)}
    >
      <StepFields ref={fieldsRef}>
        <ScheduleField control={control} name="cycleHours" />
      </StepFields>
      <Card title={formatMessage(MESSAGES.week)}>
        <View style={styles.week}>
          {Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => (
            <Day
              key={dayIndex}
              checkInCount={countCheckIns(dayIndex, cycleHours)}
            />
          ))}
        </View>
        <AppText>{formatMessage(MESSAGES.frequency, { cycleHours })}</AppText>
      </Card>
    </SetupStep>
  );
};

const styles = StyleSheet.create({
  week: { flexDirection: 'row', gap: spacing.small },
  day: {
    alignItems: 'center',
    backgroundColor: colors.background,
    borderRadius: sizes.pillRadius,
    flex: 1,
    height: 2 * sizes.icon + spacing.large,
    justifyContent: 'center',
  },
  checkInDay: { backgroundColor: stateColors.Active.background },
});

export default CycleStep;
