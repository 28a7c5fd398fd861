import { useAsyncAction } from '../hooks/useAsyncAction.js';
import Button from './Button.js';

/** A button for an asynchronous `action`, with its busy state and error toast. */
const ActionButton = ({ action, ...props }) => {
  const { run, isRunning } = useAsyncAction(action);
  return <Button onPress={run} isBusy={isRunning} {...props} />;
};

export default ActionButton;
