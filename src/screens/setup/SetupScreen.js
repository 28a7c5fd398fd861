import { defineMessages } from '@formatjs/intl';
import { useRef, useState } from 'react';

import ScreenFrame from '../../components/layout/ScreenFrame.js';
import Button from '../../components/ui/Button.js';
import { useAndroidBackButton } from '../../hooks/ui/useAndroidBackButton.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useContactsQuery } from '../../hooks/useContacts.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useFormSubmit } from '../../hooks/useFormSubmit.js';
import ContactsStep from './ContactsStep.js';
import CycleStep from './CycleStep.js';
import GraceStep from './GraceStep.js';
import StepIndicator from './StepIndicator.js';
import { useSetupForm } from './useSetupForm.js';

const STEP_COUNT = 3;

const MESSAGES = defineMessages({
  next: { id: 'setup.next', defaultMessage: 'Next' },
  start: { id: 'setup.start', defaultMessage: 'Start' },
});

const SetupScreen = () => {
  const { formatMessage } = useFormatter();
  const { Pager } = useAdapters();
  const { completeSetup } = useCommands();
  const form = useSetupForm();
  const [stepIndex = 0, setStepIndex] = useDraft('setupStepIndex');
  const contactsQuery = useContactsQuery();
  const hasNoContacts = contactsQuery.data?.length === 0;
  const [hasAttemptedSubmit, setHasAttemptedSubmit] = useState(false);
  const cycleFieldsRef = useRef(null);
  const graceFieldsRef = useRef(null);
  const addContactRef = useRef(null);

  const submission = useFormSubmit(form, completeSetup);
  const startMonitoring = () => {
    setHasAttemptedSubmit(true);
    if (hasNoContacts) {
      addContactRef.current.focus();
    } else {
      submission.run();
    }
  };
  // Every field has a default, so validation cannot detect one that was never in view.
  const goForward = () => {
    const fieldsRef = [cycleFieldsRef, graceFieldsRef][stepIndex];
    if (!fieldsRef.current.scrollForward()) {
      setStepIndex(stepIndex + 1);
    }
  };
  const goBack = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useAndroidBackButton(goBack);

  const footer =
    stepIndex < STEP_COUNT - 1 ? (
      <Button label={formatMessage(MESSAGES.next)} onPress={goForward} />
    ) : (
      <Button
        label={formatMessage(MESSAGES.start)}
        onPress={startMonitoring}
        isBusy={submission.isRunning}
      />
    );
  // The indicator is above the frame, whose Back button is absent on step 1.
  return (
    <>
      <StepIndicator stepIndex={stepIndex} stepCount={STEP_COUNT} />
      <ScreenFrame onBack={goBack} footer={footer}>
        <Pager pageIndex={stepIndex}>
          <CycleStep control={form.control} fieldsRef={cycleFieldsRef} />
          <GraceStep control={form.control} fieldsRef={graceFieldsRef} />
          <ContactsStep
            form={form}
            contactsQuery={contactsQuery}
            addContactRef={addContactRef}
            hasNoContactsError={hasAttemptedSubmit && hasNoContacts}
          />
        </Pager>
      </ScreenFrame>
    </>
  );
};

export default SetupScreen;
