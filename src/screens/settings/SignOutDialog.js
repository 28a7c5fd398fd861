import AlertedWarning from '../../components/cycle/AlertedWarning.js';
import Dialog from '../../components/feedback/Dialog.js';
import Button from '../../components/ui/Button.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';

const formatConsequence = ({ cycle, state, now }, { formatClockTime }) =>
  state === null || state === 'Alerted'
    ? 'Nothing is being monitored at the moment.'
    : `Monitoring continues, but this phone gets no reminders. Unless you sign in and check in, your contacts will be texted at ${formatClockTime(cycle.graceEndsAt, now)}.`;

const SignOutDialog = ({ openDialog, onClose }) => {
  const formatter = useFormatter();
  const { signOut } = useCommands();
  const { cycle, state, now } = useCycle();
  return (
    <Dialog
      title="Sign out?"
      text={formatConsequence({ cycle, state, now }, formatter)}
      confirmLabel="Sign out"
      onConfirm={signOut}
      onClose={onClose}
    >
      <AlertedWarning />
      {state && state !== 'Alerted' && (
        <Button
          variant="outline"
          label="Pause monitoring"
          onPress={() => openDialog('pause')}
        />
      )}
      {state && (
        <Button
          variant="outline"
          label="Stop monitoring"
          onPress={() => openDialog('withdrawal')}
        />
      )}
    </Dialog>
  );
};

export default SignOutDialog;
