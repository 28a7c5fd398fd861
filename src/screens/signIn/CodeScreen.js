import { defineMessages } from '@formatjs/intl';
import {
  getPhoneNumberDetails,
  parseSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '@stillwell/domain';
import { useForm } from 'react-hook-form';

import ActionButton from '../../components/forms/ActionButton.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import TextField from '../../components/forms/TextField.js';
import Screen from '../../components/layout/Screen.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';

const MESSAGES = defineMessages({
  resent: {
    id: 'code.resent',
    defaultMessage: 'We texted you a new code.',
  },
});

const CodeScreen = ({ route }) => {
  const { phoneE164 } = route.params;
  const { requestSignInCode, showToast, signIn } = useCommands();
  const form = useForm({ defaultValues: { code: '' } });
  const submission = useFormSubmit(form, ({ code }) => signIn(phoneE164, code));

  const resendCode = async () => {
    await requestSignInCode(phoneE164);
    form.reset();
    showToast(MESSAGES.resent);
  };
  return (
    <Screen
      title="Enter your code"
      introduction={`We texted a ${SIGN_IN_CODE_LENGTH}-digit code to ${getPhoneNumberDetails(phoneE164).formattedNumber}.`}
      footer={<SubmitButton label="Sign in" submission={submission} />}
    >
      <TextField
        control={form.control}
        name="code"
        parse={parseSignInCode}
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submission.run}
      />
      <ActionButton
        variant="outline"
        label="Send a new code"
        action={resendCode}
      />
    </Screen>
  );
};

export default CodeScreen;
