import { defineMessages } from '@formatjs/intl';
import { CONSENT_VERSION, listConsentDataCategories } from '@stillwell/domain';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import PrivacyPolicyLink from '../../components/account/PrivacyPolicyLink.js';
import QueryStatus from '../../components/feedback/QueryStatus.js';
import Warning from '../../components/feedback/Warning.js';
import ActionButton from '../../components/forms/ActionButton.js';
import FieldError from '../../components/forms/FieldError.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import ToggleRow from '../../components/forms/ToggleRow.js';
import Screen from '../../components/layout/Screen.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useConsentQuery } from '../../hooks/useConsent.js';
import { useCycle } from '../../hooks/useCycle.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';
import DeletionDialog from '../../components/account/DeletionDialog.js';

const MESSAGES = defineMessages({
  title: { id: 'consent.title', defaultMessage: 'Your consent' },
  introduction: {
    id: 'consent.introduction',
    defaultMessage: 'Monitoring is off. It cannot begin without your consent.',
  },
  stopped: { id: 'consent.stopped', defaultMessage: 'Monitoring has stopped' },
  withdrawn: {
    id: 'consent.withdrawn',
    defaultMessage:
      'You withdrew your consent, so we will not text anyone. Your contacts and message were erased. To set up again, agree below.',
  },
  outdated: {
    id: 'consent.outdated',
    defaultMessage:
      'Our privacy terms have changed, so monitoring has stopped. Your contacts and message are kept. Agreeing checks you in and starts monitoring again, even if it was paused.',
  },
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
  agree: { id: 'consent.agree', defaultMessage: 'Agree' },
  decline: { id: 'consent.decline', defaultMessage: 'Decline' },
  consequences: {
    id: 'consent.consequences',
    defaultMessage:
      'Declining signs you out. If you agree, you can withdraw at any time in Settings.',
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
    <>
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
    </>
  );
};

const ConsentForm = ({ version, dataCategories: serverCategories }) => {
  const formatter = useFormatter();
  const { giveConsent } = useCommands();
  const form = useForm({
    defaultValues: { processingAgreed: false, smsAgreed: false },
  });
  const submission = useFormSubmit(form, values =>
    giveConsent({ version, ...values }),
  );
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
      <AgreementField control={form.control} name="processingAgreed" />
      <AgreementField control={form.control} name="smsAgreed" />
      <SubmitButton
        label={formatter.formatMessage(MESSAGES.agree)}
        submission={submission}
      />
    </>
  );
};

const MonitoringStatus = ({ isRenewal, consent }) => {
  const { formatMessage } = useFormatter();
  if (isRenewal) {
    return <Warning text={formatMessage(MESSAGES.outdated)} />;
  }
  return consent?.withdrawnAt ? (
    <Warning
      title={formatMessage(MESSAGES.stopped)}
      text={formatMessage(MESSAGES.withdrawn)}
    />
  ) : (
    <AppText color="secondaryText">
      {formatMessage(MESSAGES.introduction)}
    </AppText>
  );
};

const ConsentScreen = ({ navigation, route }) => {
  const { formatMessage } = useFormatter();
  const query = useConsentQuery();
  const { signOut } = useCommands();
  const [isDeleting, setIsDeleting] = useState(false);
  const isRenewal = route.name === 'ConsentRenewal';
  const isOutdated = useCycle().cycle.stopReason === 'consentOutdated';

  useEffect(() => {
    if (isRenewal && !isOutdated) {
      navigation.goBack();
    }
  }, [isRenewal, isOutdated, navigation]);

  return (
    <Screen title={formatMessage(MESSAGES.title)}>
      <MonitoringStatus isRenewal={isRenewal} consent={query.data?.consent} />
      <QueryStatus query={query} />
      {query.data && <ConsentForm key={query.data.version} {...query.data} />}
      <ActionButton
        variant="outline"
        label={formatMessage(MESSAGES.decline)}
        action={signOut}
      />
      <AppText variant="caption" color="secondaryText">
        {formatMessage(MESSAGES.consequences)}
      </AppText>
      <Button
        variant="dangerOutline"
        label={formatMessage(SETTINGS_MESSAGES.requestDeletion)}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeletionDialog onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
};

export default ConsentScreen;
