import { defineMessages } from '@formatjs/intl';
import { countSleepHours, findLongerSchedule } from '@stillwell/domain';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useFormSettings } from '../../hooks/useFormSettings.js';
import Warning from '../feedback/Warning.js';
import ScheduleField from './ScheduleField.js';

const MESSAGES = defineMessages({
  empty: {
    id: 'sleepHours.empty',
    defaultMessage:
      'Both times are the same, so we will not remind you before bed.',
  },
  tooLong: {
    id: 'sleepHours.tooLong',
    defaultMessage: 'We could text your contacts while you sleep',
  },
  chooseCycle: {
    id: 'sleepHours.chooseCycle',
    defaultMessage:
      'A check-in before bed will not last until you are up. Choose a check-in cycle of {cycleHours, plural, one {# hour} other {# hours}}.',
  },
  chooseGraceOrCycle: {
    id: 'sleepHours.chooseGraceOrCycle',
    defaultMessage:
      'A check-in before bed will not last until you are up. Choose a grace time of {graceHours, plural, one {# hour} other {# hours}}, or a check-in cycle of {cycleHours, plural, one {# hour} other {# hours}}.',
  },
});

const SleepHoursWarning = ({ control }) => {
  const { formatMessage } = useFormatter();
  const settings = useFormSettings(control);
  const schedule = findLongerSchedule(settings);
  if (countSleepHours(settings) === 0) {
    return <Warning text={formatMessage(MESSAGES.empty)} />;
  }
  return (
    schedule && (
      <Warning
        title={formatMessage(MESSAGES.tooLong)}
        text={formatMessage(
          schedule.graceHours
            ? MESSAGES.chooseGraceOrCycle
            : MESSAGES.chooseCycle,
          schedule,
        )}
      />
    )
  );
};

/** The form fields `sleepStartHour` and `sleepEndHour`, with any warning about them. */
const SleepHoursFields = ({ control }) => (
  <>
    <ScheduleField control={control} name="sleepStartHour" />
    <ScheduleField control={control} name="sleepEndHour" />
    <SleepHoursWarning control={control} />
  </>
);

export default SleepHoursFields;
