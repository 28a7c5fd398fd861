import { useState } from 'react';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useHasElapsed } from '../../hooks/ui/useHasElapsed.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCommands } from '../../hooks/useCommands.js';
import { COMMON_MESSAGES } from '../../i18n/messages/common.js';
import { formatError } from '../../i18n/messages/errors/index.js';
import { doubleTap } from '../../theme.js';
import SubmitButton from '../forms/SubmitButton.js';
import DialogFrame from '../layout/DialogFrame.js';
import { ModalPortal } from '../layout/ModalHost.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';

/**
 * Confirmation dialog for `onConfirm`; stays open to show its error. A danger
 * button starts disabled, so that a repeat of the opening tap cannot confirm.
 */
const Dialog = ({
  title,
  text,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  onClose,
  children,
}) => {
  const formatter = useFormatter();
  const { logError } = useCommands();
  const [confirmError, setConfirmError] = useState(null);
  const isPastDoubleTap = useHasElapsed(doubleTap.slowIntervalMs);
  const confirmation = useAsyncAction(async () => {
    setConfirmError(null);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      logError(error, 'dialog');
      setConfirmError(error);
    }
  });
  // A request in flight cannot be cancelled.
  const cancelDialog = () => confirmation.isRunning || onClose();
  const footer = (
    <>
      <SubmitButton
        variant={confirmVariant}
        label={confirmLabel}
        submission={confirmation}
        disabled={confirmVariant === 'danger' && !isPastDoubleTap}
      />
      <Button
        variant="outline"
        label={cancelLabel ?? formatter.formatMessage(COMMON_MESSAGES.cancel)}
        onPress={cancelDialog}
        disabled={confirmation.isRunning}
      />
    </>
  );
  return (
    <ModalPortal label={title} onRequestClose={cancelDialog}>
      <DialogFrame
        title={title}
        errorMessage={confirmError && formatError(confirmError, formatter)}
        footer={footer}
      >
        {text && <AppText color="secondaryText">{text}</AppText>}
        {children}
      </DialogFrame>
    </ModalPortal>
  );
};

export default Dialog;
