import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { SETTINGS_MESSAGES } from '../../i18n/messages/settings.js';
import ActionButton from '../forms/ActionButton.js';

/**
 * Syncs before `openDialog()`, because the dialog states the server's cycle,
 * which a pending operation or another device can change.
 */
const SignOutButton = ({ openDialog }) => {
  const { formatMessage } = useFormatter();
  const { syncAccountOrThrow } = useCommands();
  return (
    <ActionButton
      variant="outline"
      label={formatMessage(SETTINGS_MESSAGES.signOut)}
      action={() => syncAccountOrThrow().then(openDialog)}
    />
  );
};

export default SignOutButton;
