import { StyleSheet, View } from 'react-native';

import Warning from '../components/feedback/Warning.js';
import Logo from '../components/ui/Logo.js';
import Page from '../components/ui/Page.js';
import Spinner from '../components/ui/Spinner.js';
import { useCommands } from '../hooks/useCommands.js';
import { spacing } from '../theme.js';

const StartupScreen = ({ hasFailed }) => {
  const { synchronize } = useCommands();
  return (
    <Page>
      <View style={styles.center}>
        {hasFailed ? (
          <Warning
            text="We could not load your account. Check your connection."
            fixLabel="Try again"
            onFix={synchronize}
          />
        ) : (
          <>
            <Logo />
            <Spinner />
          </>
        )}
      </View>
    </Page>
  );
};

const styles = StyleSheet.create({
  center: { flexGrow: 1, gap: spacing.huge, justifyContent: 'center' },
});

export default StartupScreen;
