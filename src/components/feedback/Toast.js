import { defineMessages } from '@formatjs/intl';
import { SECOND_MS } from '@stillwell/domain';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useFormatter } from '../../hooks/ui/useFormatter.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useToast } from '../../hooks/useToast.js';
import { colors, sizes, spacing, stateColors } from '../../theme.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

const CONFIRMATION_DURATION_MS = 6 * SECOND_MS;

const MESSAGES = defineMessages({
  dismiss: {
    id: 'toast.dismiss',
    defaultMessage: 'Dismiss',
    description: 'The spoken name of the button that closes a short message.',
  },
  retry: {
    id: 'toast.retry',
    defaultMessage: 'Retry',
    description: 'A button under an error. One short word.',
  },
});

/** A confirmation times out; an error stays until it is dismissed or its screen is left. */
const Toast = () => {
  const { formatMessage } = useFormatter();
  const { text, isError, onRetry } = useToast() ?? {};
  const { dismissToast } = useCommands();
  useAnnouncement(text);

  useEffect(() => {
    if (text && !isError) {
      const timer = setTimeout(dismissToast, CONFIRMATION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [text, isError, dismissToast]);

  if (!text) {
    return null;
  }
  const retryAction = () => {
    dismissToast();
    onRetry();
  };
  return (
    <View style={[styles.toast, isError && styles.error]}>
      <View style={styles.row}>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={styles.message}
        >
          <AppText role="alert">{text}</AppText>
        </ScrollView>
        <Touchable
          aria-label={formatMessage(MESSAGES.dismiss)}
          onPress={() => dismissToast()}
          style={styles.dismiss}
        >
          <Icon icon={X} />
        </Touchable>
      </View>
      {onRetry && (
        <Button
          variant="outline"
          label={formatMessage(MESSAGES.retry)}
          onPress={retryAction}
          style={styles.retry}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    backgroundColor: stateColors.Active.background,
    borderRadius: sizes.radius,
    boxShadow: `0 0 16px 8px ${colors.background}`,
    flexShrink: 1,
    margin: spacing.small,
  },
  error: { backgroundColor: stateColors.InGrace.background },
  row: { flexDirection: 'row', flexShrink: 1, minHeight: sizes.touchTarget },
  message: { paddingLeft: spacing.large, paddingVertical: spacing.medium },
  dismiss: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  retry: {
    borderColor: stateColors.InGrace.foreground,
    margin: spacing.small,
    marginTop: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: 0,
  },
});

export default Toast;
