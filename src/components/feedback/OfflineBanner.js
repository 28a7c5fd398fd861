import { defineMessages } from '@formatjs/intl';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useIsOnline, usePhase } from '../../hooks/useStoreState.js';
import { cardTones, spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';

const MESSAGES = defineMessages({
  willSync: {
    id: 'offline.willSync',
    defaultMessage: 'Offline – will sync',
  },
  connectionNeeded: {
    id: 'offline.connectionNeeded',
    defaultMessage: 'Offline – connect to continue',
  },
});

const OfflineBanner = () => {
  const { formatMessage } = useFormatter();
  const message =
    usePhase() === 'main' ? MESSAGES.willSync : MESSAGES.connectionNeeded;
  const text = useIsOnline() ? null : formatMessage(message);
  useAnnouncement(text);
  return (
    text && (
      <AppText
        role="status"
        variant="caption"
        color="warning"
        isCentered
        style={styles.banner}
      >
        {text}
      </AppText>
    )
  );
};

const styles = StyleSheet.create({
  banner: {
    ...cardTones.warning,
    borderTopWidth: 1,
    fontWeight: '700',
    padding: spacing.tiny,
  },
});

export default OfflineBanner;
