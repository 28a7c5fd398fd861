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

const formatToastError = (error, formatter) => {
  const errorText = formatError(error, formatter);
  return error.isFromPreviousScreen
    ? formatter.formatMessage(MESSAGES.lateError, { errorText })
    : errorText;
};

const formatToast = ({ results, error, confirmation }, formatter, now) =>
  [
    ...results.map(result => formatOperationResult(result, formatter, now)),
    error && formatToastError(error, formatter),
    confirmation &&
      formatter.formatMessage(confirmation.message, confirmation.values),
  ]
    .filter(Boolean)
    .join('\n');

/** Returns the current toast's {text, isError, onRetry}, or null. */
export const useToast = () => {
  const formatter = useFormatter();
  const { sendPendingOperations } = useCommands();
  const [toast, now] = useTimedSelector(selectToast);
  return (
    toast && {
      text: formatToast(toast, formatter, now),
      isError: toast.isError,
      onRetry: toast.canResend ? sendPendingOperations : toast.error?.onRetry,
    }
  );
};
