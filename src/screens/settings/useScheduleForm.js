import { defineMessages } from '@formatjs/intl';
import { useForm } from 'react-hook-form';

import { useCommands } from '../../hooks/useCommands.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { useSettings } from '../../hooks/useStoreState.js';

const MESSAGES = defineMessages({
  saved: { id: 'schedule.saved', defaultMessage: 'Schedule saved.' },
});

const FIELD_NAMES = [
  'cycleHours',
  'graceHours',
  'reminderLeadMin',
  'sleepStartHour',
  'sleepEndHour',
];

/** Returns the `form` of the settings that are saved together, and its `submission`. */
export const useScheduleForm = () => {
  const { saveSettings, showToast } = useCommands();
  const settings = useSettings();
  const form = useForm({
    values: Object.fromEntries(FIELD_NAMES.map(name => [name, settings[name]])),
    // A sync can bring another phone's change during an edit.
    resetOptions: { keepDirtyValues: true },
  });
  const submission = useFormSubmit(form, async values => {
    await saveSettings(values);
    form.reset(values, { keepDirtyValues: false });
    showToast(MESSAGES.saved);
  });
  return { form, submission };
};
