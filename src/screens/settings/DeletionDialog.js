import AlertedNotice from '../../components/cycle/AlertedWarning.js';
import Dialog from '../../components/feedback/Dialog.js';
import { useCommands } from '../../hooks/useCommands.js';

const DeletionDialog = ({ onClose }) => {
  const { deleteAccount, setToast } = useCommands();
  const confirmDeletion = async () => {
    await deleteAccount();
    setToast({ message: 'Your account is being erased.' });
  };
  return (
    <Dialog
      title="Delete your account?"
      text="Monitoring stops now and you are signed out on every phone. Your account and all its data are erased within the hour. This cannot be undone."
      confirmLabel="Delete my data"
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      <AlertedNotice />
    </Dialog>
  );
};

export default DeletionDialog;
