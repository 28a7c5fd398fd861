import { defineMessages } from '@formatjs/intl';
import { DomainError, isolateText, normalizeText } from '@stillwell/domain';
import { useForm } from 'react-hook-form';

import SubmitButton from '../../components/forms/SubmitButton.js';
import TextField from '../../components/forms/TextField.js';
import UnsavedChangesGuard from '../../components/forms/UnsavedChangesGuard.js';
import Screen from '../../components/layout/Screen.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { useSettings } from '../../hooks/useStoreState.js';
import { TITLE_MESSAGES } from '../../i18n/messages/titles.js';

const MESSAGES = defineMessages({
  introduction: {
    id: 'tellContacts.introduction',
    defaultMessage:
      'A text from an unknown number is easy to ignore. Send this note yourself, so they know what to expect.',
  },
  label: { id: 'tellContacts.label', defaultMessage: 'Your note' },
  noteRequest: {
    id: 'tellContacts.noteRequest',
    defaultMessage:
      'I check in with an app called Stillwell, and I chose you as a contact. Stillwell sends you a text to say so. Please save the number it comes from, and let it through Do Not Disturb.',
    description:
      'The first paragraph of the user\'s note to family or friends. Use the phone\'s own name for "Do Not Disturb".',
  },
  noteInstructions: {
    id: 'tellContacts.noteInstructions',
    defaultMessage:
      "If I miss a check-in, you will get another text. It starts with [{senderName}], and it is not spam. Please call me. If I don't answer, come by or send someone to check on me.",
    description: 'The second paragraph. Keep the square brackets.',
  },
  share: { id: 'tellContacts.share', defaultMessage: 'Share' },
});

const formatNote = ({ senderName }, { formatMessage }) =>
  [MESSAGES.noteRequest, MESSAGES.noteInstructions]
    .map(message =>
      formatMessage(message, { senderName: isolateText(senderName) }),
    )
    .join('\n\n');

const assertNoteNotEmpty = note => {
  if (normalizeText(note) === '') {
    throw new DomainError('noteEmpty', 'note has no visible character');
  }
};

const TellContactsScreen = () => {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const { shareSheet } = useAdapters();
  const { completeFirstStep } = useCommands();
  const form = useForm({
    defaultValues: { note: formatNote(useSettings(), formatter) },
  });
  const submission = useFormSubmit(form, async values => {
    await shareSheet.shareText(values.note);
    completeFirstStep('tellContacts');
    form.reset(values);
  });
  return (
    <Screen
      title={formatMessage(TITLE_MESSAGES.tellContacts)}
      introduction={formatMessage(MESSAGES.introduction)}
      footer={
        <SubmitButton
          label={formatMessage(MESSAGES.share)}
          submission={submission}
        />
      }
    >
      <TextField
        control={form.control}
        name="note"
        parse={assertNoteNotEmpty}
        label={formatMessage(MESSAGES.label)}
        multiline
        rows={14}
      />
      <UnsavedChangesGuard control={form.control} />
    </Screen>
  );
};

export default TellContactsScreen;
