import { defineMessages } from '@formatjs/intl';
import {
  getCountryCallingCode,
  getPhoneNumberDetails,
  parsePhoneInput,
} from '@stillwell/domain';
import { memo, useMemo } from 'react';
import { useFormState } from 'react-hook-form';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import {
  useCountryPicker,
  usePhoneE164,
} from '../../hooks/ui/usePhoneInput.js';
import { usePhoneNumberFormatter } from '../../hooks/usePhoneNumberFormatter.js';
import { FORM_MESSAGES } from '../../i18n/messages/forms.js';
import { formatCountryName, listCountries } from '../../i18n/phoneNumbers.js';
import SelectField from './SelectField.js';
import TextField from './TextField.js';

const MESSAGES = defineMessages({
  country: { id: 'phoneField.country', defaultMessage: 'Country' },
  abroad: {
    id: 'phoneField.abroad',
    defaultMessage: 'For a number abroad, choose its country or start with +.',
  },
  result: {
    id: 'phoneField.result',
    defaultMessage: 'We will text {phoneNumber} ({country}).',
  },
});

const formatPhoneHint = (
  phoneE164,
  { formatMessage, language },
  formatPhoneNumber,
) => {
  if (!phoneE164) {
    return formatMessage(MESSAGES.abroad);
  }
  const { country, mayNotReceiveTexts } = getPhoneNumberDetails(phoneE164);
  const resultText = formatMessage(MESSAGES.result, {
    phoneNumber: formatPhoneNumber(phoneE164),
    country: formatCountryName(country, language),
  });
  return mayNotReceiveTexts
    ? `${resultText}\n${formatMessage(FORM_MESSAGES.mayNotReceiveTexts)}`
    : resultText;
};

// Memoized, so that a keystroke in the number does not render every option.
const CountryField = memo(props => {
  const { formatMessage, language } = useFormatter();
  return (
    <SelectField
      label={formatMessage(MESSAGES.country)}
      options={useMemo(() => listCountries(language), [language])}
      formatOption={country =>
        `${formatCountryName(country, language)} (+${getCountryCallingCode(country)})`
      }
      {...props}
    />
  );
});

/** The form fields `country` and `phoneE164`, with the parsed number as the hint. */
const PhoneField = ({ control, ...inputProps }) => {
  const formatter = useFormatter();
  const formatPhoneNumber = usePhoneNumberFormatter();
  const { errors, isSubmitting } = useFormState({ control });
  const pickerProps = useCountryPicker(control);
  const phoneE164 = usePhoneE164(control);
  return (
    <>
      <CountryField {...pickerProps} disabled={isSubmitting} />
      <TextField
        control={control}
        name="phoneE164"
        parse={(text, values) => parsePhoneInput(text, values.country)}
        hint={formatPhoneHint(
          errors.phoneE164 ? null : phoneE164,
          formatter,
          formatPhoneNumber,
        )}
        inputMode="tel"
        {...inputProps}
      />
    </>
  );
};

export default PhoneField;
