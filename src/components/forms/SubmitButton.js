import Button from '../ui/Button.js';

/** The button for a `submission` from useAsyncAction or useFormSubmit. */
const SubmitButton = ({ submission, ...props }) => (
  <Button onPress={submission.run} isBusy={submission.isRunning} {...props} />
);

export default SubmitButton;
