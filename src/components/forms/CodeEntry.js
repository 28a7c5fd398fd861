import { defineMessages } from '@formatjs/intl';
import { parseSignInCode, SIGN_IN_CODE_LENGTH } from '@stillwell/domain';
import { useForm } from 'react-hook-form';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { usePhoneNumberFormatter } from '../../hooks/usePhoneNumberFormatter.js';
import { useCodeRequest } from '../../hooks/useSignInCode.js';
import Screen from '../layout/Screen.js';
import ActionButton from './ActionButton.js';
import CodeCountdown from './CodeCountdown.js';
import SubmitButton from './SubmitButton.js';
import TextField from './TextField.js';

const MESSAGES = defineMessages({
  title: { id: 'code.title', defaultMessage: 'Enter your code' },
  sent: {
    id: 'code.sent',
    defaultMessage: 'We texted a {codeLength}-digit code to {phoneNumber}.',
  },
  unconfirmed: {
    id: 'code.unconfirmed',
    defaultMessage:
      'We could not confirm that a code was sent to {phoneNumber}. If one arrives, enter it here.',
  },
  expired: {
    id: 'code.expired',
    defaultMessage:
      'The code for {phoneNumber} has expired. You will need a new one.',
  },
  label: { id: 'code.label', defaultMessage: 'Code' },
  resend: { id: 'code.resend', defaultMessage: 'Send a new code' },
  resent: { id: 'code.resent', defaultMessage: 'We texted you a new code.' },
});

const getIntroductionMessage = codeRequest => {
  if (!codeRequest) {
    return MESSAGES.expired;
  }
  return codeRequest.isSent ? MESSAGES.sent : MESSAGES.unconfirmed;
};

/** The screen after requestSignInCode(phoneE164); `onSubmit(code)` redeems the code. */
const CodeEntry = ({ phoneE164, submitLabel, onSubmit }) => {
  const { formatMessage } = useFormatter();
  const formatPhoneNumber = usePhoneNumberFormatter();
  const { requestSignInCode, showToast, trackCodeRateLimit } = useCommands();
  const codeRequest = useCodeRequest();
  const form = useForm({ defaultValues: { code: '' } });
  const submission = useFormSubmit(form, ({ code }) =>
    trackCodeRateLimit(phoneE164, () => onSubmit(parseSignInCode(code))),
  );
  const resendCode = () =>
    trackCodeRateLimit(phoneE164, async () => {
      await requestSignInCode(phoneE164);
      form.reset();
      showToast(MESSAGES.resent);
    });
  return (
    <Screen
      title={formatMessage(MESSAGES.title)}
      introduction={formatMessage(getIntroductionMessage(codeRequest), {
        codeLength: SIGN_IN_CODE_LENGTH,
        phoneNumber: formatPhoneNumber(phoneE164),
      })}
      footer={
        <>
          <CodeCountdown phoneE164={phoneE164} />
          <SubmitButton label={submitLabel} submission={submission} />
        </>
      }
    >
      <TextField
        control={form.control}
        name="code"
        parse={parseSignInCode}
        label={formatMessage(MESSAGES.label)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submission.run}
      />
      <ActionButton
        variant="outline"
        label={formatMessage(MESSAGES.resend)}
        action={resendCode}
      />
    </Screen>
  );
};

export default CodeEntry;
