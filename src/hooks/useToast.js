import { selectToast } from '../application/store/selectors/toast.js';
import { formatError } from '../i18n/messages/errors/index.js';
import { formatOperationResult } from '../i18n/messages/operations.js';
import { useFormatter } from './ui/useFormatter.js';
import { useCommands } from './useCommands.js';
import { useTimedSelector } from './useNow.js';

const formatToast = ({ message, values, error, results }, formatter, now) => {
  if (results) {
    return results
      .map(result => formatOperationResult(result, formatter, now))
      .join('\n');
  }
  return error
    ? formatError(error, formatter)
    : formatter.formatMessage(message, values);
};

/** Returns the current toast's {text, isError, onRetry}, or null. */
export const useToast = () => {
  const formatter = useFormatter();
  const { sendPendingOperations } = useCommands();
  const [toast, now] = useTimedSelector(selectToast);
  return (
    toast && {
      text: formatToast(toast, formatter, now),
      isError: toast.isError,
      onRetry: toast.canResend ? sendPendingOperations : toast.onRetry,
    }
  );
};
