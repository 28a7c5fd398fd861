import { defineMessages } from '@formatjs/intl';
import { buildDefaultMessage } from '@stillwell/domain';
import { useForm, useFormState } from 'react-hook-form';

import {
  AlertPreview,
  MessageBodyField,
  SenderNameField,
} from '../components/forms/MessageFields.js';
import SubmitButton from '../components/forms/SubmitButton.js';
import UnsavedChangesGuard from '../components/forms/UnsavedChangesGuard.js';
import Screen from '../components/layout/Screen.js';
import Button from '../components/ui/Button.js';
import { useFormatter } from '../hooks/ui/useFormatter.js';
import { useCommands } from '../hooks/useCommands.js';
import { useFormSubmit } from '../hooks/useFormSubmit.js';
import { useSettings, useUser } from '../hooks/useStoreState.js';
import { FORM_MESSAGES } from '../i18n/messages/forms.js';
import { TITLE_MESSAGES } from '../i18n/messages/titles.js';

const MESSAGES = defineMessages({
  restoreDefault: {
    id: 'message.restoreDefault',
    defaultMessage: 'Use the suggested message',
  },
  saved: { id: 'message.saved', defaultMessage: 'Message saved.' },
});

/** Hidden while `messageBody` has unsaved edits, which it would overwrite. */
const DefaultMessageButton = ({ form: { control, setValue } }) => {
  const formatter = useFormatter();
  const defaultBody = buildDefaultMessage(useUser().phoneE164, formatter);
  const { defaultValues, dirtyFields, isSubmitting } = useFormState({
    control,
  });
  const restoreDefault = () =>
    setValue('messageBody', defaultBody, { shouldDirty: true });
  return (
    !dirtyFields.messageBody &&
    defaultValues.messageBody !== defaultBody && (
      <Button
        variant="outline"
        label={formatter.formatMessage(MESSAGES.restoreDefault)}
        onPress={restoreDefault}
        disabled={isSubmitting}
      />
    )
  );
};

const MessageScreen = () => {
  const { formatMessage } = useFormatter();
  const { saveSettings, showToast } = useCommands();
  const { senderName, messageBody } = useSettings();
  const form = useForm({ defaultValues: { senderName, messageBody } });
  const { control } = form;
  const submission = useFormSubmit(form, async values => {
    await saveSettings(values);
    showToast(MESSAGES.saved);
  });
  return (
    <Screen
      title={formatMessage(TITLE_MESSAGES.message)}
      footer={
        <SubmitButton
          label={formatMessage(FORM_MESSAGES.save)}
          submission={submission}
        />
      }
    >
      <SenderNameField control={control} />
      <MessageBodyField control={control} />
      <AlertPreview control={control} />
      <DefaultMessageButton form={form} />
      <UnsavedChangesGuard control={control} closesOnSave />
    </Screen>
  );
};

export default MessageScreen;
