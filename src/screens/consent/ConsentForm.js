import { defineMessages } from '@formatjs/intl';
import { CONSENT_VERSION, listConsentDataCategories } from '@stillwell/domain';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import PrivacyPolicyLink from '../../components/account/PrivacyPolicyLink.js';
import FieldError from '../../components/forms/FieldError.js';
import FocusTarget from '../../components/forms/FocusTarget.js';
import ToggleRow from '../../components/forms/ToggleRow.js';
import AppText from '../../components/ui/AppText.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';

const MESSAGES = defineMessages({
  dataCategories: {
    id: 'consent.dataCategories',
    defaultMessage: 'What we store, and why',
  },
  processingAgreed: {
    id: 'consent.processingAgreed',
    defaultMessage: 'Stillwell may store and process this data.',
    description:
      'A legal consent: "may" gives permission. Add and omit nothing.',
  },
  smsAgreed: {
    id: 'consent.smsAgreed',
    defaultMessage: 'Stillwell may send text messages (SMS) to my contacts.',
    description:
      'A legal consent: "may" gives permission. Add and omit nothing.',
  },
  required: {
    id: 'consent.required',
    defaultMessage: 'Tick this box to continue.',
  },
});

const AgreementField = ({ control, name }) => {
  const { formatMessage } = useFormatter();
  const { field, fieldState, formState } = useController({
    control,
    name,
    rules: { required: true },
  });
  return (
    <FocusTarget ref={field.ref}>
      <ToggleRow
        role="checkbox"
        label={formatMessage(MESSAGES[name])}
        isOn={field.value}
        onChange={field.onChange}
        disabled={formState.isSubmitting}
      />
      <FieldError
        message={fieldState.invalid && formatMessage(MESSAGES.required)}
      />
    </FocusTarget>
  );
};

const ConsentForm = ({
  control,
  version,
  dataCategories: serverCategories,
}) => {
  const formatter = useFormatter();
  // The server uses the language that any device last reported, but only it
  // knows the categories of another version.
  const dataCategories =
    version === CONSENT_VERSION
      ? listConsentDataCategories(formatter)
      : serverCategories;
  return (
    <>
      <Card title={formatter.formatMessage(MESSAGES.dataCategories)}>
        {dataCategories.map(({ title, purpose }) => (
          <View key={title}>
            <AppText variant="label">{title}</AppText>
            <AppText color="secondaryText">{purpose}</AppText>
          </View>
        ))}
        <PrivacyPolicyLink />
      </Card>
      <AgreementField control={control} name="processingAgreed" />
      <AgreementField control={control} name="smsAgreed" />
    </>
  );
};

export default ConsentForm;
