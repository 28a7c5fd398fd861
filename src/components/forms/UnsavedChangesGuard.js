import { defineMessages } from '@formatjs/intl';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import Dialog from '../feedback/Dialog.js';

const MESSAGES = defineMessages({
  title: {
    id: 'unsavedChanges.title',
    defaultMessage: 'Leave without saving?',
  },
  text: {
    id: 'unsavedChanges.text',
    defaultMessage: 'Your changes have not been saved.',
  },
  discard: { id: 'unsavedChanges.discard', defaultMessage: 'Discard changes' },
  keepEditing: {
    id: 'unsavedChanges.keepEditing',
    defaultMessage: 'Keep editing',
  },
});

/** Confirms leaving while the form `control` is dirty. `closesOnSave` goes back after a save. */
const UnsavedChangesGuard = ({ control, closesOnSave = false }) => {
  const { formatMessage } = useFormatter();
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
        title={formatMessage(MESSAGES.title)}
        text={formatMessage(MESSAGES.text)}
        confirmLabel={formatMessage(MESSAGES.discard)}
        cancelLabel={formatMessage(MESSAGES.keepEditing)}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};

export default UnsavedChangesGuard;
