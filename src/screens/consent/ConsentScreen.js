import { defineMessages } from '@formatjs/intl';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import DeletionDialog from '../../components/account/DeletionDialog.js';
import QueryStatus from '../../components/feedback/QueryStatus.js';
import Warning from '../../components/feedback/Warning.js';
import ActionButton from '../../components/forms/ActionButton.js';
import SubmitButton from '../../components/forms/SubmitButton.js';
import Screen from '../../components/layout/Screen.js';
import AppText from '../../components/ui/AppText.js';
import Button from '../../components/ui/Button.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useConsentQuery } from '../../hooks/useConsent.js';
import { useCycle } from '../../hooks/useCycle.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';
import ConsentForm from './ConsentForm.js';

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
  agree: { id: 'consent.agree', defaultMessage: 'Agree' },
  decline: { id: 'consent.decline', defaultMessage: 'Decline' },
  consequences: {
    id: 'consent.consequences',
    defaultMessage:
      'Declining signs you out. If you agree, you can withdraw at any time in Settings.',
  },
});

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
  const { giveConsent, signOut } = useCommands();
  // A new `version` resets the form.
  const form = useForm({
    values: {
      version: query.data?.version,
      processingAgreed: false,
      smsAgreed: false,
    },
  });
  const submission = useFormSubmit(form, values => giveConsent(values));
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isRenewal = route.name === 'ConsentRenewal';
  const isOutdated = useCycle().cycle.stopReason === 'consentOutdated';

  useEffect(() => {
    if (isRenewal && !isOutdated) {
      navigation.goBack();
    }
  }, [isRenewal, isOutdated, navigation]);

  const footer = query.data && (
    <SubmitButton
      label={formatMessage(MESSAGES.agree)}
      submission={submission}
    />
  );
  return (
    <Screen title={formatMessage(MESSAGES.title)} footer={footer}>
      <MonitoringStatus isRenewal={isRenewal} consent={query.data?.consent} />
      <QueryStatus query={query} />
      {query.data && <ConsentForm control={form.control} {...query.data} />}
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
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeletionDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </Screen>
  );
};

export default ConsentScreen;
