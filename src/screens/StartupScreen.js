import { defineMessages } from '@formatjs/intl';
import { StyleSheet, View } from 'react-native';

import FallbackCheckInButton from '../components/cycle/FallbackCheckInButton.js';
import Warning from '../components/feedback/Warning.js';
import FeedbackOverlay from '../components/layout/FeedbackOverlay.js';
import Logo from '../components/ui/Logo.js';
import Page from '../components/ui/Page.js';
import Spinner from '../components/ui/Spinner.js';
import { useFormatter } from '../hooks/ui/useFormatter.js';
import { useCommands } from '../hooks/useCommands.js';
import { useSyncError } from '../hooks/useStoreState.js';
import { COMMON_MESSAGES } from '../i18n/messages/common.js';
import { formatError } from '../i18n/messages/errors/index.js';
import { spacing } from '../theme.js';

const MESSAGES = defineMessages({
  failed: {
    id: 'startup.failed',
    defaultMessage: 'We could not load your account',
  },
});

const StartupScreen = () => {
  const { syncAccount } = useCommands();
  const formatter = useFormatter();
  const syncError = useSyncError();
  return (
    <FeedbackOverlay>
      <Page>
        <View style={styles.center}>
          {syncError ? (
            <>
              <Warning
                title={formatter.formatMessage(MESSAGES.failed)}
                text={formatError(syncError, formatter)}
                fixLabel={formatter.formatMessage(COMMON_MESSAGES.tryAgain)}
                onFix={syncAccount}
              />
              <FallbackCheckInButton />
            </>
          ) : (
            <>
              <Logo />
              <Spinner />
            </>
          )}
        </View>
      </Page>
    </FeedbackOverlay>
  );
};

const styles = StyleSheet.create({
  center: { flexGrow: 1, gap: spacing.huge, justifyContent: 'center' },
});

export default StartupScreen;
