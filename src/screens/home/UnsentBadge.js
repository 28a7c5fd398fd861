import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useIsCheckInUnsent } from '../../hooks/useCycle.js';
import { UNSENT_MESSAGES } from '../../i18n/messages/operations.js';
import { cardTones, sizes, spacing } from '../../theme.js';

/** Overlays the check-in button, because large text puts the full warning out of view. */
const UnsentBadge = () => {
  const { formatMessage } = useFormatter();
  return (
    useIsCheckInUnsent() && (
      <View style={styles.badge}>
        <AppText variant="label" color="warning" isCentered>
          {formatMessage(UNSENT_MESSAGES.label)}
        </AppText>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  badge: {
    ...cardTones.warning,
    alignSelf: 'center',
    borderRadius: sizes.pillRadius,
    borderWidth: 1,
    bottom: spacing.small,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.tiny,
    pointerEvents: 'none',
    position: 'absolute',
  },
});

export default UnsentBadge;
