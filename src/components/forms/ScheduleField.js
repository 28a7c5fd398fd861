import {
  CYCLE_HOURS_OPTIONS,
  GRACE_HOURS_OPTIONS,
  REMINDER_LEAD_MIN_OPTIONS,
} from '@stillwell/domain';
import { useController } from 'react-hook-form';

import { formatCount } from '../../i18n/messages/times.js';
import SelectField from './SelectField.js';

const PICKERS = {
  cycleHours: {
    label: 'Check-in cycle',
    options: CYCLE_HOURS_OPTIONS,
    formatOption: hours => formatCount(hours, 'hour'),
  },
  graceHours: {
    label: 'Grace time',
    options: GRACE_HOURS_OPTIONS,
    formatOption: hours => formatCount(hours, 'hour'),
  },
  reminderLeadMin: {
    label: 'Reminder before the deadline',
    options: REMINDER_LEAD_MIN_OPTIONS,
    formatOption: minutes => formatCount(minutes, 'minute'),
  },
};

/** The form's picker for the setting `name`. */
const ScheduleField = ({ control, name }) => {
  const { field } = useController({ control, name });
  return (
    <SelectField
      {...PICKERS[name]}
      value={field.value}
      onChange={field.onChange}
    />
  );
};

export default ScheduleField;
