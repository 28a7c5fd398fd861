import { defineMessages } from '@formatjs/intl';
import { applySettingsChange } from '@stillwell/domain';
import { useForm, useWatch } from 'react-hook-form';

import Timeline from '../../components/cycle/Timeline.js';
import ScheduleField from '../../components/forms/ScheduleField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import UnsavedChangesGuard from '../../components/forms/UnsavedChangesGuard.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { useSettings } from '../../hooks/useStoreState.js';

const MESSAGES = defineMessages({
  saved: {
    id: 'schedule.saved',
    defaultMessage: 'Schedule saved.',
  },
  appliesAtCheckIn: {
    id: 'schedule.appliesAtCheckIn',
    defaultMessage:
      'A new cycle or grace time applies from your next check-in.',
  },
  appliesAfterPause: {
    id: 'schedule.appliesAfterPause',
    defaultMessage:
      "A new cycle or grace time applies from the end of your pause. Your check-in will then be due at {deadlineTime}. If you don't check in, we will text your contacts at {alertTime}.",
  },
});

/** Says when the values in the form take effect. */
const ChangeCaption = ({ control }) => {
  const { formatMessage, formatClockTime } = useFormatter();
  const { cycle, state, now } = useCycle();
  const { deadlineAt, graceEndsAt } = applySettingsChange(
    cycle,
    useWatch({ control }),
    now,
  );
  return (
    <AppText variant="caption" color="secondaryText">
      {state === 'Paused'
        ? formatMessage(MESSAGES.appliesAfterPause, {
            deadlineTime: formatClockTime(deadlineAt, now),
            alertTime: formatClockTime(graceEndsAt, now),
          })
        : formatMessage(MESSAGES.appliesAtCheckIn)}
    </AppText>
  );
};

const ScheduleCard = () => {
  const { saveSettings, showToast } = useCommands();
  const { cycleHours, graceHours, reminderLeadMin } = useSettings();
  const savedValues = { cycleHours, graceHours, reminderLeadMin };
  const form = useForm({ values: savedValues });
  const submission = useFormSubmit(form, async values => {
    await saveSettings(values);
    showToast(MESSAGES.saved);
  });
  return (
    <Card title="Schedule">
      {Object.keys(savedValues).map(name => (
        <ScheduleField key={name} control={form.control} name={name} />
      ))}
      <ChangeCaption control={form.control} />
      {form.formState.isDirty && (
        <SubmitButton label="Save schedule" submission={submission} />
      )}
      <Timeline control={form.control} />
      <UnsavedChangesGuard control={form.control} />
    </Card>
  );
};

export default ScheduleCard;
