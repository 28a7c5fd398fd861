import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';

import Dialog from '../feedback/Dialog.js';

/** Asks before a form's edits are discarded; `closesOnSave` leaves once they are saved. */
const UnsavedChangesGuard = ({ control, closesOnSave = false }) => {
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control,
  });
  const [blockedAction, setBlockedAction] = useState(null);
  const isFinished = closesOnSave && isSubmitSuccessful;

  // A save under way cannot be discarded, so the screen waits for its result.
  usePreventRemove(isDirty && !isFinished, ({ data }) =>
    setBlockedAction(isSubmitting ? null : data.action),
  );
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    blockedAction && (
      <Dialog
        title="Leave without saving?"
        text="Your changes have not been saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};

export default UnsavedChangesGuard;
