import { defineMessages } from '@formatjs/intl';
import { useForm } from 'react-hook-form';

import SleepHoursFields from '../../../components/forms/SleepHoursFields.js';
import SubmitButton from '../../../components/forms/SubmitButton.js';
import { useFormatter } from '../../../hooks/ui/useFormatter.js';
import { useCommands } from '../../../hooks/useCommands.js';
import { useFormSubmit } from '../../../hooks/useFormSubmit.js';
import { useSettings } from '../../../hooks/useStoreState.js';
import { TITLE_MESSAGES } from '../../../i18n/messages/titles.js';
import PromptCard from './PromptCard.js';

const MESSAGES = defineMessages({
  text: {
    id: 'sleepHoursPrompt.text',
    defaultMessage:
      'If a check-in will be due while you sleep, we can remind you before bed.',
  },
  save: { id: 'sleepHoursPrompt.save', defaultMessage: 'Save sleep hours' },
  saved: {
    id: 'sleepHoursPrompt.saved',
    defaultMessage: 'Sleep hours saved. You can change them in Settings.',
  },
});

/** For an account whose Setup did not ask for the sleep hours. */
const SleepHoursPrompt = ({ onDismiss }) => {
  const { formatMessage } = useFormatter();
  const { saveSettings, showToast } = useCommands();
  const { sleepStartHour, sleepEndHour } = useSettings();
  const form = useForm({ defaultValues: { sleepStartHour, sleepEndHour } });
  const submission = useFormSubmit(form, async values => {
    await saveSettings(values);
    showToast(MESSAGES.saved);
  });
  return (
    <PromptCard
      title={formatMessage(TITLE_MESSAGES.sleepHours)}
      text={formatMessage(MESSAGES.text)}
      onDismiss={onDismiss}
    >
      <SleepHoursFields control={form.control} />
      <SubmitButton
        variant="outline"
        label={formatMessage(MESSAGES.save)}
        submission={submission}
      />
    </PromptCard>
  );
};

export default SleepHoursPrompt;
