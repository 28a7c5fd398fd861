import { defineMessages } from '@formatjs/intl';
import { parsePhoneInput } from '@stillwell/domain';
import { useForm } from 'react-hook-form';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { usePhoneE164 } from '../../hooks/ui/usePhoneInput.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { useCodeRequest } from '../../hooks/useSignInCode.js';
import { FORM_MESSAGES } from '../../i18n/messages/forms.js';
import { formatPhoneNumber } from '../../i18n/phoneNumbers.js';
import Screen from '../layout/Screen.js';
import Button from '../ui/Button.js';
import CodeCountdown from './CodeCountdown.js';
import PhoneField from './PhoneField.js';
import SubmitButton from './SubmitButton.js';

const MESSAGES = defineMessages({
  enterCode: { id: 'code.enter', defaultMessage: 'I already have a code' },
});

/**
 * The screen before CodeEntry, with `header` above its PhoneField and `children`
 * below. `assertAllowed(phoneE164)` can throw to prevent the code request.
 */
const NumberEntry = ({
  label,
  defaultCountry,
  assertAllowed,
  openCodeEntry,
  header,
  children,
  ...screenProps
}) => {
  const { formatMessage } = useFormatter();
  const { requestSignInCode, trackCodeRateLimit } = useCommands();
  const codeRequest = useCodeRequest();
  const form = useForm({
    defaultValues: {
      country: defaultCountry,
      phoneE164: codeRequest ? formatPhoneNumber(codeRequest.phoneE164) : '',
    },
  });
  const enteredPhoneE164 = usePhoneE164(form.control);
  const submission = useFormSubmit(form, values => {
    const phoneE164 = parsePhoneInput(values.phoneE164, values.country);
    assertAllowed?.(phoneE164);
    return trackCodeRateLimit(phoneE164, async () => {
      await requestSignInCode(phoneE164);
      openCodeEntry(phoneE164);
    });
  });
  const mayHaveCode =
    codeRequest?.phoneE164 === enteredPhoneE164 && !submission.isRunning;
  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <CodeCountdown phoneE164={enteredPhoneE164} />
          {mayHaveCode && (
            <Button
              variant="outline"
              label={formatMessage(MESSAGES.enterCode)}
              onPress={() => openCodeEntry(enteredPhoneE164)}
            />
          )}
          <SubmitButton
            label={formatMessage(FORM_MESSAGES.requestCode)}
            submission={submission}
          />
        </>
      }
    >
      {header}
      <PhoneField
        control={form.control}
        label={label}
        autoComplete="tel"
        onSubmitEditing={submission.run}
      />
      {children}
    </Screen>
  );
};

export default NumberEntry;
