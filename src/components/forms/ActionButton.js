import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import SubmitButton from './SubmitButton.js';

/** A button for an asynchronous `action`, with its busy state and error toast. */
const ActionButton = ({ action, ...props }) => (
  <SubmitButton submission={useAsyncAction(action)} {...props} />
);

export default ActionButton;
