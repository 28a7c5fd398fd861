import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import QueryStatus from '../components/feedback/QueryStatus.js';
import Warning from '../components/feedback/Warning.js';
import ActionButton from '../components/forms/ActionButton.js';
import FieldError from '../components/forms/FieldError.js';
import SubmitButton from '../components/forms/SubmitButton.js';
import ToggleRow from '../components/forms/ToggleRow.js';
import Screen from '../components/layout/Screen.js';
import AppText from '../components/ui/AppText.js';
import Button from '../components/ui/Button.js';
import Card from '../components/ui/Card.js';
import { useCommands } from '../hooks/useCommands.js';
import { useConsentQuery } from '../hooks/useConsent.js';
import { useCycle } from '../hooks/useCycle.js';
import { useFormSubmit } from '../hooks/useFormSubmit.js';
import DeletionDialog from './settings/DeletionDialog.js';

const Agreement = ({ control, name, label }) => {
  const { field, fieldState, formState } = useController({
    control,
    name,
    rules: { required: 'Tick this box to continue.' },
  });
  return (
    <>
      <ToggleRow
        role="checkbox"
        label={label}
        isOn={field.value}
        onChange={field.onChange}
        disabled={formState.isSubmitting}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
};

const ConsentForm = ({ version, dataCategories }) => {
  const { giveConsent } = useCommands();
  const form = useForm({
    defaultValues: { processingAgreed: false, smsAgreed: false },
  });
  const submission = useFormSubmit(form, values =>
    giveConsent({ version, ...values }),
  );
  return (
    <>
      <Card title="What we store, and why">
        {dataCategories.map(({ title, purpose }) => (
          <View key={title}>
            <AppText variant="label">{title}</AppText>
            <AppText color="secondaryText">{purpose}</AppText>
          </View>
        ))}
      </Card>
      <Agreement
        control={form.control}
        name="processingAgreed"
        label="Stillwell may store and process this data."
      />
      <Agreement
        control={form.control}
        name="smsAgreed"
        label="Stillwell may send text messages (SMS) to my contacts."
      />
      <SubmitButton label="Agree" submission={submission} />
    </>
  );
};

const ConsentScreen = ({ navigation, route }) => {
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
    <Screen title="Your consent">
      {isRenewal && (
        <Warning text="Our privacy terms have changed, so monitoring has stopped. Your contacts and message are kept. Agreeing checks you in and starts monitoring again, even if it was paused." />
      )}
      <QueryStatus query={query} />
      {query.data && <ConsentForm key={query.data.version} {...query.data} />}
      <ActionButton variant="outline" label="Decline" action={signOut} />
      <AppText variant="caption" color="secondaryText">
        Declining signs you out. If you agree, you can withdraw at any time in
        Settings.
      </AppText>
      <Button
        variant="dangerOutline"
        label="Request data deletion"
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && <DeletionDialog onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
};

export default ConsentScreen;
