import { useState } from 'react';
import { useForm } from 'react-hook-form';

import FieldError from '../../components/forms/FieldError.js';
import ScreenFrame from '../../components/layout/ScreenFrame.js';
import Button from '../../components/ui/Button.js';
import { useAndroidBackButton } from '../../hooks/ui/useAndroidBackButton.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useContactsQuery } from '../../hooks/useContacts.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import { useSettings } from '../../hooks/useStoreState.js';
import CancelSetupButton from './CancelSetupButton.js';
import ContactsStep from './ContactsStep.js';
import ScheduleStep from './ScheduleStep.js';
import StepIndicator from './StepIndicator.js';

const STEP_COUNT = 3;

const SetupScreen = () => {
  const { Pager } = useAdapters();
  const { submitOperation, requestReminderPermission, saveSettings } =
    useCommands();
  const { cycleHours, graceHours, senderName, messageBody } = useSettings();
  const form = useForm({
    defaultValues: { cycleHours, graceHours, senderName, messageBody },
  });
  const contactsQuery = useContactsQuery();
  const hasNoContacts = contactsQuery.data?.length === 0;
  const [stepIndex, setStepIndex] = useState(0);
  const [hasTriedToStart, setHasTriedToStart] = useState(false);

  const submission = useFormSubmit(form, async values => {
    await saveSettings(values);
    await submitOperation('checkIn');
    await requestReminderPermission();
  });
  const startMonitoring = () => {
    setHasTriedToStart(true);
    if (!hasNoContacts) {
      submission.run();
    }
  };
  const goBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useAndroidBackButton(goBack);

  const footer =
    stepIndex < STEP_COUNT - 1 ? (
      <Button label="Next" onPress={() => setStepIndex(stepIndex + 1)} />
    ) : (
      <>
        <FieldError
          message={
            hasTriedToStart && hasNoContacts && 'Add at least one contact'
          }
        />
        <Button
          label="Start"
          onPress={startMonitoring}
          isBusy={submission.isRunning}
        />
      </>
    );
  return (
    <ScreenFrame onBack={goBack} footer={footer}>
      <StepIndicator stepIndex={stepIndex} stepCount={STEP_COUNT} />
      <Pager pageIndex={stepIndex}>
        <ScheduleStep
          control={form.control}
          name="cycleHours"
          title="How often will you check in?"
          introduction="Each check-in starts the clock again. Once a day suits most people."
        >
          <CancelSetupButton />
        </ScheduleStep>
        <ScheduleStep
          control={form.control}
          name="graceHours"
          title="How long should we wait?"
          introduction="If you miss a check-in, you get this much extra time before we text anyone."
        />
        <ContactsStep form={form} contactsQuery={contactsQuery} />
      </Pager>
    </ScreenFrame>
  );
};

export default SetupScreen;
