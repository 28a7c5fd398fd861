import { defineMessages } from '@formatjs/intl';

import AlertedWarning from '../../components/cycle/AlertedWarning.js';
import Dialog from '../../components/feedback/Dialog.js';
import { useCommands } from '../../hooks/useCommands.js';

const MESSAGES = defineMessages({
  started: {
    id: 'deletion.started',
    defaultMessage: 'Your account is being erased.',
  },
});

const DeletionDialog = ({ onClose }) => {
  const { deleteAccount, showToast } = useCommands();
  const confirmDeletion = async () => {
    await deleteAccount();
    showToast(MESSAGES.started);
  };
  return (
    <Dialog
      title="Delete your account?"
      text="Monitoring stops now and you are signed out on every phone. Your account and all its data are erased within the hour. This cannot be undone."
      confirmLabel="Delete my data"
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      <AlertedWarning />
    </Dialog>
  );
};

export default DeletionDialog;
