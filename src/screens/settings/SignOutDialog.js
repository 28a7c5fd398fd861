import AlertedNotice from '../../components/cycle/AlertedWarning.js';
import Dialog from '../../components/feedback/Dialog.js';
import Button from '../../components/ui/Button.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';
import { formatTime } from '../../i18n/messages/times.js';

const describeConsequence = ({ cycle, state, now }) =>
  state === null || state === 'Alerted'
    ? 'Nothing is being monitored at the moment.'
    : `Monitoring continues, but this phone gets no reminders. Unless you sign in and check in, your contacts will be texted at ${formatTime(cycle.graceEndsAt, now)}.`;

const SignOutDialog = ({ openDialog, onClose }) => {
  const { signOut } = useCommands();
  const { cycle, state, now } = useCycle();
  return (
    <Dialog
      title="Sign out?"
      text={describeConsequence({ cycle, state, now })}
      confirmLabel="Sign out"
      onConfirm={signOut}
      onClose={onClose}
    >
      <AlertedNotice />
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
