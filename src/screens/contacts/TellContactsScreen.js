import { useForm } from 'react-hook-form';

import SubmitButton from '../../components/forms/SubmitButton.js';
import TextField from '../../components/forms/TextField.js';
import UnsavedChangesGuard from '../../components/forms/UnsavedChangesGuard.js';
import Screen from '../../components/layout/Screen.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { useSettings } from '../../hooks/useStoreState.js';

const buildNote = ({ senderName }) =>
  `I use an app called Stillwell to check in, and I chose you as a contact. If I miss a check-in, you will get a text from a number you don't know. It starts with [${senderName}]. It is not spam.\n\nIf you get one, please call me. If I don't answer, come by or send someone to check on me.`;

const TellContactsScreen = () => {
  const { shareSheet } = useAdapters();
  const form = useForm({ defaultValues: { note: buildNote(useSettings()) } });
  const submission = useFormSubmit(form, async values => {
    await shareSheet.shareText(values.note);
    form.reset(values);
  });
  return (
    <Screen
      title="Tell my contacts"
      introduction="A text from an unknown number is easy to ignore. Send this note yourself, so they know what to expect."
      footer={<SubmitButton label="Share" submission={submission} />}
    >
      <TextField
        control={form.control}
        name="note"
        label="Your note"
        multiline
        rows={12}
      />
      <UnsavedChangesGuard control={form.control} />
    </Screen>
  );
};

export default TellContactsScreen;
