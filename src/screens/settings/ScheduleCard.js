import { useForm } from 'react-hook-form';

import Timeline from '../../components/cycle/Timeline.js';
import ScheduleField from '../../components/forms/ScheduleField.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import UnsavedChangesGuard from '../../components/forms/UnsavedChangesGuard.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { useSettings } from '../../hooks/useStoreState.js';

const ScheduleCard = () => {
  const { saveSettings, setToast } = useCommands();
  const { cycleHours, graceHours, reminderLeadMin } = useSettings();
  const savedValues = { cycleHours, graceHours, reminderLeadMin };
  const form = useForm({ values: savedValues });
  const submission = useFormSubmit(form, async values => {
    await saveSettings(values);
    setToast({ message: 'Schedule saved.' });
  });
  return (
    <Card title="Schedule">
      {Object.keys(savedValues).map(name => (
        <ScheduleField key={name} control={form.control} name={name} />
      ))}
      <AppText variant="caption" color="secondaryText">
        A new cycle or grace time applies from your next check-in.
      </AppText>
      {form.formState.isDirty && (
        <SubmitButton label="Save schedule" submission={submission} />
      )}
      <Timeline control={form.control} />
      <UnsavedChangesGuard control={form.control} />
    </Card>
  );
};

export default ScheduleCard;
