import { DomainError, getPhoneNumberDetails } from '@stillwell/domain';
import { useRef, useState } from 'react';

/**
 * `confirmNumber(phoneE164)` resolves to the `numberConfirmed` to save, and
 * rejects if the user declines. While it waits for the user, `dialogProps` holds
 * the props of DoubtfulNumberDialog. `contact` is the one being edited, if any.
 */
export const useNumberConfirmation = contact => {
  const [dialogProps, setDialogProps] = useState(null);
  const confirmedNumberRef = useRef(
    contact?.numberConfirmed ? contact.phoneE164 : null,
  );

  const promptUser = phoneE164 =>
    new Promise(resolve =>
      setDialogProps({
        phoneE164,
        onConfirm: () => resolve(true),
        onClose: () => resolve(false),
      }),
    ).finally(() => setDialogProps(null));

  const confirmNumber = async phoneE164 => {
    if (!getPhoneNumberDetails(phoneE164).mayNotReceiveTexts) {
      return false;
    }
    const isConfirmed =
      phoneE164 === confirmedNumberRef.current || (await promptUser(phoneE164));
    if (!isConfirmed) {
      throw new DomainError(
        'numberUnconfirmed',
        'phoneE164 is in no mobile range and was not confirmed',
        { field: 'phoneE164' },
      );
    }
    confirmedNumberRef.current = phoneE164;
    return true;
  };
  return { confirmNumber, dialogProps };
};
