import { defineMessages } from '@formatjs/intl';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';
import Dialog from '../feedback/Dialog.js';

const MESSAGES = defineMessages({
  title: {
    id: 'otherDevicesDialog.title',
    defaultMessage: 'Sign out your other phones?',
  },
  text: {
    id: 'otherDevicesDialog.text',
    defaultMessage:
      'Anyone who has one of them can check in as you. If you sign them out, they and their widgets can no longer do that. This phone stays signed in.',
  },
  cancel: {
    id: 'otherDevicesDialog.cancel',
    defaultMessage: 'Keep them signed in',
  },
  done: {
    id: 'otherDevicesDialog.done',
    defaultMessage: 'Your other phones are signed out.',
  },
});

const OtherDevicesDialog = ({ onClose }) => {
  const { formatMessage } = useFormatter();
  const { showToast, signOutOtherDevices } = useCommands();
  const confirmSignOut = async () => {
    await signOutOtherDevices();
    showToast(MESSAGES.done);
  };
  return (
    <Dialog
      title={formatMessage(MESSAGES.title)}
      text={formatMessage(MESSAGES.text)}
      confirmLabel={formatMessage(SETTINGS_MESSAGES.signOutOthers)}
      cancelLabel={formatMessage(MESSAGES.cancel)}
      onConfirm={confirmSignOut}
      onClose={onClose}
    />
  );
};

export default OtherDevicesDialog;
