import AlertedWarning from '../../components/cycle/AlertedWarning.js';
import Dialog from '../../components/feedback/Dialog.js';
import { useCommands } from '../../hooks/useCommands.js';

const WithdrawalDialog = ({ onClose }) => (
  <Dialog
    title="Withdraw your consent?"
    text="Monitoring stops, and your contacts will receive nothing if you need help. Your contacts and your message are erased."
    confirmLabel="Withdraw and stop"
    onConfirm={useCommands().withdrawConsent}
    onClose={onClose}
  >
    <AlertedWarning />
  </Dialog>
);

export default WithdrawalDialog;
