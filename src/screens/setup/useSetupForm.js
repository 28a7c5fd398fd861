import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useSettings, useUser } from '../../hooks/useStoreState.js';
import { localizeDefaultMessage } from '../../i18n/defaultMessage.js';

const FIELD_NAMES = [
  'cycleHours',
  'graceHours',
  'sleepStartHour',
  'sleepEndHour',
  'senderName',
  'messageBody',
];

/** Returns Setup's form, whose values persist across restarts until completeSetup. */
export const useSetupForm = () => {
  const formatter = useFormatter();
  const settings = useSettings();
  const { phoneE164 } = useUser();
  const [draftValues, setDraftValues] = useDraft('setupValues');
  const form = useForm({
    defaultValues: Object.fromEntries(
      FIELD_NAMES.map(name => [name, draftValues?.[name] ?? settings[name]]),
    ),
  });
  const { getValues, setValue, subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Copied, because the store freezes its values and the form mutates its own.
        callback: ({ values }) => setDraftValues({ ...values }),
      }),
    [subscribe, setDraftValues],
  );
  useEffect(() => {
    setValue(
      'messageBody',
      localizeDefaultMessage(getValues('messageBody'), phoneE164, formatter),
    );
  }, [formatter, getValues, phoneE164, setValue]);

  return form;
};
