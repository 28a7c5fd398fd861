import { defineMessages } from '@formatjs/intl';

import { selectToast } from '../application/store/selectors/toast.js';
import { formatError } from '../i18n/messages/errors/index.js';
import { formatOperationResult } from '../i18n/messages/operations.js';
import { useFormatter } from './ui/useFormatter.js';
import { useCommands } from './useCommands.js';
import { useTimedSelector } from './useNow.js';

const MESSAGES = defineMessages({
  lateError: {
    id: 'toast.lateError',
    defaultMessage:
      'There was a problem on the screen that you just left. {errorText}',
    description:
      '{errorText} is one or two whole sentences that name the problem.',
  },
});

const formatToast = (toast, formatter, now) => {
  const { message, values, error, isFromPreviousScreen, results = [] } = toast;
  if (!error) {
    return [
      ...results.map(result => formatOperationResult(result, formatter, now)),
      ...(message ? [formatter.formatMessage(message, values)] : []),
    ].join('\n');
  }
  const errorText = formatError(error, formatter);
  return isFromPreviousScreen
    ? formatter.formatMessage(MESSAGES.lateError, { errorText })
    : errorText;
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
