import {
  CALLING_CODES_BY_COUNTRY,
  getPhoneNumberDetails,
  parsePhoneInput,
} from '@stillwell/domain';
import { countries } from 'countries-list';
import { useController, useWatch } from 'react-hook-form';

import SelectField from './SelectField.js';
import TextField from './TextField.js';

const getCountryName = country => countries[country]?.name ?? 'International';

const COUNTRY_OPTIONS = Object.keys(CALLING_CODES_BY_COUNTRY).sort(
  (first, second) => (getCountryName(first) < getCountryName(second) ? -1 : 1),
);

const formatCountry = country =>
  `${getCountryName(country)} (+${CALLING_CODES_BY_COUNTRY[country]})`;

const formatPhoneHint = (input, defaultCountry) => {
  try {
    const { formattedNumber, country, mayNotReceiveTexts } =
      getPhoneNumberDetails(parsePhoneInput(input, defaultCountry));
    const caution = mayNotReceiveTexts
      ? ' This number may not receive texts.'
      : '';
    return `We will text ${formattedNumber} (${getCountryName(country)}).${caution}`;
  } catch {
    return 'For a number abroad, choose its country or start with +.';
  }
};

const CountryField = ({ control }) => {
  const { field, formState } = useController({
    control,
    name: 'country',
    rules: { deps: 'phoneE164' },
  });
  return (
    <SelectField
      label="Country"
      options={COUNTRY_OPTIONS}
      formatOption={formatCountry}
      value={field.value}
      onChange={field.onChange}
      disabled={formState.isSubmitting}
    />
  );
};

const NumberField = ({ control, ...inputProps }) => {
  const [input, country] = useWatch({
    control,
    name: ['phoneE164', 'country'],
  });
  return (
    <TextField
      control={control}
      name="phoneE164"
      parse={(text, values) => parsePhoneInput(text, values.country)}
      hint={formatPhoneHint(input, country)}
      inputMode="tel"
      {...inputProps}
    />
  );
};

/** The form fields `country` and `phoneE164`, with the number that they make. */
const PhoneField = props => (
  <>
    <CountryField control={props.control} />
    <NumberField {...props} />
  </>
);

export default PhoneField;
