import Button from '../../components/Button.js';
import Dialog from '../../components/Dialog.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useCycle } from '../../hooks/useCycle.js';
import { formatTime } from '../../wording/times.js';

const describeConsequence = ({ cycle, state, now }) => {
  if (state === null) {
    return 'Monitoring is off, so nobody will be texted.';
  }
  return state === 'Alerted'
    ? 'Your contacts were alerted and have not heard that you are OK. Check in before you sign out.'
    : `Monitoring continues, but this phone gets no reminders. Unless you sign in and check in, your contacts will be texted at ${formatTime(cycle.graceEndsAt, now)}.`;
};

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
