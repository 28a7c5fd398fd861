import { defineMessages } from '@formatjs/intl';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useAdapters } from '../../hooks/useAdapters.js';
import { useCommands } from '../../hooks/useCommands.js';
import { COMMON_MESSAGES } from '../../i18n/messages/common.js';
import { formatOperationResult } from '../../i18n/messages/operations.js';
import FallbackCheckInButton from '../cycle/FallbackCheckInButton.js';
import ActionButton from '../forms/ActionButton.js';
import AppText from '../ui/AppText.js';
import Page from '../ui/Page.js';

const MESSAGES = defineMessages({
  title: { id: 'errorBoundary.title', defaultMessage: 'Something went wrong' },
  introduction: {
    id: 'errorBoundary.introduction',
    defaultMessage:
      'We are sorry. Stillwell could not show this screen. This does not change your monitoring.',
  },
});

// Shows the result itself, because the toast may be what failed to render.
const ErrorScreen = ({ resetErrorBoundary }) => {
  const formatter = useFormatter();
  const { syncAccount } = useCommands();
  const [result, setResult] = useState(null);
  const resultText = result && formatOperationResult(result, formatter);
  useAnnouncement(resultText);
  return (
    <Page
      title={formatter.formatMessage(MESSAGES.title)}
      introduction={formatter.formatMessage(MESSAGES.introduction)}
    >
      <FallbackCheckInButton onResult={setResult} />
      {resultText && <AppText role="alert">{resultText}</AppText>}
      <ActionButton
        variant="outline"
        label={formatter.formatMessage(COMMON_MESSAGES.tryAgain)}
        action={() => syncAccount().then(resetErrorBoundary)}
      />
    </Page>
  );
};

const AppErrorBoundary = ({ children }) => {
  const { logger } = useAdapters();
  return (
    <ErrorBoundary
      FallbackComponent={ErrorScreen}
      onError={error => logger.logError(error, 'render')}
    >
      {children}
    </ErrorBoundary>
  );
};

export default AppErrorBoundary;
