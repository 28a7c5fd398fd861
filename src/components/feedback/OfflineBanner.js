import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useIsOnline, usePhase } from '../../hooks/useStoreState.js';
import { cardTones, spacing } from '../../theme.js';
import AppText from '../ui/AppText.js';

const OfflineBanner = () => {
  const phaseText =
    usePhase() === 'main'
      ? 'Offline – will sync'
      : 'Offline – connect to continue';
  const text = useIsOnline() ? null : phaseText;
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
    borderBottomWidth: 1,
    fontWeight: '700',
    padding: spacing.small,
  },
});

export default OfflineBanner;
