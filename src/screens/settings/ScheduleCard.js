import { useForm } from 'react-hook-form';

import AppText from '../../components/AppText.js';
import Card from '../../components/Card.js';
import ScheduleField from '../../components/ScheduleField.js';
import SubmitButton from '../../components/SubmitButton.js';
import Timeline from '../../components/Timeline.js';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard.js';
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
