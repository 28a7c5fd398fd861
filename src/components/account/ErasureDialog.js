import { defineMessages } from '@formatjs/intl';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { usePendingRecoveryCount } from '../../hooks/useHistory.js';
import AlertedWarning from '../cycle/AlertedWarning.js';
import Dialog from '../feedback/Dialog.js';
import AppText from '../ui/AppText.js';

const MESSAGES = defineMessages({
  unsentRecovery: {
    id: 'erasure.unsentRecovery',
    defaultMessage:
      '{contactCount, plural, one {# contact has not had the “all is well” text yet.} other {# contacts have not had the “all is well” text yet.}} If you go on, we will not send it. Please tell them yourself that you are OK.',
  },
});

/** A Dialog for a step that erases the contacts. It warns of any "all is well" SMS that would be lost. */
const ErasureDialog = ({ children, ...dialogProps }) => {
  const { formatMessage } = useFormatter();
  const contactCount = usePendingRecoveryCount();
  return (
    <Dialog {...dialogProps}>
      <AlertedWarning />
      {contactCount > 0 && (
        <AppText color="warning">
          {formatMessage(MESSAGES.unsentRecovery, { contactCount })}
        </AppText>
      )}
      {children}
    </Dialog>
  );
};

export default ErasureDialog;
