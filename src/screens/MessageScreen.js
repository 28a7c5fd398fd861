import { defineMessages } from '@formatjs/intl';
import { useForm } from 'react-hook-form';

import MessageFields from '../components/forms/MessageFields.js';
import SubmitButton from '../components/forms/SubmitButton.js';
import UnsavedChangesGuard from '../components/forms/UnsavedChangesGuard.js';
import Screen from '../components/layout/Screen.js';
import { useCommands } from '../hooks/useCommands.js';
import { useFormSubmit } from '../hooks/useFormSubmit.js';
import { useSettings } from '../hooks/useStoreState.js';

const MESSAGES = defineMessages({
  saved: {
    id: 'message.saved',
    defaultMessage: 'Message saved.',
  },
});

const MessageScreen = () => {
  const { saveSettings, showToast } = useCommands();
  const { senderName, messageBody } = useSettings();
  const form = useForm({ defaultValues: { senderName, messageBody } });
  const submission = useFormSubmit(form, async values => {
    await saveSettings(values);
    showToast(MESSAGES.saved);
  });
  return (
    <Screen
      title="Message"
      footer={<SubmitButton label="Save" submission={submission} />}
    >
      <MessageFields control={form.control} />
      <UnsavedChangesGuard control={form.control} closesOnSave />
    </Screen>
  );
};

export default MessageScreen;
