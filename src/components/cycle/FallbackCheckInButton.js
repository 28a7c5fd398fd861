import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useFallbackAction } from '../../hooks/useStoreState.js';
import { ACTION_MESSAGES } from '../../i18n/messages/native.js';
import ActionButton from '../forms/ActionButton.js';

/** The check-in button for when Home cannot be shown. `onResult` gets the result. */
const FallbackCheckInButton = ({ onResult }) => {
  const { formatMessage } = useFormatter();
  const { submitOperation } = useCommands();
  const actionName = useFallbackAction();
  return (
    actionName && (
      <ActionButton
        label={formatMessage(ACTION_MESSAGES[actionName])}
        action={() => submitOperation('checkIn').then(onResult)}
      />
    )
  );
};

export default FallbackCheckInButton;
