import { defineMessages } from '@formatjs/intl';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useCommands } from '../../hooks/useCommands.js';
import { sizes } from '../../theme.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';

const MESSAGES = defineMessages({
  label: { id: 'privacyPolicy.link', defaultMessage: 'Privacy policy' },
});

const PrivacyPolicyLink = ({ isCentered }) => {
  const { formatMessage } = useFormatter();
  const { run, isRunning } = useAsyncAction(useCommands().openPrivacyPolicy);
  return (
    <Touchable
      role="link"
      aria-busy={isRunning}
      onPress={run}
      style={styles.link}
    >
      <AppText
        variant="label"
        color="link"
        isCentered={isCentered}
        style={styles.label}
      >
        {formatMessage(MESSAGES.label)}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: { justifyContent: 'center', minHeight: sizes.touchTarget },
  label: { textDecorationLine: 'underline' },
});

export default PrivacyPolicyLink;
