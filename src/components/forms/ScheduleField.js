import { defineMessages } from '@formatjs/intl';
import {
  CYCLE_HOURS_OPTIONS,
  GRACE_HOURS_OPTIONS,
  REMINDER_LEAD_MIN_OPTIONS,
  SLEEP_HOUR_OPTIONS,
} from '@stillwell/domain';
import { useController } from 'react-hook-form';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { formatDuration } from '../../i18n/messages/times.js';
import SelectField from './SelectField.js';

const LABEL_MESSAGES = defineMessages({
  cycleHours: {
    id: 'schedule.cycleHours',
    defaultMessage: 'Check-in cycle',
  },
  graceHours: {
    id: 'schedule.graceHours',
    defaultMessage: 'Grace time',
  },
  reminderLeadMin: {
    id: 'schedule.reminderLeadMin',
    defaultMessage: 'Reminder before the deadline',
  },
  sleepStartHour: {
    id: 'schedule.sleepStartHour',
    defaultMessage: 'In bed by, on an early night',
    description:
      'The label of a picker with times of day. It must ask for the earliest time, so that the bedtime reminder finds the user awake.',
  },
  sleepEndHour: {
    id: 'schedule.sleepEndHour',
    defaultMessage: 'Up by, even at weekends',
    description: 'The label of a picker with times of day.',
  },
});

// Options without a `unit` are hours of the day.
const PICKERS = {
  cycleHours: { options: CYCLE_HOURS_OPTIONS, unit: 'hour' },
  graceHours: { options: GRACE_HOURS_OPTIONS, unit: 'hour' },
  reminderLeadMin: { options: REMINDER_LEAD_MIN_OPTIONS, unit: 'minute' },
  sleepStartHour: { options: SLEEP_HOUR_OPTIONS },
  sleepEndHour: { options: SLEEP_HOUR_OPTIONS },
};

/** The form's picker for the setting `name`. */
const ScheduleField = ({ control, name }) => {
  const formatter = useFormatter();
  const { field, formState } = useController({ control, name });
  const { options, unit } = PICKERS[name];
  return (
    <SelectField
      label={formatter.formatMessage(LABEL_MESSAGES[name])}
      options={options}
      formatOption={option =>
        unit
          ? formatDuration(option, unit, formatter)
          : formatter.formatHour(option)
      }
      value={field.value}
      onChange={field.onChange}
      disabled={formState.isSubmitting}
    />
  );
};

export default ScheduleField;
