import { SECOND_MS } from '@stillwell/domain';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useIsAppActive, useToast } from '../../hooks/useStoreState.js';
import { sizes, spacing, stateColors } from '../../theme.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

const CONFIRMATION_DURATION_MS = 6 * SECOND_MS;

/** A confirmation goes by itself; an error stays until it is dismissed. */
const Toast = () => {
  const toast = useToast();
  const isAppActive = useIsAppActive();
  const { setToast } = useCommands();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast && !toast.isError) {
      const timer = setTimeout(
        () => setToast(null),
        isAppActive ? CONFIRMATION_DURATION_MS : 0,
      );
      return () => clearTimeout(timer);
    }
  }, [toast, isAppActive, setToast]);

  if (!toast) {
    return null;
  }
  const retry = () => {
    setToast(null);
    toast.onRetry();
  };
  return (
    <View style={[styles.toast, toast.isError && styles.error]}>
      <View style={styles.row}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.message}>
          <AppText role="alert">{toast.message}</AppText>
        </ScrollView>
        <Touchable
          aria-label="Dismiss"
          onPress={() => setToast(null)}
          style={styles.dismiss}
        >
          <Icon name="close" />
        </Touchable>
      </View>
      {toast.onRetry && (
        <Button label="Retry" onPress={retry} style={styles.retry} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    backgroundColor: stateColors.Active.background,
    borderRadius: sizes.radius,
    margin: spacing.small,
    maxHeight: '45%',
  },
  error: { backgroundColor: stateColors.InGrace.background },
  row: { flexDirection: 'row', flexShrink: 1 },
  message: { padding: spacing.large, paddingRight: 0 },
  dismiss: {
    alignItems: 'center',
    height: sizes.control,
    justifyContent: 'center',
    width: sizes.control,
  },
  retry: { margin: spacing.small, marginTop: 0 },
});

export default Toast;
