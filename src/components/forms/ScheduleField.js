import { defineMessages } from '@formatjs/intl';
import {
  CYCLE_HOURS_OPTIONS,
  GRACE_HOURS_OPTIONS,
  REMINDER_LEAD_MIN_OPTIONS,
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
});

const PICKERS = {
  cycleHours: { options: CYCLE_HOURS_OPTIONS, unit: 'hour' },
  graceHours: { options: GRACE_HOURS_OPTIONS, unit: 'hour' },
  reminderLeadMin: { options: REMINDER_LEAD_MIN_OPTIONS, unit: 'minute' },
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
      formatOption={count => formatDuration(count, unit, formatter)}
      value={field.value}
      onChange={field.onChange}
      disabled={formState.isSubmitting}
    />
  );
};

export default ScheduleField;
